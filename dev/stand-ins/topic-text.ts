const stopWords = new Set(
  `about and any anything are been but can could did does ever for from had has have how into its
  last like more most not one out should some something tell than that the their them then there
  they this was were what when where which who whose why will with would you your`.split(/\s+/),
);

const greetingPattern = /^(hi|hello|hey|greetings|my name|nice to meet)\b/i;
const salutationPattern = /^\s*(dear|hi|hello|hey)\b[^,.!?\n]*[,.!\n]/i;
const minExcerptLength = 8;
const maxExcerptLength = 110;

function splitSentences(text: string): string[] {
  return text
    .split(/(?<=[.!?؟])\s+|(?<=[。！？])|\n/u)
    .map((sentence) => sentence.replace(/\s+/g, ' ').trim());
}

/** Lower-cased words without stop words or common English endings. */
function extractKeywords(text: string): Set<string> {
  const words = text.toLowerCase().match(/\p{L}{3,}/gu) ?? [];
  const keywords = words.filter((word) => !stopWords.has(word));
  return new Set(keywords.map((word) => word.replace(/(?<=.{3})(ing|ed|s)$/, '')));
}

/** Whether the shorter text shares at least half of its keywords with the other. */
function haveSameSubject(firstText: string, secondText: string): boolean {
  const firstKeywords = extractKeywords(firstText);
  const secondKeywords = extractKeywords(secondText);
  const sharedCount = [...firstKeywords].filter((word) => secondKeywords.has(word)).length;
  return sharedCount > 0 && sharedCount * 2 >= Math.min(firstKeywords.size, secondKeywords.size);
}

/** Whether `draft` contains `suggestion`, or asks about the same subject in other words. */
export function isCoveredByDraft(suggestion: string, draft: string): boolean {
  if (draft.replace(/\s+/g, ' ').toLowerCase().includes(suggestion.toLowerCase())) return true;
  const sentences = splitSentences(draft.replace(salutationPattern, ''));
  const questions = sentences.filter((sentence) => sentence.includes('?'));
  return questions.some((question) => haveSameSubject(question, suggestion));
}

function truncateAtWord(sentence: string): string {
  const characters = [...sentence];
  if (characters.length <= maxExcerptLength) return sentence;
  const start = characters.slice(0, maxExcerptLength).join('');
  return `${start.replace(/[,;:]? \S*$/, '')}…`;
}

/** The first sentence of `bio` that says something and that `draft` does not cover. */
export function findBioExcerpt(bio: string, draft: string): string | undefined {
  return splitSentences(bio)
    .map((sentence) => truncateAtWord(sentence.replace(/[.!。！]+$/u, '')))
    .filter((excerpt) => excerpt.length >= minExcerptLength && !greetingPattern.test(excerpt))
    .find((excerpt) => !isCoveredByDraft(excerpt, draft));
}
