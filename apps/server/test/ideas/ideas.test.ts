import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { connectMembers } from '../support/letters';
import { createMember, grantPremium, restrictMember } from '../support/members';
import { defaultSuggestions, respondWithJson } from '../support/openai-double';
import { countOutcomes, getOutcome, getRefusalDetails } from '../support/refusals';
import { setUpAiProvider } from './set-up-ai-provider';

const { server, provider, createWriter } = await setUpAiProvider();

function repeatCall(count, call) {
  return countOutcomes(Array.from({ length: count }, () => call()));
}

describe('access', () => {
  test('a free member is refused, even with consent', async () => {
    const member = await createMember(server);
    await member.call('grantAiConsent');

    const call = member.call('suggestTopics', { recipientId: randomUUID(), draft: '' });

    expect(await getOutcome(call)).toBe('premium_required');
    expect(provider.requests).toEqual([]);
  });

  test('a premium member without consent is refused', async () => {
    const member = await createMember(server);
    await grantPremium(server, member);

    const call = member.call('suggestTopics', { recipientId: randomUUID(), draft: '' });

    expect(await getOutcome(call)).toBe('consent_required');
    expect(provider.requests).toEqual([]);
  });

  test('withdrawing consent clears aiConsentAt and stops the next call', async () => {
    const { writer, requestTopics } = await createWriter();

    await writer.call('withdrawAiConsent');

    expect((await writer.call('getMe')).member.aiConsentAt).toBeNull();
    expect(await getOutcome(requestTopics())).toBe('consent_required');
  });

  test('a recipient who has blocked the writer is not found', async () => {
    const { writer, recipient, requestTopics } = await createWriter();
    await connectMembers(writer, recipient);
    await recipient.call('blockMember', { memberId: writer.id });

    expect(await getOutcome(requestTopics())).toBe('not_found');
    expect(provider.requests).toEqual([]);
  });

  test.each(['hidden', 'suspended'])('a %s stranger is not found', async (kind) => {
    const { recipient, requestTopics } = await createWriter();
    await restrictMember(server, recipient, kind);

    expect(await getOutcome(requestTopics())).toBe('not_found');
  });

  test('a reply to a pen pal gets topics', async () => {
    const { writer, recipient, requestTopics } = await createWriter();
    await connectMembers(recipient, writer);

    expect(await requestTopics()).toEqual({ topics: defaultSuggestions });
  });

  test("a reply to a hidden pen pal gets topics without the pen pal's profile", async () => {
    const { writer, recipient, requestTopics } = await createWriter();
    await connectMembers(recipient, writer);
    await restrictMember(server, recipient, 'hidden');

    await requestTopics('Dear Ben');

    const [, userMessage] = provider.requests.at(-1).body.messages;
    expect(JSON.parse(userMessage.content)).toEqual({ draft: 'Dear Ben', interests: [], bio: '' });
  });

  test('a draft over the letter limit is refused', async () => {
    const { requestTopics } = await createWriter();

    expect(await getOutcome(requestTopics('a'.repeat(5001)))).toBe('invalid_input');
  });

  test('a server without a topic engine refuses Ideas', async () => {
    const { requestTopics } = await createWriter();
    server.services.topicEngine = undefined;

    expect(await getOutcome(requestTopics())).toBe('feature_off');
  });
});

describe('daily limit', () => {
  test('forty concurrent calls make thirty engine calls', async () => {
    const { requestTopics } = await createWriter();

    expect(await repeatCall(40, requestTopics)).toEqual({ ok: 30, ideas_limit: 10 });
    expect(provider.requests).toHaveLength(30);
  });

  test('calls for opening lines count', async () => {
    const { requestTopics, requestOpeningLines } = await createWriter();

    await repeatCall(30, requestOpeningLines);

    expect(await getOutcome(requestTopics())).toBe('ideas_limit');
  });

  test('failed engine calls count', async () => {
    const { requestTopics } = await createWriter();
    provider.responder = respondWithJson({}, 500);

    expect(await repeatCall(31, requestTopics)).toEqual({ ideas_unavailable: 30, ideas_limit: 1 });
  });

  test('calls that never reach the engine do not count', async () => {
    const { writer, requestTopics } = await createWriter();

    await repeatCall(30, () =>
      writer.call('suggestTopics', { recipientId: randomUUID(), draft: '' }),
    );

    expect(await getOutcome(requestTopics())).toBe('ok');
  });

  test("the limit resets at the member's local midnight", async () => {
    server.clock.set('2030-03-01T12:00:00Z');
    const { requestTopics } = await createWriter({ writerFields: { timeZone: 'Asia/Tokyo' } });
    await repeatCall(30, requestTopics);

    const { retryAt } = await getRefusalDetails(requestTopics());
    server.clock.set(retryAt);

    expect(retryAt).toBe('2030-03-01T15:00:00.000Z');
    expect(await getOutcome(requestTopics())).toBe('ok');
  });
});
