import { View, type ViewProps } from 'react-native';

/** While `isInert`, its content stays mounted but neither a screen reader nor the Tab key reaches it. */
export function InertView({ isInert, ...props }: ViewProps & { isInert: boolean }) {
  const browserProps = { inert: isInert };
  return <View {...props} {...browserProps} aria-hidden={isInert} />;
}
