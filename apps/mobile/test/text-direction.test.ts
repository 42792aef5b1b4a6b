import { expect, test } from 'vitest';
import { splitByDirection } from '../src/ui/text-direction';

test('each paragraph takes the direction of its first letter', () => {
  expect(splitByDirection(' Hello\n\n1. שלום Ben\n2027\nBye\n')).toEqual([
    { text: 'Hello\n ', offset: 1, direction: 'ltr' },
    { text: '1. שלום Ben\n2027', offset: 8, direction: 'rtl' },
    { text: 'Bye', offset: 25, direction: 'ltr' },
  ]);
});
