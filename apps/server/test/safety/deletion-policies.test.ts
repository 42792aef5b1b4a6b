import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { connectMembers, sendLetter } from '../support/letters';
import { createMember, createMembers, grantPremium } from '../support/members';
import { createModerator, reportTarget } from '../support/moderation';
import { uploadPortrait } from '../support/portraits';
import { createPost } from '../support/posts';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();

/** What deleting an account does to each table. A new table must be added to one of these lists. */
const tablesByDeletionPolicy = {
  /** No row refers to the member afterwards. */
  erased: [
    'accounts',
    'ai_consents',
    'apple_identities',
    'daily_picks',
    'drafts',
    'entitlements',
    'idea_quotas',
    'letter_quotas',
    'moderation_results',
    'notes',
    'photos',
    'post_quotas',
    'post_tags',
    'posts',
    'push_devices',
    'refresh_tokens',
    'request_waits',
    'sessions',
    'sign_in_attempts',
    'store_subscriptions',
  ],
  /** Rows stay for the other member, or for moderation. docs/moderation.md says for how long. */
  kept: [
    'audit_log',
    'blocks',
    'cases',
    'connections',
    'evidence',
    'former_identities',
    'letters',
    'members',
    'reports',
    'restrictions',
  ],
  /** Rows hold no member id, address or name. */
  unrelated: [
    'age_refusals',
    'kysely_migration',
    'kysely_migration_lock',
    'pushed_letters',
    'rate_limits',
    'staff',
    'staff_sessions',
    'store_transactions',
    'used_apple_nonces',
  ],
};

async function listTableNames() {
  const { rows } = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(
    server.db,
  );
  return rows.map((row) => row.tablename).sort();
}

async function listTablesContaining(values) {
  const patterns = values.map((value) => `%${value}%`);
  const tableNames = [];
  for (const name of await listTableNames()) {
    const { rows } =
      await sql`select 1 from ${sql.table(name)} as entry where entry::text like any(${patterns})`.execute(
        server.db,
      );
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

async function addAccountData(member) {
  await server.call('requestSignIn', { email: member.email });
  await member.call('registerPushDevice', { platform: 'ios', token: randomUUID() });
  await server.db
    .insertInto('appleIdentities')
    .values({ subject: randomUUID(), accountId: member.accountId, encryptedRefreshToken: '' })
    .execute();
  await server.db
    .insertInto('storeSubscriptions')
    .values({ environment: 'Sandbox', originalTransactionId: randomUUID(), memberId: member.id })
    .execute();
  await grantPremium(server, member);
}

/** Uses every feature once. `references` are the values by which a row can refer to the member. */
async function createActiveMember() {
  const member = await createMember(server, { displayName: randomUUID().slice(0, 23) });
  const [penPal, decliner] = await createMembers(server, 2);
  await addAccountData(member);
  await uploadPortrait(member);
  await member.call('listPicks');
  const post = await createPost(member, { tags: ['hiking'] });

  const connectionId = await connectMembers(member, penPal);
  await member.call('saveNote', { id: connectionId, text: 'Has a cat.' });
  await member.call('saveDraft', {
    id: randomUUID(),
    recipientId: penPal.id,
    body: 'Dear',
    stationeryId: 'cotton',
    envelopeId: 'plain-wove',
    tickedQuestions: [],
    revision: randomUUID(),
    baseRevision: null,
  });
  await member.call('grantAiConsent');
  await member.call('suggestTopics', { recipientId: penPal.id, draft: '' });

  const { connection } = await sendLetter(member, decliner);
  await decliner.call('declineRequest', { id: connection.id });
  await reportTarget(server, member, 'user', decliner.id, { alsoBlock: true });
  const moderator = await createModerator(server);
  await moderator.decideCase(await reportTarget(server, decliner, 'user', member.id), 'suspend');

  const session = await server.db
    .selectFrom('sessions')
    .select('id')
    .where('accountId', '=', member.accountId)
    .executeTakeFirstOrThrow();
  const { id, accountId, email, displayName } = member;
  return { member, references: [id, accountId, email, displayName, session.id, post.id] };
}

test('every table has a declared deletion policy', async () => {
  expect(await listTableNames()).toEqual(Object.values(tablesByDeletionPolicy).flat().sort());
});

test('deletion leaves references to the member only in the tables declared as kept', async () => {
  const { member, references } = await createActiveMember();
  expect(await listTablesContaining(references)).toEqual(
    expect.arrayContaining(tablesByDeletionPolicy.erased),
  );

  await member.call('deleteAccount');
  expect(await listTablesContaining(references)).toEqual(tablesByDeletionPolicy.kept);
});

test('after deletion the address is gone, and the name stays only in evidence', async () => {
  const { member } = await createActiveMember();
  await member.call('deleteAccount');

  expect(await listTablesContaining([member.email, member.accountId])).toEqual([]);
  expect(await listTablesContaining([member.displayName])).toEqual(['evidence']);
});
