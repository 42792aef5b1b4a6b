import { expect, test } from 'vitest';
import { formatList } from '../src/ui/format-list';

test.each([
  [['a link'], 'a link'],
  [['a link', 'a phone number'], 'a link and a phone number'],
  [['a', 'b', 'c'], 'a, b and c'],
])('%j reads as "%s"', (items, expectedText) => {
  expect(formatList(items)).toBe(expectedText);
});
