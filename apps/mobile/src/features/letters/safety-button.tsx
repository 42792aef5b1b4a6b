import type { MemberSummary } from '@penpal/contract';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { IconButton } from '../../ui/button';
import { SafetySheet } from '../safety/safety-sheet';

/** Opens Report and Block for a received letter. */
export function LetterSafetyButton({
  letterId,
  sender,
}: {
  letterId: string;
  sender: MemberSummary;
}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        label="Report this letter or block"
        glyph={Flag}
        color="pencil"
        size={18}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SafetySheet
          member={sender}
          target={{ type: 'letter', id: letterId }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
