import { View } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { createStyles, minTargetSize, radius, space, useColors, type Colors } from './theme';
import { Touchable } from './touchable';

const useStyles = createStyles((colors) => ({
  chip: {
    minHeight: minTargetSize,
    minWidth: minTargetSize,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.control,
    backgroundColor: colors.paper,
  },
  selectedChip: { backgroundColor: colors.ink, borderColor: colors.ink },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.paper,
  },
}));

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
  isDisabled?: boolean;
}

export function Chip({ label, isSelected, onPress, role = 'checkbox', isDisabled }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <Text color={isSelected ? 'paper' : 'ink'}>{label}</Text>
    </Touchable>
  );
}

interface ChipGroupProps<Id extends string> {
  options: readonly { id: Id; name: string }[];
  selectedIds: Id[];
  onChange: (selectedIds: Id[]) => void;
  maxCount?: number;
}

export function toggleListItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Chips for choosing any number of options, up to `maxCount`. */
export function ChipGroup<Id extends string>({
  options,
  selectedIds,
  onChange,
  maxCount = Infinity,
}: ChipGroupProps<Id>) {
  return (
    <Row gap="sm" isWrapping>
      {options.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          isSelected={selectedIds.includes(id)}
          isDisabled={!selectedIds.includes(id) && selectedIds.length >= maxCount}
          onPress={() => onChange(toggleListItem(selectedIds, id))}
        />
      ))}
    </Row>
  );
}

const tagTintAlpha = '1A';

/** A read-only label, such as an interest on a profile. */
export function Tag({ label, color = 'pencil' }: { label: string; color?: keyof Colors }) {
  const backgroundColor = useColors()[color] + tagTintAlpha;
  return (
    <View style={[useStyles().tag, { backgroundColor }]}>
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </View>
  );
}
