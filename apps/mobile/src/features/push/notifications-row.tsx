import Bell from 'lucide-react-native/icons/bell';
import { View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { SwitchRow } from '../../ui/list-row';
import { ErrorNotice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { layoutStyles, space } from '../../ui/theme';
import { useHasPush } from './use-has-push';
import { usePushStatus, useSetPushEnabled } from './use-push-status';

/** For a browser, and for a server without push. */
function BadgeOnlyRow() {
  return (
    <Row style={{ paddingVertical: space.sm }}>
      <Icon glyph={Bell} color="pencil" />
      <View style={layoutStyles.fill}>
        <Text>Notifications</Text>
        <Text variant="caption" color="pencil">
          Here, new letters show as a badge on Mailbox.
        </Text>
      </View>
    </Row>
  );
}

export function NotificationsRow() {
  const hasPush = useHasPush();
  const status = usePushStatus();
  const setPushEnabled = useSetPushEnabled();
  if (!hasPush || !status) return <BadgeOnlyRow />;

  const detail =
    status.permission === 'blocked'
      ? "Turned off in your phone's settings. Tap to open them."
      : 'When a letter arrives. Never its words or its sender.';
  return (
    <>
      <SwitchRow
        label="Notifications"
        detail={detail}
        glyph={Bell}
        isOn={status.isOn}
        onChange={(isEnabled) => setPushEnabled.mutate(isEnabled)}
      />
      <ErrorNotice error={setPushEnabled.error} />
    </>
  );
}
