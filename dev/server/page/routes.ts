import { emailSchema, idSchema, isRefusal, Refusal, type RefusalCode } from '@penpal/contract';
import type { Context } from '@penpal/server/context';
import { createSignInAttempt } from '@penpal/server/features/accounts/sign-in-attempts';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import { listSampleAccounts } from '../../samples/sample-accounts';
import { answerWaitingLetter, listWaitingLetters } from '../../samples/waiting-letters';
import type { MailInbox } from '../mail-inbox';
import { registerAssets } from './register-assets';
import { renderActivity } from './render-activity';
import { renderPage } from './render-page';

const htmlType = 'text/html; charset=utf-8';

const messagesByRefusalCode: Partial<Record<RefusalCode, string>> = {
  not_found: 'That letter is no longer waiting for an answer.',
  quota_exceeded: "That sample member has used today's three free letters. Write to another one.",
};

function parseBody<Schema extends z.ZodType>(schema: Schema, body: unknown): z.output<Schema> {
  const result = schema.safeParse(body);
  if (!result.success) throw new Refusal('invalid_input');
  return result.data;
}

async function answerLetter(context: Context, letterId: string): Promise<{ message: string }> {
  try {
    const { sample, senderName } = await answerWaitingLetter(context, letterId);
    return { message: `${sample.name} has written back. It is in ${senderName}'s Mailbox.` };
  } catch (error) {
    if (!isRefusal(error)) throw error;
    return { message: messagesByRefusalCode[error.code] ?? `The server refused: ${error.code}.` };
  }
}

/** The actions take JSON only, which a page on another origin cannot send without CORS. */
export function registerDevPage(app: FastifyInstance, context: Context, inbox: MailInbox): void {
  async function loadActivityHtml(): Promise<string> {
    return renderActivity(inbox.listMail(), await listWaitingLetters(context), context.clock.now());
  }

  app.get('/dev', async (_request, reply) => {
    const samples = (await listSampleAccounts(context)).map((account) => account.sample);
    return reply.type(htmlType).send(renderPage(samples, await loadActivityHtml()));
  });
  app.get('/dev/', (_request, reply) => reply.redirect('/dev'));
  app.get('/dev/activity', async (_request, reply) =>
    reply.type(htmlType).send(await loadActivityHtml()),
  );

  app.post('/dev/sign-in-links', async (request) => {
    const { email } = parseBody(z.object({ email: emailSchema }), request.body);
    const { attemptId, link } = await createSignInAttempt(context, 'member', email);
    return { attemptId, link };
  });
  app.post('/dev/answers', (request) => {
    const { letterId } = parseBody(z.object({ letterId: idSchema }), request.body);
    return answerLetter(context, letterId);
  });
  registerAssets(app);
}
