import { Refusal, type Input } from '@penpal/contract';
import type { Context } from '../../context';
import { changeTimeZone } from '../members/local-day';
import type { Viewer } from '../members/viewer';
import { lockAccount } from './account-rows';

/** Returns the canonical spelling of an IANA time zone name. */
export function parseTimeZone(name: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    const fieldErrors = { timeZone: 'This is not a time zone name, like Europe/Lisbon.' };
    throw new Refusal('invalid_input', { fieldErrors });
  }
}

export async function setTimeZone(context: Context, viewer: Viewer, input: Input<'setTimeZone'>) {
  const timeZone = parseTimeZone(input.timeZone);
  await context.db.transaction().execute(async (transaction) => {
    const account = await lockAccount(transaction, viewer.accountId);
    if (account.timeZone === timeZone) return;
    await transaction
      .updateTable('accounts')
      .set(changeTimeZone(account, timeZone, context.clock.now()))
      .where('id', '=', account.id)
      .execute();
  });
  return {};
}
