import { Refusal, type Input, type Pace } from '@penpal/contract';
import { addHours } from 'date-fns';
import type { Context } from '../../context';
import type { Viewer } from '../members/viewer';
import { changeConnection } from './change-connection';

const transitHoursByPace: Record<Pace, number> = {
  'at-once': 0,
  overnight: 12,
  'three-days': 3 * 24,
  week: 7 * 24,
};

export const maxTransitHours = Math.max(...Object.values(transitHoursByPace));

export function getArrivalTime(pace: Pace, sentAt: Date): Date {
  return addHours(sentAt, transitHoursByPace[pace]);
}

/** A delay needs both members; either one can remove it. Letters in transit keep their arrival time. */
export function choosePace(context: Context, viewer: Viewer, { id, pace }: Input<'choosePace'>) {
  return changeConnection(context, viewer, id, async (transaction, connection) => {
    if (!connection.actions.includes('change_pace')) {
      throw new Refusal(connection.writingRefusal ?? 'connection_changed');
    }
    const { paceProposal } = connection;
    const isAgreed = paceProposal?.pace === pace && !paceProposal.isMine;
    const appliesNow = isAgreed || pace === 'at-once' || pace === connection.pace;
    const changes = appliesNow
      ? { pace, proposedPace: null, paceProposerId: null }
      : { proposedPace: pace, paceProposerId: viewer.id };
    await transaction.updateTable('connections').set(changes).where('id', '=', id).execute();
  });
}
