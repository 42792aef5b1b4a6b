import { expect, test } from 'vitest';
import { countCharacters } from '../src';

test.each([
  ['a decomposed accent', 'e\u0301', 1],
  ['a joined emoji', '👩‍👩‍👧', 1],
  ['a flag', '🇵🇹', 1],
  ['Hangul jamo', '\u1112\u1161\u11AB', 1],
  ['each kind of line end', 'a\r\nb\rc\nd', 7],
  ['padding', ' \n ab \t', 2],
  ['only invisible characters', '\u200B\u3164\u2800\uFEFF\u0301 ', 0],
])('%s', (_name, text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});
