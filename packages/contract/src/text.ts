import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod';

export { splitGraphemes } from 'unicode-segmenter/grapheme';

const visibleCharacterPattern =
  /[^\p{White_Space}\p{Cc}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

// With the u flag, \p{Cs} matches only surrogates that have no partner.
const unstorableCharacterPattern = /[\0\p{Cs}]/u;

// Unicode's stream-safe limit is 30. Normalising a longer run of marks takes quadratic time.
const markRunPattern = /(?:\p{M}|\uFF9E|\uFF9F){31}/u;

/** Bounds padding and oversized graphemes. The longest emoji has 15 UTF-16 code units. */
const maxCodeUnitsPerCharacter = 16;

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
  })
  .refine((text) => !markRunPattern.test(text), {
    error: 'One letter here has more than 30 accents on it. Remove some.',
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
    } else if (text.length > max * maxCodeUnitsPerCharacter) {
      context.addIssue('This text has too many blank or invisible characters. Remove some.');
    }
  });
}
