// Doubles of Expo's native modules. The libraries' own JavaScript runs on top of them.
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';
import { resetStoreKit, storeKitModule } from './store-kit-module';

const nativeEvents = new EventEmitter();

function addListener(eventName, listener) {
  nativeEvents.on(eventName, listener);
  return { remove: () => nativeEvents.off(eventName, listener) };
}

function createDeviceState() {
  return {
    hasNetwork: true,
    keychain: new Map(),
    pushToken: 'device-token',
    permission: { granted: false, canAskAgain: true },
    /** The member's answer to the system's permission prompt. */
    allowsNotifications: true,
    permissionPromptCount: 0,
    channelIds: new Set(),
    lastNotificationResponse: null,
    /** Apple's native sheet: gets the request's options, and returns a credential or throws. */
    showAppleSheet: jest.fn(),
  };
}

export const device = createDeviceState();

export function resetDevice() {
  Object.assign(device, createDeviceState());
  resetStoreKit();
}

export function issuePushToken(pushToken) {
  device.pushToken = pushToken;
  nativeEvents.emit('onDevicePushToken', { devicePushToken: pushToken });
}

/** A remote notification as each platform's native module serialises it. */
export function createNotification(data) {
  const content = Platform.OS === 'ios' ? { data } : { dataString: JSON.stringify(data) };
  const request = { identifier: crypto.randomUUID(), content, trigger: { type: 'push' } };
  return { date: Date.now(), request };
}

export function deliverNotification(notification) {
  nativeEvents.emit('onDidReceiveNotification', notification);
}

export function tapNotification(notification) {
  const actionIdentifier = 'expo.modules.notifications.actions.DEFAULT';
  device.lastNotificationResponse = { actionIdentifier, notification };
  nativeEvents.emit('onDidReceiveNotificationResponse', device.lastNotificationResponse);
}

export const nativeModules = {
  // The app runs as its own build, not inside Expo Go.
  ExpoGo: false,
  ExpoAppleAuthentication: {
    requestAsync: async (options) => device.showAppleSheet(options),
  },
  ExpoIap: storeKitModule,
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => device.keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => device.keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => device.keychain.delete(key),
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (channelId) => device.channelIds.add(channelId),
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => device.permission,
    async requestPermissionsAsync() {
      const isChannelMissing = Platform.OS === 'android' && device.channelIds.size === 0;
      if (!device.permission.granted && device.permission.canAskAgain && !isChannelMissing) {
        device.permissionPromptCount += 1;
        // iOS prompts once, and Android twice.
        const canAskAgain = Platform.OS === 'android' && device.permissionPromptCount < 2;
        device.permission = { granted: device.allowsNotifications, canAskAgain };
      }
      return device.permission;
    },
  },
  ExpoNotificationsEmitter: {
    __expo_module_name__: 'ExpoNotificationsEmitter',
    addListener,
    emit: (eventName, event) => nativeEvents.emit(eventName, event),
    getLastNotificationResponse: () => device.lastNotificationResponse,
    clearLastNotificationResponse() {
      device.lastNotificationResponse = null;
    },
  },
  ExpoTopicSubscriptionModule: {},
  ExpoPushTokenManager: {
    addListener,
    async getDevicePushTokenAsync() {
      // Both platforms also emit the token that this call returns.
      issuePushToken(device.pushToken);
      return device.pushToken;
    },
  },
};
