import { createContext, useContext, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { typography, useColors, type Colors } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: keyof Colors;
  isCentered?: boolean;
}

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });

export const fixedBarMaxFontScale = 1.3;
const MaxFontScaleContext = createContext<number | undefined>(undefined);

/** Limits the system text size in a bar that does not scroll, so that the content keeps its room. */
export function FixedBar({ children }: { children: ReactNode }) {
  return <MaxFontScaleContext value={fixedBarMaxFontScale}>{children}</MaxFontScaleContext>;
}

export function Text({ variant = 'body', color = 'ink', isCentered, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={useContext(MaxFontScaleContext)}
      {...props}
      style={[styles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
    />
  );
}

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }) {
  return <Text role="heading" aria-level={level} variant="heading" {...props} />;
}
