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

/** The base of everything that can be pressed. */
export function Touchable({ style, onPress, ...props }: TouchableProps) {
  // react-native-web activates only buttons with the space bar. Phones ignore this handler.
  const keyboardProps = {
    onKeyDown(event: { key?: string; preventDefault: () => void }) {
      if (event.key !== ' ' || props.disabled || props.role === 'button' || props.role === 'link')
        return;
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
