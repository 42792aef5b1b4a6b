import { interestIds, limits } from '@penpal/contract';
import { describe, expect, test } from 'vitest';
import { listConnectionIds } from '../../apps/server/test/support/letters';
import { createAccount, createMember } from '../../apps/server/test/support/members';
import { listAllItems } from '../../apps/server/test/support/paging';
import { setUpServer } from '../../apps/server/test/support/set-up-server';
import { sampleMembers } from '../samples/members';
import { keepSamplesActive } from '../samples/sample-activity';
import { getSampleEmail } from '../samples/sample-member';
import { seedSamples } from '../samples/seed-samples';

const server = await setUpServer();
await seedSamples(server.context);

describe('the sample data', () => {
  test('has enough members for a full set of picks in each interest', () => {
    const countMembers = (id) =>
      sampleMembers.filter((sample) => sample.interests.includes(id)).length;

    expect(interestIds.filter((id) => countMembers(id) < limits.picksPerDay)).toEqual([]);
  });
});

describe('a seeded database', () => {
  test('marks the author of each post in the Square as a sample', async () => {
    const posts = await listAllItems(await createMember(server), 'listPosts');

    expect(posts.length).toBeGreaterThanOrEqual(sampleMembers.length);
    for (const post of posts) expect(post.author.displayName).toMatch(/ \(sample\)$/);
  });

  test.each(['requests', 'pen-pals', 'sent'])(
    'leaves the %s segment of a new member empty',
    async (segment) => {
      expect(await listConnectionIds(await createMember(server), segment)).toEqual([]);
    },
  );

  test('leaves only the last letter of a correspondence unread', async () => {
    const oskar = await createAccount(server, getSampleEmail('oskar'));
    const [id] = await listConnectionIds(oskar, 'pen-pals');

    const { items } = await oskar.call('readThread', { id });

    expect(items.map((letter) => letter.isUnread)).toEqual([true, false, false, false, false]);
  });

  test('leaves a correspondence of one letter as a pending request', async () => {
    const ines = await createAccount(server, getSampleEmail('ines'));

    const { items } = await ines.call('listMailbox', { segment: 'requests' });

    expect(items.map((request) => request.member.displayName)).toEqual(['Mateo (sample)']);
  });

  test('still offers samples as picks after the inactivity limit', async () => {
    server.clock.advance({ days: limits.pickInactivityDays + 10 });
    const stopActivityTimer = await keepSamplesActive(server.context);
    stopActivityTimer();
    const member = await createMember(server, { interests: ['pottery'] });

    const { items } = await member.call('listPicks');

    expect(items).toHaveLength(limits.picksPerDay);
  });
});
