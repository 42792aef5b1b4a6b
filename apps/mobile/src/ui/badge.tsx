import { View } from 'react-native';
import { Text } from './text';
import { createStyles, fonts } from './theme';

const useStyles = createStyles((colors) => ({
  badge: { minWidth: 20, paddingHorizontal: 5, borderRadius: 20, backgroundColor: colors.wax },
  count: { fontFamily: fonts.controlBold, fontSize: 13 },
}));

export function Badge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <Text variant="caption" color="paper" isCentered style={styles.count}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

/** The accessible name of a control that shows a Badge. */
export function appendBadgeCount(label: string, count: number): string {
  return count > 0 ? `${label}, ${count} new` : label;
}
