import { createPost } from '../../../apps/server/test/support/posts';
import { connectMembers, createMember, sendLetter } from '../fixtures';

const firstLetter = `Dear Ada,

The ferry was cancelled again, so I spent the morning mending nets with my uncle. He tells the same three stories, and each year the fish in them grow.

What does the sea smell like where you live? And did the lemon tree survive the frost?`;

const rightToLeftLetter = `عزيزتي آدا،

أكتب إليك من شرفة تطل على السوق القديم. رائحة الخبز تملأ الشارع كل صباح. ما هو طعامك المفضل؟

P.S. My English is improving, slowly.`;

/** A lived-in account for Ada, with a 30-character name and a right-to-left letter among her mail. */
export async function createTourData(server) {
  const sharedFields = {
    interests: ['the-sea', 'baking'],
    languages: ['en'],
    lifestyleTags: ['early-riser'],
  };
  const createPerson = (displayName, country, bio, fields = {}) =>
    createMember(server, { ...sharedFields, displayName, country, bio, ...fields });

  const ada = await createPerson('Ada', 'PT', 'I bake at dawn and swim at dusk.');
  const sigrid = await createPerson('Sigrid', 'NO', 'Island postwoman.');
  const layla = await createPerson('ليلى', 'JO', 'أحب الكتب والقهوة.');
  const requester = await createPerson('Maximiliana Featherstonehaughs', 'VC', 'Retired pilot.');
  const blocked = await createPerson('Rex', 'US', '');
  const invited = await createPerson('Tomás', 'CL', 'I map glaciers.');
  const stranger = await createPerson(
    'Haruki',
    'JP',
    'I keep a small lighthouse museum and a large sourdough starter. Both need daily attention, and neither says thank you.',
    {
      firstLetterQuestion: 'What can you hear from your kitchen?',
      letterLength: 'long',
      replyRhythm: 'weekly',
    },
  );

  const connectionId = await connectMembers(sigrid, ada, {
    body: firstLetter,
    stationeryId: 'feint-ruled',
    envelopeId: 'par-avion',
  });
  await sigrid.call('choosePace', { id: connectionId, pace: 'three-days' });
  const rightToLeftConnectionId = await connectMembers(layla, ada, {
    body: rightToLeftLetter,
    stationeryId: 'onionskin',
  });
  await sendLetter(requester, ada, {
    body: 'Good day! I paint harbours, and you can see them at example.com/harbours.',
  });
  await sendLetter(ada, invited);
  await ada.call('saveNote', { id: connectionId, text: 'Her uncle is called Nils.' });
  await sendLetter(blocked, ada);
  await ada.call('blockMember', { memberId: blocked.id });
  await createPost(requester, {
    text: 'Forty years of flying, and I still look up at every aeroplane.',
  });
  await createPost(ada, {
    text: 'The lemon tree has one lemon. We are very proud.',
    tags: ['gardening'],
  });
  await createPost(stranger, {
    text: 'Polished the big lens today. It takes four hours and throws rainbows on the cat.',
    tags: ['the-sea', 'museums'],
  });

  return { ada, stranger, requester, layla, connectionId, rightToLeftConnectionId, penPal: sigrid };
}
