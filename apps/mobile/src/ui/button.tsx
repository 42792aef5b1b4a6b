import type { ComponentProps } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { createStyles, layoutStyles, minTargetSize, radius, space, useColors } from './theme';
import { Touchable } from './touchable';

const contentColorsByVariant = {
  primary: 'paper',
  secondary: 'ink',
  quiet: 'airmail',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof contentColorsByVariant;
  glyph?: Glyph;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: 48,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.wax },
  secondary: { borderWidth: 1, borderColor: colors.outline },
  quiet: { minHeight: minTargetSize, paddingHorizontal: space.sm },
  iconButton: {
    width: minTargetSize,
    height: minTargetSize,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

export function Button({
  label,
  onPress,
  variant = 'primary',
  glyph,
  isDisabled,
  isBusy,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const color = contentColorsByVariant[variant];
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled}
      // A busy button stays enabled, because disabling it would drop the keyboard focus.
      onPress={() => {
        if (!isBusy) onPress();
      }}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && glyph && <Icon glyph={glyph} color={color} />}
      <Text variant="label" color={color} isCentered style={layoutStyles.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = Pick<ButtonProps, 'label' | 'onPress' | 'isDisabled'> &
  ComponentProps<typeof Icon>;

export function IconButton({ label, onPress, isDisabled, ...icon }: IconButtonProps) {
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={useStyles().iconButton}
    >
      <Icon size={22} {...icon} />
    </Touchable>
  );
}
