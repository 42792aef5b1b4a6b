import { expect, test } from 'vitest';
import { createPenPals } from '../support/letters';
import { getOutcome } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();

test('a save that started from an older note is refused', async () => {
  const { requester, connectionId: id } = await createPenPals(server);
  await requester.call('saveNote', { id, text: 'From the laptop.', baseText: '' });

  const staleSave = requester.call('saveNote', { id, text: 'From the phone.', baseText: '' });

  expect(await getOutcome(staleSave)).toBe('note_changed');
  expect(await requester.call('getNote', { id })).toEqual({ text: 'From the laptop.' });
});

test('a repeated save succeeds', async () => {
  const { requester, connectionId: id } = await createPenPals(server);
  const input = { id, text: 'Has a cat.', baseText: '' };
  await requester.call('saveNote', input);

  expect(await getOutcome(requester.call('saveNote', input))).toBe('ok');
});
