import { endpoints, limits } from '@penpal/contract';
import type { Context } from '@penpal/server/context';
import { hasTable } from '@penpal/server/db/dev-marker';
import { acceptRequest } from '@penpal/server/features/letters/answer-request';
import { openLetter } from '@penpal/server/features/letters/open-letter';
import { sendLetter } from '@penpal/server/features/letters/send-letter';
import { recordStoreEvent } from '@penpal/server/features/premium/record-store-event';
import { createPost } from '@penpal/server/features/square/create-post';
import { sub, type Duration } from 'date-fns';
import { convertSandboxEvent, sandboxEventSchema } from '../stand-ins/sandbox-store';
import { correspondences } from './correspondences';
import type { Correspondence } from './correspondences/correspondence';
import { getSampleMember, sampleMembers } from './members';
import { seedSampleReports } from './reports';
import { getSampleId } from './sample-id';
import {
  createSampleMember,
  getSampleViewer,
  hasPremiumStyle,
  type SampleMember,
} from './sample-member';

/** Lists the ids of the seeded letters. Its existence marks a completed seed. */
export const seedMarkerTable = 'dev_seeded_letters';

function backdateContext(context: Context, age: Duration): Context {
  return { ...context, clock: { now: () => sub(context.clock.now(), age) } };
}

async function grantPremium(context: Context, memberId: string): Promise<void> {
  const purchase = sandboxEventSchema.parse({
    type: 'purchase',
    user_id: memberId,
    expiration_at_ms: Date.UTC(2099, 0, 1),
  });
  await recordStoreEvent(context, convertSandboxEvent(purchase, memberId, context.clock.now()));
}

async function seedMember(context: Context, sample: SampleMember, index: number): Promise<void> {
  const signUpContext = backdateContext(context, { days: 28 });
  const viewer = await createSampleMember(signUpContext, sample);
  if (hasPremiumStyle(sample)) await grantPremium(signUpContext, viewer.id);

  // About eight hours apart, which spreads the posts over three weeks.
  await createPost(backdateContext(context, { minutes: 25 + index * 487 }), viewer, {
    id: getSampleId(`post/${sample.handle}`),
    text: sample.post,
    tags: sample.interests.slice(0, limits.maxPostTags),
  });
}

async function seedCorrespondence(context: Context, correspondence: Correspondence): Promise<void> {
  const requester = await getSampleViewer(context, correspondence.requester);
  const recipient = await getSampleViewer(context, correspondence.recipient);

  for (const [index, { sender, daysAgo, body }] of correspondence.letters.entries()) {
    const [writer, reader] =
      sender === correspondence.requester ? [requester, recipient] : [recipient, requester];
    const letterContext = backdateContext(context, { days: daysAgo });
    const input = endpoints.sendLetter.input.parse({
      id: getSampleId(`letter/${correspondence.requester}/${correspondence.recipient}/${index}`),
      recipientId: reader.id,
      body,
      ...getSampleMember(sender).styles,
    });
    const { letter, connection } = await sendLetter(letterContext, writer, input);

    const isAnswered = index < correspondence.letters.length - 1;
    if (isAnswered) {
      await openLetter(letterContext, reader, { id: letter.id });
      await acceptRequest(letterContext, recipient, { id: connection.id });
    }
  }
}

/**
 * Seeds the database once. Concurrent calls queue on a lock. Every step is idempotent and the
 * marker is written last, so the next call completes a seed that was interrupted.
 */
export async function seedSamples(context: Context): Promise<void> {
  const client = await context.pool.connect();
  try {
    await client.query('select pg_advisory_lock(hashtext($1))', [seedMarkerTable]);
    if (await hasTable(client, seedMarkerTable)) return;

    await Promise.all(sampleMembers.map((sample, index) => seedMember(context, sample, index)));
    for (const correspondence of correspondences) await seedCorrespondence(context, correspondence);
    await seedSampleReports(backdateContext(context, { days: 2 }));
    await client.query(`create table ${seedMarkerTable} as select id from letters`);
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
