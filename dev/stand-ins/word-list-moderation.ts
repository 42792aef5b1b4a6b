import type { ScreeningCategory } from '@penpal/contract';
import type { ModerationEngine } from '@penpal/server/services/moderation-engine';
import { phrasePatternsByCategory } from './word-list/phrases';
import {
  innocentCuesBySlur,
  innocentPhrasePattern,
  slursByForm,
  splitWords,
} from './word-list/slurs';
import { splitSentences } from './word-list/split-sentences';

const allCategories: ScreeningCategory[] = ['hate', 'harassment', 'threat', 'sexual'];

function hasInnocentCue(slur: string, words: Set<string>): boolean {
  const cues = innocentCuesBySlur[slur];
  if (!cues) return false;
  return splitWords(cues).some((cue) => words.has(cue) || words.has(`${cue}s`));
}

function hasSlur(sentence: string): boolean {
  const words = new Set(splitWords(sentence.replace(innocentPhrasePattern, '')));
  return [...words].some((word) => {
    const slur = slursByForm.get(word);
    return slur !== undefined && !hasInnocentCue(slur, words);
  });
}

function matchesCategory(sentence: string, category: ScreeningCategory): boolean {
  if (category === 'hate' && hasSlur(sentence)) return true;
  return phrasePatternsByCategory[category].test(sentence);
}

/** Matches whole English words and phrases, one sentence at a time. */
export const wordListModeration: ModerationEngine = {
  providerName: 'a word list on this server',
  check(text) {
    const sentences = splitSentences(text);
    const categories = allCategories.filter((category) =>
      sentences.some((sentence) => matchesCategory(sentence, category)),
    );
    return Promise.resolve({ flagged: categories.length > 0, categories });
  },
};
