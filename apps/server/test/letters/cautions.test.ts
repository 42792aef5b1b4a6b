import { expect, test } from 'vitest';
import { findCautions } from '../../src/features/letters/find-cautions';
import { createPenPals, insertLetters, sendLetter } from '../support/letters';
import { createMembers } from '../support/members';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();

const bodyWithLink = 'I would love to show you my paintings, which are all at example.com/gallery';

test.each([
  ['payment', 'Please pay into GB82 WEST 1234 5698 7654 32 today'],
  ['payment', 'de89370400440532013000'],
  ['payment', 'My card is 4111 1111 1111 1111'],
  ['payment', 'Could you use Western Union?'],
  ['payment', 'Just buy me two Steam gift cards'],
  ['payment', '0x52908400098527886E0F7030069857D2E4169EE7'],
  ['link', 'See https://example.org/me'],
  ['link', 'See EXAMPLE.COM'],
  ['link', 'See Example.Com'],
  ['link', 'See prize.example/claim'],
  ['link', 'ｅｘａｍｐｌｅ．ｃｏｍ'],
  ['phone', 'Ring +44 20 7946 0958 tonight'],
  ['phone', 'Ring 030 901820'],
  ['handle', 'Let us move to WhatsApp'],
  ['handle', 'I’m on Telegram most days'],
  ['handle', 'Look for @lonely_sailor'],
  ['handle', 'kik: sailor_88'],
  ['handle', 'Write to sailor@example.com'],
])('%s is found in "%s"', (expectedCaution, text) => {
  expect(findCautions(text, 'DE')).toEqual([expectedCaution]);
});

test.each([
  'We stayed at home.It rained all day.',
  'The war of 1914-1918, and then 03.04.1921 and 2021-03-04.',
  'My grandmother kept the telegram on the line by the signal box.',
  'The house cost 250,000 and has 3.5 rooms, e.g. a study.',
  'My sister gave me a gift card for the bookshop.',
])('"%s" draws no caution', (text) => {
  expect(['DE', 'DK', 'SG', 'US'].flatMap((country) => findCautions(text, country))).toEqual([]);
});

test.each([290, 2400])('a phone number is found after %i groups of digits', (groupCount) => {
  const text = `${'1 '.repeat(groupCount)}and ring 030 901820`;

  expect(findCautions(text, 'DE')).toEqual(['phone']);
});

test.each([
  [300, []],
  [301, ['phone']],
])('%i groups of digits with no phone number draw %o', (groupCount, expectedCautions) => {
  expect(findCautions('1 and '.repeat(groupCount), 'DE')).toEqual(expectedCautions);
});

test('only the reader of a request sees its caution', async () => {
  const [sender, recipient] = await createMembers(server, 2);

  const { letter, connection } = await sendLetter(sender, recipient, { body: bodyWithLink });

  const { items } = await recipient.call('readThread', { id: connection.id });
  expect(items[0]).toMatchObject({ body: bodyWithLink, cautions: ['link'] });
  expect(letter.cautions).toEqual([]);
});

test.each([
  [4, ['link']],
  [5, []],
])('after %i letters from the reader, cautions are %o', async (letterCount, expectedCautions) => {
  const { requester, recipient: reader, connectionId } = await createPenPals(server);
  await insertLetters(server, {
    connectionId,
    sender: reader,
    recipient: requester,
    bodies: Array(letterCount).fill('Hello'),
  });

  await sendLetter(requester, reader, { body: bodyWithLink });

  const { items } = await reader.call('readThread', { id: connectionId });
  expect(items[0].cautions).toEqual(expectedCautions);
});
