import { calculateAge, limits, Refusal, type Input } from '@penpal/contract';
import type { Context } from '../../context';
import { getDateInZone } from '../members/local-day';
import type { Account } from '../members/viewer';
import { deleteAccountRows, lockAccount } from './account-rows';
import { recordAgeRefusal } from './age-refusals';
import { listIdentityHashes } from './identities';
import { parseTimeZone } from './time-zone';

/** The age gate: stores an adult's birth date once, and deletes a minor's account. */
export async function setBirthDate(
  context: Context,
  account: Account,
  input: Input<'setBirthDate'>,
) {
  const now = context.clock.now();
  const { birthDate } = input;
  const timeZone = parseTimeZone(input.timeZone);
  const age = calculateAge(birthDate, getDateInZone(now, timeZone));
  if (age < 0) {
    throw new Refusal('invalid_input', {
      fieldErrors: { birthDate: 'That date is in the future.' },
    });
  }
  const isAdult = age >= limits.minimumAge;

  await context.db.transaction().execute(async (transaction) => {
    const storedAccount = await lockAccount(transaction, account.id);
    if (storedAccount.birthDate === birthDate) return;
    if (storedAccount.birthDate !== null) throw new Refusal('birth_date_locked');

    if (isAdult) {
      await transaction
        .updateTable('accounts')
        .set({ birthDate, timeZone })
        .where('id', '=', account.id)
        .execute();
    } else {
      const identityHashes = await listIdentityHashes(context, transaction, account.id);
      await recordAgeRefusal(transaction, identityHashes, now);
      await deleteAccountRows(transaction, account.id, now);
    }
  });

  if (!isAdult) throw new Refusal('underage');
  return {};
}
