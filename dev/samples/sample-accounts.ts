import type { Context } from '@penpal/server/context';
import { sampleMembers } from './members';
import { getSampleEmail, type SampleMember } from './sample-member';

export interface SampleAccount {
  sample: SampleMember;
  accountId: string;
  memberId: string;
}

/** The sample members who still exist: a developer can sign in as one and delete the account. */
export async function listSampleAccounts({ db }: Context): Promise<SampleAccount[]> {
  const emails = sampleMembers.map((sample) => getSampleEmail(sample.handle));
  const rows = await db
    .selectFrom('accounts')
    .innerJoin('members', 'members.authUid', 'accounts.id')
    .select(['accounts.email', 'accounts.id as accountId', 'members.id as memberId'])
    .where('accounts.email', 'in', emails)
    .execute();
  return sampleMembers.flatMap((sample) => {
    const row = rows.find(({ email }) => email === getSampleEmail(sample.handle));
    return row ? [{ sample, accountId: row.accountId, memberId: row.memberId }] : [];
  });
}
