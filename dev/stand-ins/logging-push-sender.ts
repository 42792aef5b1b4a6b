import type { PushSender } from '@penpal/server/services/push-sender';
import type { Logger } from 'pino';

export function createLoggingPushSender(logger: Logger): PushSender {
  return {
    platforms: ['ios', 'android'],
    send({ title, body, data }, platform) {
      logger.info({ push: { platform, title, body, data } }, 'push notification');
      return Promise.resolve('sent');
    },
  };
}
