import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { connectMembers, sendLetter } from '../support/letters';
import { createMember, grantPremium } from '../support/members';
import { createPost } from '../support/posts';
import type { TestServer } from '../support/test-server';

export const photoBytes = await sharp({
  create: { width: 9, height: 9, channels: 3, background: 'red' },
})
  .png()
  .toBuffer();

export function buildDraft(recipientId, body) {
  const styles = { stationeryId: 'cotton', envelopeId: 'kraft' };
  return {
    ...styles,
    id: randomUUID(),
    recipientId,
    body,
    tickedQuestions: [],
    revision: randomUUID(),
    baseRevision: null,
  };
}

async function createViewer(server: TestServer, interests) {
  const viewer = await createMember(server, { interests });
  await grantPremium(server, viewer);
  await viewer.call('grantAiConsent');
  // Stores today's picks while the owner is still a candidate.
  await viewer.call('listPicks');
  return viewer;
}

/** An owner whose every text holds its own marker, with a pen pal and a stranger to look for them. */
export async function createScenario(server: TestServer) {
  const markerNames = ['name', 'bio', 'post', 'letter', 'transit', 'draft', 'note', 'email'];
  const markers = Object.fromEntries(
    markerNames.map((name) => [name, `${name}${randomUUID().slice(0, 8)}`]),
  );
  const padLetter = (marker) =>
    `${marker} lighthouse, and enough other words to make a whole letter.`;
  const interests = ['genealogy'];

  // Takes the members of earlier scenarios out of picks.
  await server.db
    .updateTable('members')
    .set({ interests: ['film'] })
    .execute();
  const owner = await createMember(server, {
    interests,
    displayName: markers.name,
    bio: markers.bio,
    email: `${markers.email}@example.com`,
  });
  await owner.call('updateLetterbox', { isPhotoForPenPalsOnly: true });
  markers.photo = (await owner.call('uploadPhoto', { bytes: photoBytes })).photoUrl;
  const penPal = await createViewer(server, interests);
  const stranger = await createViewer(server, interests);

  const post = await createPost(owner, { text: markers.post, tags: interests });
  const letterId = randomUUID();
  const connectionId = await connectMembers(owner, penPal, {
    id: letterId,
    body: padLetter(markers.letter),
  });
  await owner.call('choosePace', { id: connectionId, pace: 'week' });
  await penPal.call('choosePace', { id: connectionId, pace: 'week' });
  const { letter: transitLetter } = await sendLetter(owner, penPal, {
    body: padLetter(markers.transit),
  });
  await owner.call('saveDraft', buildDraft(penPal.id, markers.draft));
  await owner.call('saveNote', { id: connectionId, text: markers.note });

  return {
    markers,
    owner,
    penPal,
    stranger,
    connectionId,
    postId: post.id,
    letterIds: [letterId, transitLetter.id],
  };
}
