import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { typography, useColors, type Colors } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: keyof Colors;
  isCentered?: boolean;
}

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });

export function Text({ variant = 'body', color = 'ink', isCentered, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[styles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
    />
  );
}

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }) {
  return <Text role="heading" aria-level={level} variant="heading" {...props} />;
}
