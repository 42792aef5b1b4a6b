import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod';

export { splitGraphemes } from 'unicode-segmenter/grapheme';

const visibleCharacterPattern =
  /[^\p{White_Space}\p{Cc}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

// With the u flag, \p{Cs} matches only surrogates that have no partner.
const unstorableCharacterPattern = /[\0\p{Cs}]/u;

export interface LengthRange {
  min: number;
  max: number;
}

/** Counts graphemes after NFC, line-end normalisation and trimming. Invisible text counts as 0. */
export function countCharacters(text: string): number {
  if (!visibleCharacterPattern.test(text)) return 0;
  return countGraphemes(text.normalize('NFC').replace(/\r\n?/g, '\n').trim());
}

/** A string that PostgreSQL stores and returns unchanged. */
export const storableTextSchema = z
  .string('Enter some text.')
  .refine((text) => !unstorableCharacterPattern.test(text), {
    error: 'This text holds a broken or null character. Delete it, or paste the text again.',
    abort: true,
  });

/** Validates the length of a member's text and leaves the text as typed. */
export function createTextSchema({ min, max }: LengthRange) {
  return storableTextSchema.superRefine((text, context) => {
    const length = countCharacters(text);
    if (length < min) {
      context.addIssue(min === 1 ? 'Write something first.' : `Write at least ${min} characters.`);
    } else if (length > max) {
      context.addIssue(`That is ${length - max} over the limit of ${max} characters.`);
    }
  });
}
