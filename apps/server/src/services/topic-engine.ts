/** Everything that an Ideas call may send to the provider. */
export interface TopicInput {
  draft: string;
  /** The recipient's interest ids. */
  interests: string[];
  bio: string;
}

/** Each method resolves to three suggestions, and rejects on any failure or once `signal` aborts. */
export interface TopicEngine {
  /** Shown to members on the consent screen. */
  providerName: string;
  suggestTopics(input: TopicInput, signal: AbortSignal): Promise<{ topics: string[] }>;
  suggestOpeningLines(input: TopicInput, signal: AbortSignal): Promise<{ lines: string[] }>;
}
