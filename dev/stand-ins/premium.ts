import { Refusal } from '@penpal/contract';
import type { Context } from '@penpal/server/context';
import { recordStoreEvent } from '@penpal/server/features/premium/record-store-event';
import type { Services } from '@penpal/server/services/index';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import { convertSandboxEvent, sandboxEventSchema, sandboxStoreVerifier } from './sandbox-store';
import { templateTopicEngine } from './template-topic-engine';

export const premiumStandIns: Pick<Services, 'topicEngine' | 'storeVerifier'> = {
  topicEngine: templateTopicEngine,
  storeVerifier: sandboxStoreVerifier,
};

/** A sandbox subscription has its purchaser's member id, and keeps it when it is restored. */
async function findOriginalTransactionId(context: Context, memberId: string): Promise<string> {
  const { originalTransactionId } = await context.db
    .selectFrom('members')
    .leftJoin('storeSubscriptions', 'storeSubscriptions.memberId', 'members.id')
    .select('originalTransactionId')
    .where('members.id', '=', memberId)
    .where('members.deletedAt', 'is', null)
    .orderBy('storeSubscriptions.id', 'desc')
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  return originalTransactionId ?? memberId;
}

/** Takes unsigned store events and records them as the App Store's notifications are recorded. */
export function registerStoreEventsRoute(app: FastifyInstance, context: Context): void {
  app.post('/dev/store-events', async (request) => {
    const { data: event, error } = sandboxEventSchema.safeParse(request.body);
    if (error) {
      throw new Refusal('invalid_input', { fieldErrors: { request: z.prettifyError(error) } });
    }
    const originalTransactionId = await findOriginalTransactionId(context, event.user_id);
    const storeEvent = convertSandboxEvent(event, originalTransactionId, context.clock.now());
    return { premiumUntil: await recordStoreEvent(context, storeEvent) };
  });
}
