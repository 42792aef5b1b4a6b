import { countCharacters, limits, Refusal, type Input } from '@penpal/contract';
import type { Context } from '../../context';
import { enforceRateLimit } from '../../rate-limit';
import { lockAccount } from '../accounts/account-rows';
import { upsertMember, type ProfileFields } from '../members/upsert-member';
import type { Account } from '../members/viewer';
import { inheritRestrictions } from '../safety/former-identities';
import { saveScreeningResult, screenText } from '../screening/screen-text';
import { readOwnMember } from './get-me';

const screenedFields = ['displayName', 'bio', 'firstLetterQuestion'] as const;

function screenProfile(context: Context, account: Account, profile: ProfileFields) {
  const memberId = account.viewer?.id ?? null;
  const requests = screenedFields
    .map((field) => ({
      memberId,
      contentId: memberId ?? account.id,
      field,
      text: profile[field] ?? '',
    }))
    .filter((request) => countCharacters(request.text) > 0);
  return Promise.all(requests.map((request) => screenText(context, request)));
}

export async function saveProfile(context: Context, account: Account, input: Input<'saveProfile'>) {
  const { acceptsTerms, ...profile } = input;
  if (!account.birthDate) throw new Refusal('birth_date_required');
  if (account.viewer?.restrictions.includes('suspended')) throw new Refusal('account_suspended');
  if (!account.viewer && !acceptsTerms) {
    const message = 'Agree to the community rules and privacy notice to join.';
    throw new Refusal('invalid_input', { fieldErrors: { acceptsTerms: message } });
  }
  await enforceRateLimit(context, 'edit_rate_limit', limits.edits, account.id);
  const screeningResults = await screenProfile(context, account, profile);

  const member = await context.db.transaction().execute(async (transaction) => {
    await lockAccount(transaction, account.id);
    const member = await upsertMember(transaction, account.id, profile, context.clock.now());
    if (member.isNew) {
      await inheritRestrictions(context, transaction, {
        accountId: account.id,
        memberId: member.id,
      });
    }
    for (const result of screeningResults) {
      await saveScreeningResult(transaction, {
        ...result,
        memberId: member.id,
        contentId: member.id,
      });
    }
    return member;
  });
  return readOwnMember(context, account, member.id);
}
