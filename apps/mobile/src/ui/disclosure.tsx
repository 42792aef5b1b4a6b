import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { layoutStyles, minTargetSize, space } from './theme';
import { Touchable } from './touchable';

const styles = StyleSheet.create({
  row: {
    minHeight: minTargetSize,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
});

/** A button that shows or hides the content beside it. */
export function Disclosure({
  label,
  isOpen,
  onChange,
}: {
  label: string;
  isOpen: boolean;
  onChange: (isOpen: boolean) => void;
}) {
  return (
    <Touchable
      role="button"
      aria-expanded={isOpen}
      onPress={() => onChange(!isOpen)}
      style={styles.row}
    >
      <Text variant="label" color="airmail" style={layoutStyles.shrink}>
        {label}
      </Text>
      <Icon glyph={isOpen ? ChevronUp : ChevronDown} color="airmail" />
    </Touchable>
  );
}
