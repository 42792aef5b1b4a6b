import type { AppServices } from '../services';
import { createExpoAppleSignIn } from './expo-apple-sign-in';
import { createExpoNotifications } from './expo-notifications';

export function createPlatformServices(): AppServices {
  return {
    appleSignIn: createExpoAppleSignIn(),
    notifications: createExpoNotifications(),
  };
}
