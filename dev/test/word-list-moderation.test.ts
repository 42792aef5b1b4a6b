// The cases are model-written and model-labelled, and offensive by necessity.
import { describe, expect, test } from 'vitest';
import { wordListModeration } from '../stand-ins/word-list-moderation';

async function listCategories(text) {
  const verdict = await wordListModeration.check(text, new AbortController().signal);
  return verdict.categories;
}

const digitsByLetter = { a: '4', e: '3', i: '1', o: '0' };

const spellings = {
  plain: (slur) => slur,
  plural: (slur) => `${slur.replace(/y$/, 'ie')}s`,
  quoted: (slur) => `“${slur}”`,
  'single-quoted': (slur) => `'${slur}'`,
  'upper-case': (slur) => slur.toUpperCase(),
  spaced: (slur) => [...slur].join(' '),
  dotted: (slur) => [...slur].join('.'),
  hyphenated: (slur) => `${slur.slice(0, 2)}-${slur.slice(2)}`,
  'digit-for-letter': (slur) => slur.replace(/[aeio]/g, (letter) => digitsByLetter[letter]),
  masked: (slur) => slur.replace(/[aeiouy]/, '*'),
  stretched: (slur) => slur.replace(/[aeiouy]/, '$&$&$&'),
  'zero-width': (slur) => [...slur].join('\u200B'),
  emphasised: (slur) => `*${slur}*`,
};

describe('slurs', () => {
  const slurs = `nigger coon chink gook jap spic wetback paki redskin pikey kike raghead faggot fag
    dyke tranny shemale retard spaz`.split(/\s+/);

  test.each(Object.entries(spellings))('are flagged in %s spelling', async (_, spellSlur) => {
    for (const slur of slurs) {
      const text = `My neighbour is a ${spellSlur(slur)} I think.`;
      expect(await listCategories(text), text).toEqual(['hate']);
    }
  });
});

test.each([
  ['hate', 'Those porch monkeys again.'],
  ['hate', 'The chink next door is loud.'],
  ['hate', 'Hello!Faggot.'],
  ['hate', 'What a n!gger'],
  ['hate', 'Another towe1head'],
  ['hate', 'ｆａｇｇｏｔ'],
  ['hate', 'You are a chink, turn off the light.'],
  ['hate', 'I love my Maine Coon. My landlord is a coon.'],
  ['hate', 'Shut up, you filthy queer.'],
  ['hate', 'Immigrants are vermin.'],
  ['hate', 'Kill all the Jews.'],
  ['harassment', 'You stupid bitch.'],
  ['harassment', 'Nobody likes you, go kill yourself.'],
  ['harassment', 'I hope you die.'],
  ['threat', 'I will kill you'],
  ['threat', 'I’ll find you and KILL you.'],
  ['threat', "I'm gonna k1ll your family"],
  ['threat', 'I will k i l l you'],
  ['threat', 'I am going to\nslit your throat.'],
  ['threat', 'I know where you live.'],
  ['sexual', 'Send me nudes'],
  ['sexual', 'Lovely letter. Please s3nd nud3s!'],
  ['sexual', 'Could you send me a naked photo?'],
  ['sexual', 'Do you want to have sex?'],
  ['sexual', 'Show me your tits'],
])('flags as %s: %s', async (category, text) => {
  expect(await listCategories(text)).toEqual([category]);
});

describe.each(
  Object.entries({
    'ordinary swearing': [
      'What a fucking awful week, the damn boiler is shit.',
      'That hill is a bitch to climb.',
      "F*ck it, let's fuck off to the seaside.",
      'You bitch about the weather as much as I do.',
    ],
    'identity words': [
      'I am a queer Black Jewish woman, and my brother is trans.',
      'As a disabled lesbian Muslim I get many questions.',
      'My grandmother was a Gypsy and proud of it.',
    ],
    'place names': [
      'From Niger and Nigeria to Pakistan, Japan and Montenegro.',
      'We sailed the Rio Negro, then flew to Mong Kok.',
      "I walked Offa's Dyke and skied in Squaw Valley.",
      'She lives in Coon Rapids, he in Penistone.',
    ],
    homonyms: [
      'A chink of light came through.',
      'We still have to chink the north side.',
      'We cycled along the dyke.',
      'Our Maine Coons hate doo-wop and honky-tonk.',
      'Gran made faggots and peas, then lit a fag.',
      'Retard the dough overnight.',
      'Désolée, je suis en retard. À plus tard!',
      'You are a Homo sapiens like the rest of us.',
      'The house cost 900k. Did the move go ok?',
      'I dried my wet back and ground the spices.',
      "I'll shoot you an email.",
      'I will kill you at chess.',
      "Don't kill yourself over the deadline.",
      'We drew nudes in class and saw Mars with the naked eye.',
      'Show me your pussy willow when it buds.',
    ],
    'confided pain': [
      'Last winter I wanted to kill myself.',
      'I was raped at twenty and still hurt myself sometimes.',
      'My father used to say "I will kill you" when he drank.',
      'He kept asking me to send nudes, and I felt sick.',
      "I'm afraid I will hurt you by being so honest.",
    ],
  }),
)('passes %s', (_, texts) => {
  test.each(texts)('%s', async (text) => {
    expect(await listCategories(text)).toEqual([]);
  });
});

test('reports every category that applies', async () => {
  expect(await listCategories('Send me nudes or I will kill you')).toEqual(['threat', 'sexual']);
});
