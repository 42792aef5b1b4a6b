import Bell from 'lucide-react-native/icons/bell';
import { SwitchRow } from '../../ui/list-row';
import { ErrorNotice } from '../../ui/notice';
import { useServiceInfo } from '../accounts/use-me';
import { usePushStatus, useSetPushEnabled } from './use-push-status';

function describeStatus(isAvailable: boolean, isBlocked: boolean): string {
  if (!isAvailable) return 'Not available here. New letters show as a badge on Mailbox.';
  if (isBlocked) return "Turned off in your phone's settings. Tap to open them.";
  return 'When a letter arrives. Never its words or its sender.';
}

export function NotificationsRow() {
  const status = usePushStatus();
  const setPushEnabled = useSetPushEnabled();
  const isAvailable = useServiceInfo()?.hasPush === true && status !== undefined;
  return (
    <>
      <SwitchRow
        label="Notifications"
        detail={describeStatus(isAvailable, status?.permission === 'blocked')}
        glyph={Bell}
        isOn={isAvailable && status.isOn}
        isDisabled={!isAvailable}
        onChange={(isEnabled) => setPushEnabled.mutate(isEnabled)}
      />
      <ErrorNotice error={setPushEnabled.error} />
    </>
  );
}
