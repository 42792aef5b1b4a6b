import { afterEach, beforeEach, expect, test } from 'vitest';
import { createAccount } from '../../apps/server/test/support/members';
import { startTestServer } from '../../apps/server/test/support/test-server';
import { correspondences } from '../samples/correspondences';
import { sampleMembers } from '../samples/members';
import { listSampleAccounts } from '../samples/sample-accounts';
import { getSampleEmail } from '../samples/sample-member';
import { seedMarkerTable, seedSamples } from '../samples/seed-samples';

const letterBodies = correspondences.flatMap(({ letters }) => letters.map(({ body }) => body));
const postTexts = sampleMembers.map((sample) => sample.post);
const expectedCounts = {
  members: sampleMembers.length,
  posts: sampleMembers.length,
  letters: letterBodies.length,
};

let server;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.stop());

async function countSeededRows() {
  const { db, context } = server;
  const posts = await db.selectFrom('posts').select('id').where('text', 'in', postTexts).execute();
  const letters = await db
    .selectFrom('letters')
    .select('id')
    .where('body', 'in', letterBodies)
    .execute();
  const members = await listSampleAccounts(context);
  return { members: members.length, posts: posts.length, letters: letters.length };
}

/** A context whose moderation engine fails on `failingText`, which interrupts the seed there. */
function createFailingContext(failingText) {
  const { moderationEngine } = server.services;
  const check = (text, signal) =>
    text === failingText
      ? Promise.reject(new Error('outage'))
      : moderationEngine.check(text, signal);
  const services = { ...server.services, moderationEngine: { ...moderationEngine, check } };
  return { ...server.context, services };
}

test('two concurrent seeds store one copy', async () => {
  await Promise.all([seedSamples(server.context), seedSamples(server.context)]);

  expect(await countSeededRows()).toEqual(expectedCounts);
});

test('the next seed completes an interrupted one', async () => {
  const failingContext = createFailingContext(letterBodies[9]);
  await expect(seedSamples(failingContext)).rejects.toThrow('screening_unavailable');

  await seedSamples(server.context);

  expect(await countSeededRows()).toEqual(expectedCounts);
});

test('a seed interrupted just before its marker can be repeated', async () => {
  await seedSamples(server.context);
  await server.context.pool.query(`drop table ${seedMarkerTable}`);

  await seedSamples(server.context);

  expect(await countSeededRows()).toEqual(expectedCounts);
});

test('a later start does not restore a deleted sample member', async () => {
  await seedSamples(server.context);
  const wren = await createAccount(server, getSampleEmail('wren'));
  await wren.call('deleteAccount');

  await seedSamples(server.context);

  expect(await listSampleAccounts(server.context)).toHaveLength(sampleMembers.length - 1);
});
