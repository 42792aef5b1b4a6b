import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useIsOnline } from '../api/connectivity';
import { Icon } from './icon';
import { Row } from './layout';
import { FixedBar, Text } from './text';
import { createStyles, layoutStyles, space } from './theme';

const useStyles = createStyles((colors) => ({
  banner: {
    justifyContent: 'center',
    paddingVertical: 6,
    paddingHorizontal: space.lg,
    backgroundColor: colors.ink,
  },
}));

export function OfflineBanner() {
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <FixedBar>
      <Row role="status" gap="sm" style={styles.banner}>
        <Icon glyph={WifiOff} color="paper" size={16} />
        <Text variant="caption" color="paper" style={layoutStyles.shrink}>
          You're offline. You can read, and write drafts.
        </Text>
      </Row>
    </FixedBar>
  );
}
