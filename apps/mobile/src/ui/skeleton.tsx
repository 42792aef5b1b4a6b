import { View } from 'react-native';
import { Card, Column } from './layout';
import { createStyles, space } from './theme';

const sheetOpacities = [1, 0.6, 0.3];
const lineWidths = ['100%', '92%', '64%'] as const;

const useStyles = createStyles((colors) => ({
  sheet: { gap: space.lg, paddingVertical: space.xl },
  headingLine: { width: '38%', height: 14, borderRadius: 7, backgroundColor: colors.rule },
  line: { height: 8, borderRadius: 4, backgroundColor: colors.rule, opacity: 0.6 },
}));

/** Blank paper in place of content that is loading. */
export function Skeleton() {
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {sheetOpacities.map((opacity) => (
        <Card key={opacity} style={[styles.sheet, { opacity }]}>
          <View style={styles.headingLine} />
          {lineWidths.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </Column>
  );
}
