import { connectMembers, createMember } from './fixtures';

/** Ben has written `body` to Ada, who has accepted and opened it. Paths are Ada's. */
export async function createAdaAndBen(server, body?) {
  const ada = await createMember(server, { displayName: 'Ada' });
  const ben = await createMember(server, { displayName: 'Ben' });
  const connectionId = await connectMembers(ben, ada, body ? { body } : {});
  const { items } = await ada.call('readThread', { id: connectionId });
  await ada.call('openLetter', { id: items[0].id });
  return {
    ada,
    ben,
    connectionId,
    threadPath: `/letters/${connectionId}`,
    replyPath: `/write/${ben.id}?connectionId=${connectionId}`,
  };
}
