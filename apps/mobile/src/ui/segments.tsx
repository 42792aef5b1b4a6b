import { View } from 'react-native';
import { appendBadgeCount, Badge } from './badge';
import { FixedBar, Text } from './text';
import { createStyles, space } from './theme';
import { Touchable } from './touchable';

interface SegmentsProps<Id extends string> {
  segments: { id: Id; label: string; badgeCount?: number }[];
  selectedId: Id;
  onSelect: (id: Id) => void;
}

const useStyles = createStyles((colors) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', borderBottomWidth: 1, borderColor: colors.rule },
  segment: {
    flexGrow: 1,
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.xs,
    marginBottom: -1,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selectedSegment: { borderColor: colors.wax },
}));

export function Segments<Id extends string>({ segments, selectedId, onSelect }: SegmentsProps<Id>) {
  const styles = useStyles();
  return (
    <FixedBar>
      <View role="tablist" style={styles.list}>
        {segments.map(({ id, label, badgeCount = 0 }) => (
          <Touchable
            key={id}
            role="tab"
            aria-label={appendBadgeCount(label, badgeCount)}
            aria-selected={id === selectedId}
            onPress={() => onSelect(id)}
            style={[styles.segment, id === selectedId && styles.selectedSegment]}
          >
            <Text variant="label" color={id === selectedId ? 'ink' : 'pencil'}>
              {label}
            </Text>
            <Badge count={badgeCount} />
          </Touchable>
        ))}
      </View>
    </FixedBar>
  );
}
