import fc from 'fast-check';
import { expect, test } from 'vitest';
import { paginateText } from '../src/features/book/paginate-text';

/** Two lines of 20 Latin characters. */
const capacity = { lineCount: 2, lineWidth: 12.1, isMonospaced: true };

function listPageTexts(text) {
  return paginateText(text, capacity).map((blocks) =>
    blocks
      .map((block) => block.text)
      .join('')
      .trim(),
  );
}

test('a page ends with a whole sentence', () => {
  expect(listPageTexts('It snowed. We stayed in and read all day long.')).toEqual([
    'It snowed.',
    'We stayed in and read all day long.',
  ]);
});

test('an abbreviation does not end a page', () => {
  expect(listPageTexts('It snowed. Then Mr. Stewart came by with the hay.')[0]).toBe('It snowed.');
});

test('a sentence longer than a page breaks between words', () => {
  expect(listPageTexts('snow '.repeat(9))).toEqual(['snow '.repeat(8).trim(), 'snow']);
});

test('text without spaces breaks between graphemes', () => {
  const pages = listPageTexts('👩‍👩‍👧'.repeat(7));

  expect(pages).toEqual(['👩‍👩‍👧'.repeat(6), '👩‍👩‍👧']);
});

test('a run of blank lines makes no blank page', () => {
  expect(listPageTexts(`Hello${'\r\n'.repeat(50)}Goodbye`)).toEqual(['Hello', 'Goodbye']);
});

test('a right-to-left paragraph keeps its direction on a page that starts with a Latin word', () => {
  const pages = paginateText(`שלום ${'London '.repeat(6)}`, capacity);

  expect(pages.map(([block]) => block.direction)).toEqual(['rtl', 'rtl']);
});

test('pagination keeps every character other than white space, in order', () => {
  const wordArbitrary = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom(' ', '\n', '. '));
  fc.assert(
    fc.property(fc.array(wordArbitrary, { size: 'medium' }), (words) => {
      const text = words.join('');
      expect(listPageTexts(text).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    }),
  );
});
