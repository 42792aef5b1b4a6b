import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Card } from './layout';
import { Text } from './text';
import { createStyles, layoutStyles, space } from './theme';
import { Touchable } from './touchable';

interface RowContentProps {
  label: string;
  detail?: string;
  glyph?: Glyph;
  isDanger?: boolean;
}

const useStyles = createStyles((colors) => ({
  group: { gap: 0, paddingVertical: space.xs },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  track: { width: 46, padding: 3, borderRadius: 14, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.moss },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.paper },
}));

function RowContent({ label, detail, glyph, isDanger }: RowContentProps) {
  return (
    <>
      {glyph && <Icon glyph={glyph} color={isDanger ? 'wax' : 'pencil'} />}
      <View style={layoutStyles.fill}>
        <Text color={isDanger ? 'wax' : 'ink'}>{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="pencil">
            {detail}
          </Text>
        )}
      </View>
    </>
  );
}

/** A card that holds rows. */
export function RowGroup({ children }: { children: ReactNode }) {
  return <Card style={useStyles().group}>{children}</Card>;
}

export function ListRow({
  onPress,
  isDisabled,
  ...content
}: RowContentProps & { onPress: () => void; isDisabled?: boolean }) {
  return (
    <Touchable role="button" onPress={onPress} disabled={isDisabled} style={useStyles().row}>
      <RowContent {...content} />
      <Icon glyph={ChevronRight} color="outline" size={18} />
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, which gives it a full-size target and one accessible name. */
export function SwitchRow({ isOn, onChange, isDisabled, ...content }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...content} />
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}
