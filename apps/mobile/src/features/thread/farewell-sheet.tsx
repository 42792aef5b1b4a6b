import { limits, type Connection, type FarewellNoteId } from '@penpal/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { invalidateEndpoints } from '../../api/queries';
import { Checkbox } from '../../ui/checkbox';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { useConnectionChange } from '../letters/use-connection-change';

export const farewellNotes: Record<FarewellNoteId, string> = {
  'thank-you': 'Thank you for your letters. I have enjoyed them, and I wish you well.',
  'no-time': "Life has grown busy, and I can't give our letters the time they deserve.",
  'not-a-match': "I don't think we are quite the right pen pals, but I hope you find a lovely one.",
};

const noteIds = [...(Object.keys(farewellNotes) as FarewellNoteId[]), null];

export function FarewellSheet({
  connection,
  onClose,
}: {
  connection: Connection;
  onClose: () => void;
}) {
  const [selectedId, setSelectedId] = useState<FarewellNoteId | null>('thank-you');
  const queryClient = useQueryClient();
  const endCorrespondence = useConnectionChange('endCorrespondence', () => {
    // A farewell can move the member's own photo to a new URL.
    invalidateEndpoints(queryClient, ['getMe']);
    onClose();
  });
  return (
    <ConfirmSheet
      title="End this correspondence?"
      message={`You both keep the letters. ${connection.member.displayName} can't write to you for ${limits.requestWaitDays} days. Would you like to leave a note?`}
      confirmLabel="End correspondence"
      mutation={endCorrespondence}
      onConfirm={() => endCorrespondence.mutate({ id: connection.id, noteId: selectedId })}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="Farewell note">
        {noteIds.map((id) => (
          <Checkbox
            key={id}
            role="radio"
            label={id ? farewellNotes[id] : 'No note'}
            isChecked={id === selectedId}
            onPress={() => setSelectedId(id)}
          />
        ))}
      </View>
    </ConfirmSheet>
  );
}
