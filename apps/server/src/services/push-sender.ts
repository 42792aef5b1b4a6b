import type { PushDevice } from '@penpal/contract';

export type PushPlatform = PushDevice['platform'];
export type PushOutcome = 'sent' | 'invalid_token';

export interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: { connectionId: string };
}

export interface PushSender {
  /** The platforms that it can reach. The app offers notifications only on these. */
  platforms: PushPlatform[];
  /** Rejects on any failure other than an invalid token. */
  send(message: PushMessage, platform: PushPlatform): Promise<PushOutcome>;
}
