import { subDays } from 'date-fns';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { sendLetter } from '../support/letters';
import { createMember, createMembers, profileFactory, restrictMember } from '../support/members';
import { startTestServer, type TestServer } from '../support/test-server';

let server: TestServer;

// Every member is a candidate for every other, so each test needs an empty database.
beforeEach(async () => {
  server = await startTestServer();
  return server.stop;
});

async function listPickIds(viewer) {
  return (await viewer.call('listPicks')).items.map((pick) => pick.id);
}

function insertMembers(interestLists) {
  const now = server.clock.now();
  const times = { termsAcceptedAt: now, lastActiveAt: now, createdAt: now };
  const rows = interestLists.map((interests) => ({
    ...times,
    displayName: 'Candidate',
    country: 'PT',
    bio: '',
    lifestyleTags: [],
    interests,
  }));
  return server.db.insertInto('members').values(rows).returning(['id', 'interests']).execute();
}

function insertRow(table, row) {
  return server.db.insertInto(table).values(row).execute();
}

function insertBlock(blocker, blocked) {
  return insertRow('blocks', {
    blockerId: blocker.id,
    blockedId: blocked.id,
    createdAt: new Date(),
  });
}

function insertConnection(requester, recipient, state) {
  const times = { createdAt: new Date(), lastLetterAt: new Date() };
  return insertRow('connections', {
    ...times,
    requesterId: requester.id,
    recipientId: recipient.id,
    state,
  });
}

function updateMember(member, fields) {
  return server.db.updateTable('members').set(fields).where('id', '=', member.id).execute();
}

const excludingStates = {
  blocked: (member, viewer) => insertBlock(viewer, member),
  blocking: (member, viewer) => insertBlock(member, viewer),
  requested: (member, viewer) => insertConnection(viewer, member, 'pending'),
  penPal: (member, viewer) => insertConnection(member, viewer, 'accepted'),
  wait: (member, viewer) =>
    insertRow('requestWaits', {
      requesterId: viewer.id,
      recipientId: member.id,
      endsAt: new Date('2099-01-01'),
    }),
  suspended: (member) => restrictMember(server, member, 'suspended'),
  hidden: (member) => restrictMember(server, member, 'hidden'),
  deleted: (member) => updateMember(member, { deletedAt: new Date() }),
  inactive: (member) => updateMember(member, { lastActiveAt: subDays(server.clock.now(), 31) }),
  paused: (member) => updateMember(member, { isRequestsPaused: true }),
};

const eligibleStates = {
  ordinary: () => {},
  nearlyInactive: (member) =>
    updateMember(member, { lastActiveAt: subDays(server.clock.now(), 29) }),
  underageReview: (member) => restrictMember(server, member, 'underage_review'),
  closedConnection: (member, viewer) => insertConnection(viewer, member, 'closed'),
};

test('picks have the ranks that a full scan gives', async () => {
  const states = { ...excludingStates, ...eligibleStates };
  const interestsArbitrary = fc.shuffledSubarray(
    ['film', 'pets', 'dance', 'poetry', 'baking', 'travel', 'diy'],
    { minLength: 1, maxLength: 5 },
  );
  const stateArbitrary = fc.oneof(
    fc.constantFrom(...Object.keys(eligibleStates)),
    fc.constantFrom(...Object.keys(excludingStates)),
  );
  const candidatesArbitrary = fc.array(
    fc.record({ interests: interestsArbitrary, state: stateArbitrary }),
    { minLength: 1, maxLength: 30, size: 'max' },
  );

  const property = fc.asyncProperty(
    interestsArbitrary,
    candidatesArbitrary,
    async (interests, candidates) => {
      await server.db.updateTable('members').set({ interests: [] }).execute();
      const viewer = await createMember(server, { interests });
      const members = await insertMembers(candidates.map((candidate) => candidate.interests));
      const sharedCountsById = new Map();
      for (const [index, member] of members.entries()) {
        const { state } = candidates[index];
        await states[state](member, viewer);
        const sharedCount = member.interests.filter((id) => interests.includes(id)).length;
        if (state in eligibleStates && sharedCount > 0)
          sharedCountsById.set(member.id, sharedCount);
      }
      const expectedCounts = [...sharedCountsById.values()].sort().reverse().slice(0, 5);

      const pickIds = [...new Set(await listPickIds(viewer))];

      expect(pickIds.map((id) => sharedCountsById.get(id))).toEqual(expectedCounts);
    },
  );
  await fc.assert(property, { numRuns: 80 });
});

test.each([
  ['sampled', ['film']],
  ['read by tier', ['film', 'pets', 'dance']],
])('tied members are picked about equally often when %s', async (_name, interests) => {
  const viewer = await createMember(server, { interests });
  const members = await insertMembers(Array(20).fill(interests));
  const pickCountsById = new Map(members.map((member) => [member.id, 0]));

  for (let draw = 0; draw < 400; draw++) {
    await server.db.deleteFrom('dailyPicks').execute();
    for (const id of await listPickIds(viewer)) pickCountsById.set(id, pickCountsById.get(id) + 1);
  }

  // Each count has mean 100 and standard deviation 8.7; the bounds are 5.7 deviations away.
  expect(Math.min(...pickCountsById.values())).toBeGreaterThan(50);
  expect(Math.max(...pickCountsById.values())).toBeLessThan(150);
});

test('picks stay the same until local midnight', async () => {
  server.clock.set('2027-06-01T14:30:00Z');
  const viewer = await createMember(server, { timeZone: 'Asia/Tokyo' });
  const first = await createMember(server);
  await listPickIds(viewer);
  await createMember(server);

  expect(await listPickIds(viewer)).toEqual([first.id]);
  server.clock.advance({ minutes: 30 });
  expect(await listPickIds(viewer)).toHaveLength(2);
});

test('a pick who is no longer eligible is dropped and not replaced', async () => {
  const [viewer] = await createMembers(server, 8);
  const [firstId, ...otherIds] = await listPickIds(viewer);

  await sendLetter(viewer, { id: firstId });

  expect(await listPickIds(viewer)).toEqual(otherIds);
});

test('adding an interest fills an empty list at once', async () => {
  const viewer = await createMember(server, { interests: ['pottery'] });
  const hiker = await createMember(server, { interests: ['hiking'] });
  expect(await listPickIds(viewer)).toEqual([]);

  await viewer.call('saveProfile', profileFactory.build({ interests: ['pottery', 'hiking'] }));

  expect(await listPickIds(viewer)).toEqual([hiker.id]);
});
