import type { LetterLength, ReplyRhythm } from '@penpal/contract';

export const letterLengthOptions: { id: LetterLength; name: string }[] = [
  { id: 'short', name: 'Short notes' },
  { id: 'medium', name: 'A page or so' },
  { id: 'long', name: 'Long letters' },
];

export const replyRhythmOptions: { id: ReplyRhythm; name: string }[] = [
  { id: 'days', name: 'Within days' },
  { id: 'weekly', name: 'About weekly' },
  { id: 'monthly', name: 'About monthly' },
];
