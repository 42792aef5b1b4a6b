import { decisionReasons, type DecisionReason } from '@penpal/contract';
import { useId, type MouseEvent } from 'react';
import { isRepeatedClick } from '../../ui/button';
import { reasonLabels } from '../../ui/labels';
import { KeyHint, useShortcut } from '../../ui/shortcuts';

interface ReasonOptionProps {
  groupName: string;
  reason: DecisionReason;
  isSelected: boolean;
  onSelect: () => void;
}

function ignoreRepeatedClick(event: MouseEvent) {
  if (isRepeatedClick(event)) event.preventDefault();
}

function ReasonOption({ groupName, reason, isSelected, onSelect }: ReasonOptionProps) {
  const shortcut = String(decisionReasons.indexOf(reason) + 1);
  useShortcut(shortcut, onSelect);
  return (
    <label className="choice" onClick={ignoreRepeatedClick}>
      <input
        type="radio"
        name={groupName}
        checked={isSelected}
        onChange={onSelect}
        aria-keyshortcuts={shortcut}
      />
      {reasonLabels[reason]}
      <KeyHint shortcut={shortcut} />
    </label>
  );
}

interface ReasonPickerProps<Reason> {
  legend: string;
  reasons: readonly Reason[];
  selectedReason: Reason;
  onSelect: (reason: Reason) => void;
}

export function ReasonPicker<Reason extends DecisionReason>(props: ReasonPickerProps<Reason>) {
  const groupName = useId();
  return (
    <fieldset className="reasons">
      <legend>{props.legend}</legend>
      {props.reasons.map((reason) => (
        <ReasonOption
          key={reason}
          groupName={groupName}
          reason={reason}
          isSelected={reason === props.selectedReason}
          onSelect={() => props.onSelect(reason)}
        />
      ))}
    </fieldset>
  );
}
