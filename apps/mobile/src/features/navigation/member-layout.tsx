import { Stack } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { layoutStyles, useIsWideLayout } from '../../ui/theme';
import { useTimeZoneSync } from '../accounts/time-zone';
import { useDraftSync } from '../drafts/use-draft-sync';
import { useMailboxPolling } from '../letters/mailbox-badges';
import { MailboxSidePane } from '../mailbox/mailbox-screen';
import { Sidebar } from './main-navigation';

const styles = StyleSheet.create({ row: { flex: 1, flexDirection: 'row' } });

/** Wraps every screen of a member, and runs their background work. */
export function MemberLayout() {
  const isWide = useIsWideLayout();
  useTimeZoneSync();
  useMailboxPolling();
  useDraftSync();
  return (
    <View style={styles.row}>
      {isWide && <Sidebar />}
      {isWide && <MailboxSidePane />}
      <View style={layoutStyles.fill}>
        <Stack screenOptions={{ headerShown: false }} />
      </View>
    </View>
  );
}
