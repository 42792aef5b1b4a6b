/** Everything that an Ideas call may send to the provider. */
export interface TopicInput {
  draft: string;
  /** The recipient's interest ids. */
  interests: string[];
  bio: string;
}

export interface TopicEngine {
  providerName: string;
  suggestTopics(input: TopicInput, signal: AbortSignal): Promise<{ topics: string[] }>;
  suggestOpeningLines(input: TopicInput, signal: AbortSignal): Promise<{ lines: string[] }>;
}
