import { expect, test } from 'vitest';
import { sendLetter } from '../support/letters';
import { createMember } from '../support/members';
import { getOutcome } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();

const englishOpener =
  'I saw your profile and thought that we might get along. I live by the coast, work in a small ' +
  'bakery, and spend my weekends walking with my dog. I would love to hear about your life.';
const japaneseOpener =
  'プロフィールを拝見して、お手紙を書きたくなりました。海辺の町に住み、小さなパン屋で働いています。' +
  '週末は犬と一緒に長い散歩へ出かけ、帰り道の古本屋で詩集を探すのが楽しみです。去年の秋から水彩画も' +
  '習い始めましたが、なかなか上達しません。そちらの季節はいかがですか。好きな料理や、子どもの頃の' +
  '思い出、最近心に残った出来事など、何でも聞かせていただけたら嬉しいです。お返事を気長に待っています。';

async function sendRequest(sender, body, fields = {}) {
  return sendLetter(sender, await createMember(server), { body, ...fields });
}

async function createSenderWithTwoCopies(opener = englishOpener) {
  const sender = await createMember(server);
  await sendRequest(sender, `Dear Alexandra, good morning!\n\n${opener}`);
  await sendRequest(sender, `Hi there Bartholomew, how is Kenya?\r\n${opener.toUpperCase()}`);
  return sender;
}

test.each([
  ['English', englishOpener],
  ['Japanese', japaneseOpener],
])('a third copy in %s is labelled despite a new greeting', async (_language, opener) => {
  const sender = await createSenderWithTwoCopies(opener);

  const { letter } = await sendRequest(sender, `Warm greetings to you, Chiyoko. ${opener}`);

  expect(letter.isAlsoSentToOthers).toBe(true);
});

test('a second copy is not labelled', async () => {
  const sender = await createMember(server);
  const body = `Hello from far away. ${englishOpener}`;
  await sendRequest(sender, body);

  expect((await sendRequest(sender, body)).letter.isAlsoSentToOthers).toBe(false);
});

test('a copy under 200 characters is not labelled', async () => {
  const { letter } = await sendRequest(await createSenderWithTwoCopies(), englishOpener);

  expect(letter.isAlsoSentToOthers).toBe(false);
});

test('copies older than thirty days do not count', async () => {
  const sender = await createSenderWithTwoCopies();
  server.clock.advance({ days: 30 });

  const { letter } = await sendRequest(sender, `Hello from far away. ${englishOpener}`);

  expect(letter.isAlsoSentToOthers).toBe(false);
});

test('the warning spends no quota', async () => {
  const sender = await createSenderWithTwoCopies();

  const outcome = await getOutcome(
    sendRequest(sender, `Hello from far away. ${englishOpener}`, { shouldWarnIfPasted: true }),
  );

  expect(outcome).toBe('pasted_opener');
  expect((await sender.call('getMe')).member.quota.lettersLeft).toBe(1);
});
