import { endpoints, type RequestInput } from '@penpal/contract';
import type { Context } from '@penpal/server/context';
import { sendLetter } from '@penpal/server/features/letters/send-letter';
import { decideCase } from '@penpal/server/features/moderation/decide-case';
import { findOpenCase, type Target } from '@penpal/server/features/safety/cases';
import { createReport } from '@penpal/server/features/safety/create-report';
import { appealNotice, listNotices } from '@penpal/server/features/safety/notices';
import { createPost } from '@penpal/server/features/square/create-post';
import { addStaff, findStaff } from '@penpal/server/features/staff/manage-staff';
import { sampleCases, type SampleCase } from './sample-cases';
import { getSampleId } from './sample-id';
import { createSampleMember, getSampleEmail, getSampleViewer } from './sample-member';

export const sampleModeratorEmail = getSampleEmail('moderator');

async function createTarget(context: Context, { author, content }: SampleCase): Promise<Target> {
  const viewer = await createSampleMember(context, {
    timeZone: 'UTC',
    lifestyleTags: [],
    ...author,
  });
  if (!content) return { targetType: 'user', targetId: viewer.id };

  const id = getSampleId(`reported:${author.handle}`);
  if (!content.recipientHandle) {
    await createPost(context, viewer, { id, text: content.text, tags: [] });
    return { targetType: 'post', targetId: id };
  }
  const recipient = await getSampleViewer(context, content.recipientHandle);
  const letter: RequestInput<'sendLetter'> = { id, recipientId: recipient.id, body: content.text };
  await sendLetter(context, viewer, endpoints.sendLetter.input.parse(letter));
  return { targetType: 'letter', targetId: id };
}

async function hideAndAppeal(context: Context, target: Target, authorHandle: string, text: string) {
  const moderator = await findStaff(context.db, sampleModeratorEmail);
  const openCase = await findOpenCase(context.db, target);
  if (!moderator || !openCase) throw new Error('the sample moderator or case is missing');
  await decideCase(context, moderator, {
    ...openCase,
    decision: { action: 'hide', reason: 'spam' },
  });

  const author = await getSampleViewer(context, authorHandle);
  const notices = await listNotices(context, author, {});
  for (const { id } of notices.items) await appealNotice(context, author, { id, text });
}

async function hasCase(context: Context, { targetId }: Target): Promise<boolean> {
  const rows = await context.db
    .selectFrom('cases')
    .select('id')
    .where('targetId', '=', targetId)
    .execute();
  return rows.length > 0;
}

/** Adds a moderator and a short queue, through the product's own operations. Safe to repeat. */
export async function seedSampleReports(context: Context): Promise<void> {
  await addStaff(context.db, sampleModeratorEmail, context.clock.now());
  for (const sample of sampleCases) {
    const target = await createTarget(context, sample);
    if (await hasCase(context, target)) continue;

    for (const { handle, reason, note = '' } of sample.reports) {
      const reporter = await getSampleViewer(context, handle);
      await createReport(context, reporter, { ...target, reason, note, alsoBlock: false });
    }
    if (sample.appealText)
      await hideAndAppeal(context, target, sample.author.handle, sample.appealText);
  }
}
