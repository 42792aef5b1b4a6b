import type { Context } from '../../context';
import type { Database } from '../../db/connection';
import { deleteAccountRows, lockAccount } from '../accounts/account-rows';
import { eraseDesk } from '../desk/erase-desk';
import { eraseIdeas } from '../ideas/erase-ideas';
import { eraseLetters } from '../letters/erase-letters';
import { eraseMember } from '../members/erase-member';
import { lockMembers } from '../members/lock-members';
import type { Account } from '../members/viewer';
import { erasePicks } from '../picks/erase-picks';
import { erasePremium } from '../premium/erase-premium';
import { eraseBlocks } from '../safety/erase-blocks';
import { storeFormerIdentities } from '../safety/former-identities';
import { eraseScreening } from '../screening/erase-screening';
import { eraseSquare } from '../square/erase-square';

async function eraseMemberData(transaction: Database, memberId: string, now: Date): Promise<void> {
  await eraseMember(transaction, memberId, now);
  await eraseLetters(transaction, memberId, now);
  await eraseBlocks(transaction, memberId);
  await eraseDesk(transaction, memberId);
  await eraseIdeas(transaction, memberId);
  await erasePicks(transaction, memberId);
  await erasePremium(transaction, memberId);
  await eraseScreening(transaction, memberId);
  await eraseSquare(transaction, memberId);
}

/** Works at any stage of sign-up and under any restriction. */
export async function deleteAccount(context: Context, account: Account): Promise<void> {
  const now = context.clock.now();
  await context.db.transaction().execute(async (transaction) => {
    await lockAccount(transaction, account.id);
    // Not `account.viewer`: a profile may have been created since the request was authenticated.
    const member = await transaction
      .selectFrom('members')
      .select('id')
      .where('authUid', '=', account.id)
      .executeTakeFirst();
    if (member) {
      await lockMembers(transaction, [member.id]);
      await storeFormerIdentities(context, transaction, {
        accountId: account.id,
        memberId: member.id,
      });
      await eraseMemberData(transaction, member.id, now);
    }
    await deleteAccountRows(transaction, account.id, now);
  });
}
