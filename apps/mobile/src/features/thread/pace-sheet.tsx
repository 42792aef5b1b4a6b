import type { Connection, Pace } from '@penpal/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { Checkbox } from '../../ui/checkbox';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { paceDescriptions } from '../letters/paces';
import { useConnectionChange } from '../letters/use-connection-change';

const paces = Object.keys(paceDescriptions) as Pace[];

export function PaceSheet({
  connection,
  onClose,
}: {
  connection: Connection;
  onClose: () => void;
}) {
  const [selectedPace, setSelectedPace] = useState(connection.pace);
  const choosePace = useConnectionChange('choosePace', onClose);
  const isProposal = selectedPace !== 'at-once' && selectedPace !== connection.pace;
  return (
    <ConfirmSheet
      title="How fast should letters travel?"
      message={`A slower pace holds once ${connection.member.displayName} agrees. Either of you can go back to “at once”.`}
      confirmLabel={isProposal ? 'Propose this pace' : 'Use this pace'}
      mutation={choosePace}
      onConfirm={() => choosePace.mutate({ id: connection.id, pace: selectedPace })}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="Pace">
        {paces.map((pace) => (
          <Checkbox
            key={pace}
            role="radio"
            label={paceDescriptions[pace].name}
            isChecked={pace === selectedPace}
            onPress={() => setSelectedPace(pace)}
          />
        ))}
      </View>
    </ConfirmSheet>
  );
}
