import type { Input } from '@penpal/contract';
import type { Context } from '../../context';
import type { Viewer } from '../members/viewer';
import { readLetter } from './letter-view';

export async function openLetter(context: Context, viewer: Viewer, input: Input<'openLetter'>) {
  const now = context.clock.now();
  const letter = await readLetter(context.db, viewer.id, input.id, now);
  if (letter.isUnread) {
    await context.db
      .updateTable('letters')
      .set({ readAt: now })
      .where('id', '=', letter.id)
      .execute();
  }
  return {};
}
