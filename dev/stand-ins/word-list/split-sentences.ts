// Undoes disguised spellings, in time linear in the length of the text.
import { listNounForms, slursByForm, twoWordSlurs } from './slurs';

const lettersByLookalike: Record<string, string> = {
  0: 'o',
  1: 'i',
  3: 'e',
  4: 'a',
  5: 's',
  6: 'g',
  7: 't',
  8: 'b',
  9: 'g',
  '@': 'a',
  $: 's',
  '!': 'i',
};

/** Three or more single characters with the same separator between them, as in "w.o.r.d". */
const spacedWordPattern =
  /(?<![\p{L}\p{N}])[a-z\d@$]([\s.,_*/-]{1,3})[a-z\d@$!](?:\1[a-z\d@$](?![\p{L}\p{N}]))+/gu;
/** "!" and "*" are part of a word only inside it. */
const wordPattern = /[\p{L}\p{N}@$]+(?:[!*][\p{L}\p{N}@$]+)*/gu;
const punctuatedWordPattern = /\p{L}+(?:[._-]\p{L}+)*/gu;
/** A number with an optional unit, such as "900k". */
const quantityPattern = /^\$?\d+[a-z]{0,2}$/;
const twoWordSlurPattern = new RegExp(
  `\\b(${twoWordSlurs.flatMap(listNounForms).join('|')})\\b`,
  'g',
);

function isSlur(word: string): boolean {
  return slursByForm.has(word);
}

/** Drops letter case, accents, invisible characters and apostrophes: "I’ll" becomes "ill". */
function foldCharacters(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Default_Ignorable_Code_Point}'’]/gu, '');
}

function replaceLookalikes(word: string): string {
  return word
    .replaceAll('11', 'll')
    .replace(/[\d@$!]/g, (lookalike) => lettersByLookalike[lookalike] ?? lookalike);
}

/** Reads digits and symbols as letters, and a masked vowel or stretched letter if a slur results. */
function decodeWord(word: string): string {
  const isDisguised = /[\d@$!*]|(.)\1\1/.test(word) && !quantityPattern.test(word);
  if (!isDisguised) return word;

  const letters = replaceLookalikes(word);
  const candidates = [
    letters,
    replaceLookalikes(word.replaceAll('1', 'l')),
    letters.replace(/(.)\1{2,}/g, '$1'),
    letters.replace(/(.)\1{2,}/g, '$1$1'),
    ...[...'aeiouy'].map((vowel) => letters.replace('*', vowel)),
  ];
  // Otherwise "!" ends a sentence that has no space after it.
  return candidates.find(isSlur) ?? word.split('!').map(replaceLookalikes).join('!');
}

/** One-letter words beside a spaced word look like part of it, as the article in "a w o r d". */
function joinSpacedWord(spacedWord: string, separator: string): string {
  const word = decodeWord(spacedWord.replaceAll(separator, ''));
  const withoutPrefix = word.replace(/^(you|ura|[aiu])/, '');
  const candidates = [word, withoutPrefix, withoutPrefix.replace(/[aiu]$/, '')];
  return candidates.find(isSlur) ?? word;
}

function joinPunctuatedSlur(word: string): string {
  const joinedWord = word.replace(/[._-]/g, '');
  return isSlur(joinedWord) ? joinedWord : word;
}

/** Each sentence of `text` as plainly spelled, lower-case words with one space between them. */
export function splitSentences(text: string): string[] {
  return foldCharacters(text)
    .replace(spacedWordPattern, joinSpacedWord)
    .replace(wordPattern, decodeWord)
    .replace(punctuatedWordPattern, joinPunctuatedSlur)
    .split(/[.!?;]|\n\r?\n/)
    .map((sentence) => sentence.replace(/[^\p{L}\p{N}]+/gu, ' ').trim())
    .map((sentence) => sentence.replace(twoWordSlurPattern, (slur) => slur.replace(' ', '')));
}
