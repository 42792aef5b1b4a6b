import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from './button';
import { Checkbox } from './checkbox';
import { toggleListItem } from './chip';
import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { Row } from './layout';
import { searchOptions, type SelectOption } from './search-options';
import { Sheet } from './sheet';
import { Text } from './text';
import { TextField, useInputStyles } from './text-field';
import { layoutStyles } from './theme';
import { Touchable } from './touchable';

const minOptionCountToSearch = 20;

interface SelectProps {
  options: readonly SelectOption[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  maxCount?: number;
}

/** A field that shows the chosen names and opens a sheet to change them. */
export function SelectButton({
  selectedNames,
  onPress,
  ...field
}: FieldProps & { selectedNames: string[]; onPress: () => void }) {
  const styles = useInputStyles();
  const summary = selectedNames.join(', ') || 'Choose';
  return (
    <Field {...field}>
      <Touchable
        role="button"
        aria-label={`${field.label}: ${summary}`}
        onPress={onPress}
        style={[styles.box, Boolean(field.error) && styles.invalid]}
      >
        <Row gap="xs">
          <Text color={selectedNames.length > 0 ? 'ink' : 'pencil'} style={layoutStyles.fill}>
            {summary}
          </Text>
          <Icon glyph={ChevronDown} color="pencil" size={18} />
        </Row>
      </Touchable>
    </Field>
  );
}

function OptionList({
  options,
  selectedIds,
  onChange,
  maxCount = 1,
  onDone,
}: SelectProps & { onDone: () => void }) {
  const [searchText, setSearchText] = useState('');
  const isSingleChoice = maxCount === 1;
  const isSearchable = options.length >= minOptionCountToSearch;
  // A long list opens with the earlier choices on top. Rows do not move while it is open.
  const [pinnedIds] = useState(isSearchable ? selectedIds : []);
  const orderedOptions = [
    ...options.filter(({ id }) => pinnedIds.includes(id)),
    ...options.filter(({ id }) => !pinnedIds.includes(id)),
  ];
  const matches = searchOptions(orderedOptions, searchText);

  function selectOption(id: string) {
    onChange(isSingleChoice ? [id] : toggleListItem(selectedIds, id));
    if (isSingleChoice) onDone();
  }

  return (
    <>
      {isSearchable && (
        <TextField
          label="Search"
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {!isSingleChoice && <Button label={`Done (${selectedIds.length} chosen)`} onPress={onDone} />}
      <View
        role={isSingleChoice ? 'radiogroup' : 'group'}
        style={isSearchable && { minHeight: 320 }}
      >
        {matches.map(({ id, name }) => (
          <Checkbox
            key={id}
            role={isSingleChoice ? 'radio' : 'checkbox'}
            label={name}
            isChecked={selectedIds.includes(id)}
            isDisabled={
              !isSingleChoice && !selectedIds.includes(id) && selectedIds.length >= maxCount
            }
            onPress={() => selectOption(id)}
          />
        ))}
        {matches.length === 0 && <Text color="pencil">Nothing matches. Try another spelling.</Text>}
      </View>
    </>
  );
}

export function SelectField({ label, hint, error, ...select }: FieldProps & SelectProps) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOptions = select.options.filter((option) => select.selectedIds.includes(option.id));
  return (
    <>
      <SelectButton
        label={label}
        hint={hint}
        error={error}
        selectedNames={selectedOptions.map((option) => option.name)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <OptionList {...select} onDone={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
