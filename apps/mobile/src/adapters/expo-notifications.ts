import { idSchema, type PushDevice } from '@penpal/contract';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications } from '../services/notifications';

/** The same id is `defaultChannel` in app.config.ts. */
const androidChannelId = 'letters';

/** Android shows no permission prompt until the app has a channel. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(androidChannelId, {
    name: 'New letters',
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

function toPushDevice(pushToken: ExpoNotifications.DevicePushToken): PushDevice {
  return { platform: pushToken.type === 'ios' ? 'ios' : 'android', token: String(pushToken.data) };
}

/** Sets no notification handler, so a letter never interrupts a member with a banner in the app. */
export function createExpoNotifications(): Notifications {
  let lastTappedId: string | undefined;

  return {
    async getPermission() {
      // Not `status`, which on Android is "denied" before the first prompt.
      const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'requestable' : 'blocked';
    },

    async requestPermission() {
      await createAndroidChannel();
      await ExpoNotifications.requestPermissionsAsync();
    },

    async getDevice() {
      await createAndroidChannel();
      return toPushDevice(await ExpoNotifications.getDevicePushTokenAsync());
    },

    addDeviceListener(listener) {
      const subscription = ExpoNotifications.addPushTokenListener((pushToken) =>
        listener(toPushDevice(pushToken)),
      );
      return () => subscription.remove();
    },

    addArrivalListener(listener) {
      const subscription = ExpoNotifications.addNotificationReceivedListener(listener);
      return () => subscription.remove();
    },

    addTapListener(listener) {
      function handleResponse({ notification }: ExpoNotifications.NotificationResponse) {
        ExpoNotifications.clearLastNotificationResponse();
        // A tap that launches the app can be both the last response and an event.
        if (notification.request.identifier === lastTappedId) return;
        lastTappedId = notification.request.identifier;
        const connectionId = idSchema.safeParse(notification.request.content.data?.connectionId);
        if (connectionId.success) listener(connectionId.data);
      }

      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
