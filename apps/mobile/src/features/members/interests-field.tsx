import { interestGroups } from '@penpal/contract';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { getInterestName } from '../../ui/catalogue-names';
import { ChipGroup } from '../../ui/chip';
import type { FieldProps } from '../../ui/field';
import { Section } from '../../ui/layout';
import { SelectButton } from '../../ui/select-field';
import { Sheet } from '../../ui/sheet';

interface InterestsFieldProps extends FieldProps {
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  maxCount: number;
}

export function InterestsField({ selectedIds, onChange, maxCount, ...field }: InterestsFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectButton
        {...field}
        selectedNames={selectedIds.map(getInterestName)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={`${field.label}: ${selectedIds.length} of ${maxCount}`}
          onClose={() => setIsOpen(false)}
        >
          {interestGroups.map((group) => (
            <Section key={group.name} title={group.name}>
              <ChipGroup
                options={group.interests}
                selectedIds={selectedIds}
                onChange={onChange}
                maxCount={maxCount}
              />
            </Section>
          ))}
          <Button label="Done" onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
