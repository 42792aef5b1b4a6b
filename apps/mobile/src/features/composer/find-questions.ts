// Latin, full-width, Arabic, Greek and Ethiopic question marks, and the interrobang.
const questionMarks = '?？؟\u037E፧‽';
const closingMarks = `!！"'”’»」』)`;

const sentenceEndPattern = new RegExp(
  `[${questionMarks}][${questionMarks}${closingMarks}]*|[。！۔।።։\\r\\n]|[.!][${closingMarks}]*(?=\\s)`,
  'g',
);

// Armenian puts its mark inside the sentence.
const questionMarkPattern = new RegExp(`[${questionMarks}՞]`);

/** A full stop after one of these does not end the sentence. */
const abbreviationPattern = /(?:^|\s)(?:Mrs?|Ms|Dr|St|Mt|Sra?|e\.g|i\.e|[A-HJ-Z])\.$/;

/** Greek keyboards type the question mark as a semicolon. */
const greekSemicolonPattern = /([\u0386-\u03CE]);/g;

/** The distinct questions in a letter, found by punctuation alone. */
export function findQuestions(body: string): string[] {
  const text = body.replace(greekSemicolonPattern, '$1\u037E');
  const questions = new Set<string>();
  let sentenceStart = 0;
  for (const match of text.matchAll(sentenceEndPattern)) {
    const sentenceEnd = match.index + match[0].length;
    const sentence = text.slice(sentenceStart, sentenceEnd);
    if (abbreviationPattern.test(sentence)) continue;
    const isQuestion = questionMarkPattern.test(sentence) && /\p{L}/u.test(sentence);
    if (isQuestion) questions.add(body.slice(sentenceStart, sentenceEnd).trim());
    sentenceStart = sentenceEnd;
  }
  return [...questions];
}
