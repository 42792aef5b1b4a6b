import {
  useGlobalSearchParams,
  useIsFocused,
  useLocalSearchParams,
  usePathname,
} from 'expo-router';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { View } from 'react-native';
import { EmptyState } from '../../ui/empty-state';
import { createStyles, useIsWideLayout } from '../../ui/theme';
import { MailboxPane } from './mailbox-pane';

const useStyles = createStyles((colors) => ({
  sidePane: {
    width: '34%',
    minWidth: 300,
    maxWidth: 400,
    borderRightWidth: 1,
    borderColor: colors.rule,
  },
  placeholder: { flex: 1, justifyContent: 'center', backgroundColor: colors.desk },
}));

/** In the wide layout the mailbox stands outside the navigator, so it keeps its scroll position. */
export function MailboxSidePane() {
  const styles = useStyles();
  const { segment, id } = useGlobalSearchParams<{ segment?: string; id?: string }>();
  if (!/^\/(mailbox|letters)/.test(usePathname())) return null;
  return (
    <View style={styles.sidePane}>
      <MailboxPane segmentParameter={segment} selectedConnectionId={id} isVisible />
    </View>
  );
}

export function MailboxScreen() {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { segment } = useLocalSearchParams<{ segment?: string }>();
  if (!useIsWideLayout()) return <MailboxPane segmentParameter={segment} isVisible={isFocused} />;
  return (
    <View style={styles.placeholder}>
      <EmptyState
        glyph={MailOpen}
        title="Choose a correspondence"
        message="Its letters open here."
      />
    </View>
  );
}
