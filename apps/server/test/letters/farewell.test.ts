import { expect, test } from 'vitest';
import { createPenPals, createRequest, listConnectionIds, sendLetter } from '../support/letters';
import { getOutcome } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();

async function createEndedCorrespondence() {
  const { requester, recipient, connectionId } = await createPenPals(server);
  await requester.call('endCorrespondence', { id: connectionId, noteId: 'thank-you' });
  return { initiator: requester, other: recipient, connectionId };
}

test.each(['initiator', 'other'])(
  'the %s keeps the letters under past correspondences',
  async (role) => {
    const { [role]: member, connectionId } = await createEndedCorrespondence();

    const thread = await member.call('readThread', { id: connectionId });

    expect(await listConnectionIds(member, 'past')).toEqual([connectionId]);
    expect(thread.items).toHaveLength(1);
    expect(thread.connection.farewell).toEqual({
      noteId: 'thank-you',
      isMine: role === 'initiator',
    });
  },
);

test('only the other member must wait before writing again', async () => {
  const { initiator, other } = await createEndedCorrespondence();

  expect(await getOutcome(sendLetter(other, initiator))).toBe('request_wait');
  expect(await getOutcome(sendLetter(initiator, other))).toBe('ok');
});

test('a pending request cannot be ended with a farewell', async () => {
  const { requester, connectionId: id } = await createRequest(server);

  expect(await getOutcome(requester.call('endCorrespondence', { id }))).toBe('connection_changed');
});
