import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { Card, Column } from '../../ui/layout';
import { space, useColors } from '../../ui/theme';

const stripeHeight = 8;

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  content: { paddingHorizontal: space.lg, paddingVertical: space.xl },
});

/** Paper with an airmail edge, for the forms of signing in. */
export function AirmailCard({ children }: { children: ReactNode }) {
  const colors = useColors();
  const patternId = useId();
  return (
    <Card style={styles.card}>
      <View aria-hidden>
        <Svg width="100%" height={stripeHeight}>
          <Defs>
            <Pattern id={patternId} width={72} height={stripeHeight} patternUnits="userSpaceOnUse">
              <Path d="M8 0h18l-8 8H0z" fill={colors.wax} />
              <Path d="M44 0h18l-8 8H36z" fill={colors.airmail} />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </Svg>
      </View>
      <Column gap="xl" style={styles.content}>
        {children}
      </Column>
    </Card>
  );
}
