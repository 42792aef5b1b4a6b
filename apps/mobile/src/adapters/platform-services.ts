import type { AppServices } from '../services';
import { createExpoAppleSignIn } from './expo-apple-sign-in';
import { createExpoNotifications } from './expo-notifications';
import { createStoreKitProvider } from './store-kit';

export function createPlatformServices(): AppServices {
  return {
    appleSignIn: createExpoAppleSignIn(),
    notifications: createExpoNotifications(),
    purchaseProvider: createStoreKitProvider(),
  };
}
