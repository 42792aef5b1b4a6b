import { Refusal, type Me, type OwnMember } from '@penpal/contract';
import type { Context } from '../../context';
import { prepareQuery, type QueryParameters } from '../../db/prepare-query';
import { readQuota } from '../letters/quota';
import { selectProfile } from '../members/member-summary';
import { isPremium, type Account } from '../members/viewer';
import { selectRestrictionKinds } from '../members/visibility';

const queryOwnMember = prepareQuery((db, { memberId }: QueryParameters<{ memberId: string }>) =>
  db
    .selectFrom('members')
    .leftJoin('entitlements', 'entitlements.memberId', 'members.id')
    .leftJoin('aiConsents', 'aiConsents.memberId', 'members.id')
    .select([
      selectProfile(memberId).as('profile'),
      selectRestrictionKinds(memberId).as('restrictions'),
      'entitlements.premiumUntil',
      'aiConsents.consentedAt',
    ])
    .where('members.id', '=', memberId),
);

export async function readOwnMember(
  context: Context,
  account: Account,
  memberId: string,
): Promise<OwnMember> {
  const now = context.clock.now();
  const [row] = await queryOwnMember(context.db, { memberId });
  if (!row) throw new Refusal('session_ended');
  const { premiumUntil } = row;
  return {
    ...row.profile,
    isPremium: isPremium(row, now),
    premiumUntil: premiumUntil?.toISOString() ?? null,
    aiConsentAt: row.consentedAt?.toISOString() ?? null,
    restrictions: [...new Set(row.restrictions)],
    quota: await readQuota(context.db, { ...account, id: memberId, premiumUntil }, now),
  };
}

export async function getMe(context: Context, account: Account): Promise<Me> {
  return {
    accountId: account.id,
    email: account.email,
    birthDate: account.birthDate,
    timeZone: account.timeZone,
    member: account.viewer && (await readOwnMember(context, account, account.viewer.id)),
  };
}
