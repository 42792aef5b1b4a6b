export interface SampleLetter {
  sender: string;
  daysAgo: number;
  body: string;
}

/** Members are named by handle. A correspondence of one letter is a pending request. */
export interface Correspondence {
  requester: string;
  recipient: string;
  /** Oldest first. The last letter stays unread. */
  letters: SampleLetter[];
}
