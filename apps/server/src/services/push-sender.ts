export type PushPlatform = 'ios' | 'android';

export interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: { connectionId: string };
}

export interface PushSender {
  /** Rejects on any failure other than an invalid token. */
  send(message: PushMessage, platform: PushPlatform): Promise<'sent' | 'invalid_token'>;
}
