import { interestIds } from '@penpal/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { templateTopicEngine } from '../stand-ins/template-topic-engine';
import topicsByInterest from '../stand-ins/topics-by-interest.json' with { type: 'json' };

const emptyInput = { draft: '', interests: [], bio: '' };

async function suggestTopics(input) {
  return (await templateTopicEngine.suggestTopics({ ...emptyInput, ...input })).topics;
}

test('every interest gets three topics of its own', async () => {
  for (const id of interestIds) {
    const topics = await suggestTopics({ interests: [id] });

    expect(
      topics.filter((topic) => topicsByInterest[id].includes(topic)),
      id,
    ).toHaveLength(3);
  }
});

test('no two interests share a topic', () => {
  const allTopics = Object.values(topicsByInterest).flat();

  expect(new Set(allTopics).size).toBe(allTopics.length);
});

test('three interests get one topic each', async () => {
  const interests = ['baking', 'film', 'hiking'];

  const topics = await suggestTopics({ interests });

  const topicInterests = topics.map((topic) =>
    interests.find((id) => topicsByInterest[id].includes(topic)),
  );
  expect(topicInterests.sort()).toEqual(interests);
});

test.each([
  ['Hello there! I keep bees on the roof. They are calm.', '“I keep bees on the roof”'],
  ['屋上でミツバチを飼っています。静かです。', '“屋上でミツバチを飼っています”'],
])('the first topic quotes the bio %j', async (bio, expectedQuotation) => {
  const [firstTopic] = await suggestTopics({ interests: ['hiking'], bio });

  expect(firstTopic).toContain(expectedQuotation);
});

test('a sentence of the bio that the draft asks about is skipped', async () => {
  const bio = 'I keep bees on the roof. I restore old radios.';

  const [firstTopic] = await suggestTopics({ bio, draft: 'Dear Ben, how are your bees?' });

  expect(firstTopic).toContain('“I restore old radios”');
});

test.each([
  ['word for word', topicsByInterest.hiking[0].toUpperCase()],
  ['in other words', 'It snowed today. What is your favourite trail?'],
])('a topic that the draft asks %s is skipped', async (_name, draft) => {
  const topics = await suggestTopics({ interests: ['hiking'], draft });

  expect(topics.sort()).toEqual(topicsByInterest.hiking.slice(1).sort());
});

test('opening lines use the bio and the interests', async () => {
  const input = { draft: '', interests: ['board-games'], bio: 'I restore old radios.' };

  const { lines } = await templateTopicEngine.suggestOpeningLines(input);

  expect(lines[0]).toContain('“I restore old radios”');
  expect(lines[1]).toContain('board games');
});

test('any input gets three different topics', async () => {
  const inputArbitrary = fc.record({
    draft: fc.string({ unit: 'grapheme' }),
    interests: fc.subarray(interestIds, { maxLength: 5 }),
    bio: fc.string({ unit: 'grapheme', maxLength: 500, size: 'max' }),
  });

  await fc.assert(
    fc.asyncProperty(inputArbitrary, async (input) => {
      expect(new Set(await suggestTopics(input)).size).toBe(3);
    }),
  );
});
