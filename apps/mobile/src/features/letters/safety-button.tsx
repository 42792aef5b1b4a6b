import type { MemberSummary } from '@penpal/contract';
import Flag from 'lucide-react-native/icons/flag';
import { IconButton } from '../../ui/button';
import { openSafetySheet } from '../safety/safety-sheet-host';

/** Opens Report and Block for a received letter. */
export function LetterSafetyButton({
  letterId,
  sender,
}: {
  letterId: string;
  sender: MemberSummary;
}) {
  return (
    <IconButton
      label="Report or block"
      glyph={Flag}
      color="pencil"
      size={18}
      onPress={() => openSafetySheet({ member: sender, target: { type: 'letter', id: letterId } })}
    />
  );
}
