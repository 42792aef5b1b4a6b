/** The payload of each job. Payloads are stored as JSON, so they hold ids and no member's text. */
export interface JobPayloads {
  runCleanUps: object;
}

export type JobName = keyof JobPayloads;
