import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  role: 'button' | 'link' | 'tab' | 'checkbox' | 'radio' | 'switch';
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });

/** The key that should activate each role, but that react-native-web ignores. */
const unhandledKeysByRole = {
  button: null,
  link: 'Enter',
  tab: ' ',
  checkbox: ' ',
  radio: ' ',
  switch: ' ',
};

/** The base of everything that can be pressed. */
export function Touchable({ style, onPress, ...props }: TouchableProps) {
  const keyboardProps = {
    onKeyDown(event: { key: string; preventDefault: () => void }) {
      if (props.disabled || event.key !== unhandledKeysByRole[props.role]) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      {...props}
      {...keyboardProps}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}
