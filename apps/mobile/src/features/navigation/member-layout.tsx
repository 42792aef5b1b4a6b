import { Stack } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { layoutStyles, useIsWideLayout } from '../../ui/theme';
import { useTimeZoneSync } from '../accounts/time-zone';
import { useDraftSync } from '../drafts/use-draft-sync';
import { useMailboxPolling } from '../letters/mailbox-badges';
import { MailboxSidePane } from '../mailbox/mailbox-screen';
import { useHiddenContentRemoval } from '../offline/use-hidden-content-removal';
import { usePurchaseSync } from '../premium/use-purchase-sync';
import { usePushNotifications } from '../push/use-push-notifications';
import { SafetySheetHost } from '../safety/safety-sheet-host';
import { Sidebar } from './main-navigation';

const styles = StyleSheet.create({ row: { flex: 1, flexDirection: 'row' } });

/** A component of its own, so that these hooks never render the navigator again. */
function BackgroundTasks() {
  useTimeZoneSync();
  useMailboxPolling();
  useDraftSync();
  useHiddenContentRemoval();
  usePurchaseSync();
  usePushNotifications();
  return null;
}

/** Wraps every screen of a member. */
export function MemberLayout() {
  const isWide = useIsWideLayout();
  return (
    <View style={styles.row}>
      {isWide && <Sidebar />}
      {isWide && <MailboxSidePane />}
      <View style={layoutStyles.fill}>
        <Stack screenOptions={{ headerShown: false }} />
      </View>
      <SafetySheetHost />
      <BackgroundTasks />
    </View>
  );
}
