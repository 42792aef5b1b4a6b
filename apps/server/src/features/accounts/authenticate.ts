import { Refusal } from '@penpal/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { prepareQuery, type QueryParameters } from '../../db/prepare-query';
import type { Account, Viewer } from '../members/viewer';
import { selectRestrictionKinds } from '../members/visibility';
import { verifyAccessToken } from './access-tokens';

const querySession = prepareQuery(
  (db, { sessionId, now }: QueryParameters<{ sessionId: string; now: Date }>) =>
    db
      .selectFrom('sessions')
      .innerJoin('accounts', 'accounts.id', 'sessions.accountId')
      .leftJoin('members', 'members.authUid', 'accounts.id')
      .leftJoin('entitlements', 'entitlements.memberId', 'members.id')
      .select([
        'accounts.email',
        'accounts.birthDate',
        'accounts.timeZone',
        'accounts.pinnedDate',
        'accounts.pinnedUntil',
        'members.id as memberId',
        'members.interests',
        'members.languages',
        'entitlements.premiumUntil',
        selectRestrictionKinds(sql.ref('members.id')).as('restrictions'),
      ])
      .where('sessions.id', '=', sessionId)
      .where('sessions.expiresAt', '>', now),
);

/** Reads the session on every request, so that sign-out, deletion and restrictions act at once. */
export async function authenticateAccount(context: Context, accessToken: string): Promise<Account> {
  const { accountId, sessionId } = verifyAccessToken(context, accessToken);
  const [row] = await querySession(context.db, { sessionId, now: context.clock.now() });
  if (!row) throw new Refusal('session_ended');

  const { email, birthDate, timeZone, pinnedDate, pinnedUntil, memberId } = row;
  const commonFields = { sessionId, timeZone, pinnedDate, pinnedUntil };
  // The spreads come last: in Node 20, each field added after a leading spread is slow.
  const account: Account = { id: accountId, email, birthDate, viewer: null, ...commonFields };
  if (memberId && birthDate) {
    account.viewer = {
      id: memberId,
      accountId,
      birthDate,
      interests: row.interests ?? [],
      languages: row.languages ?? [],
      restrictions: row.restrictions,
      premiumUntil: row.premiumUntil,
      ...commonFields,
    };
  }
  return account;
}

export async function authenticateMember(context: Context, accessToken: string): Promise<Viewer> {
  const account = await authenticateAccount(context, accessToken);
  if (!account.birthDate) throw new Refusal('birth_date_required');
  if (!account.viewer) throw new Refusal('profile_required');
  return account.viewer;
}
