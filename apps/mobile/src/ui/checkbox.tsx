import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { MemberText } from './member-text';
import { layoutStyles, minTargetSize, space } from './theme';
import { Touchable } from './touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
  isDisabled?: boolean;
}

const glyphsByRole = {
  checkbox: { checked: SquareCheck, unchecked: Square },
  radio: { checked: CircleCheck, unchecked: Circle },
};

const styles = StyleSheet.create({
  row: {
    minHeight: minTargetSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
});

export function Checkbox({
  label,
  isChecked,
  onPress,
  role = 'checkbox',
  isDisabled,
}: CheckboxProps) {
  const glyph = glyphsByRole[role][isChecked ? 'checked' : 'unchecked'];
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      <Icon glyph={glyph} size={24} color={isChecked ? 'wax' : 'pencil'} />
      <View style={layoutStyles.fill}>
        <MemberText variant="body" text={label} />
      </View>
    </Touchable>
  );
}
