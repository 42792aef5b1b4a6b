import {
  useGlobalSearchParams,
  useIsFocused,
  useLocalSearchParams,
  usePathname,
} from 'expo-router';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../ui/empty-state';
import { InertView } from '../../ui/inert-view';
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
  // Keeps its size, because the list would lose its scroll position at zero height.
  hidden: { position: 'absolute', top: 0, bottom: 0, right: '100%' },
  placeholder: { flex: 1, justifyContent: 'center', backgroundColor: colors.desk },
}));

/** In the wide layout the mailbox stands outside the navigator, so it keeps its scroll position. */
export function MailboxSidePane() {
  const styles = useStyles();
  const { segment, id } = useGlobalSearchParams<{ segment?: string; id?: string }>();
  const isVisible = /^\/(mailbox|letters)/.test(usePathname());
  const [lastSegment, setLastSegment] = useState(segment);
  if (isVisible && segment !== lastSegment) setLastSegment(segment);
  return (
    <InertView isInert={!isVisible} style={[styles.sidePane, !isVisible && styles.hidden]}>
      <MailboxPane segmentParameter={lastSegment} selectedConnectionId={id} isVisible={isVisible} />
    </InertView>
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
