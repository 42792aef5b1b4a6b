/** The payload of each job. Payloads are stored as JSON, so they hold ids and no member's text. */
export interface JobPayloads {
  fanOutLetterPush: { letterId: string };
  revokeAppleToken: { encryptedRefreshToken: string };
  runCleanUps: object;
  sendLetterPush: { letterId: string; sessionId: string };
}

export type JobName = keyof JobPayloads;
