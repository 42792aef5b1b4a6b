import { getSampleId } from '../sample-id';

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

export function getSampleLetterId({ requester, recipient }: Correspondence, index: number): string {
  return getSampleId(`letter/${requester}/${recipient}/${index}`);
}
