import type { PushSender } from '../services/push-sender';
import { createApnsPushSender, type ApnsSettings } from './apns-push-sender';
import { createFcmPushSender, type FcmSettings } from './fcm-push-sender';

/** Sends to iOS through APNs and to Android through FCM. Undefined if neither is configured. */
export function createPlatformPushSender({
  apns,
  fcm,
}: {
  apns?: ApnsSettings;
  fcm?: FcmSettings;
}): PushSender | undefined {
  if (!apns && !fcm) return undefined;
  const sendersByPlatform = {
    ios: apns && createApnsPushSender(apns),
    android: fcm && createFcmPushSender(fcm),
  };
  return {
    platforms: (['ios', 'android'] as const).filter((platform) => sendersByPlatform[platform]),
    async send(message, platform) {
      const sender = sendersByPlatform[platform];
      if (!sender) throw new Error(`push is not configured for platform ${platform}`);
      return sender.send(message, platform);
    },
  };
}
