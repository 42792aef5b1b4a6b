import { afterAll, beforeEach } from 'vitest';
import { createOpenAiTopicEngine } from '../../src/adapters/openai-topic-engine';
import { createMember, grantPremium } from '../support/members';
import { respondNormally, startOpenAiDouble } from '../support/openai-double';
import { setUpServer } from '../support/set-up-server';

/** A server whose topic engine is the real adapter, pointed at a local double. */
export async function setUpAiProvider() {
  const server = await setUpServer();
  const provider = await startOpenAiDouble();
  beforeEach(() => {
    provider.requests = [];
    provider.responder = respondNormally;
    server.services.topicEngine = createOpenAiTopicEngine(provider.settings);
  });
  afterAll(() => provider.stop());

  /** A premium member who has given consent, and a member to write to. */
  async function createWriter({ writerFields = {}, recipientFields = {} } = {}) {
    const writer = await createMember(server, writerFields);
    const recipient = await createMember(server, recipientFields);
    await grantPremium(server, writer);
    await writer.call('grantAiConsent');
    const recipientId = recipient.id;
    return {
      writer,
      recipient,
      requestTopics: (draft = '') => writer.call('suggestTopics', { recipientId, draft }),
      requestOpeningLines: () => writer.call('suggestOpeningLines', { recipientId, draft: '' }),
    };
  }

  return { server, provider, createWriter };
}
