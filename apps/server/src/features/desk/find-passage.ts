import { foldText } from '@penpal/contract';

const contextBeforeLength = 50;
const contextAfterLength = 120;

/** The length of the longest prefix of `body` that folds to at most `foldedLength` characters. */
function findSourceOffset(body: string, foldedLength: number): number {
  let offset = 0;
  let remainingLength = foldedLength;
  // Folding changes lengths, so this walks the body: by chunks, then by single characters.
  for (const stepPattern of [/.{1,100}/gsu, /./gsu]) {
    for (const [step] of body.slice(offset).matchAll(stepPattern)) {
      const stepLength = foldText(step).length;
      if (stepLength > remainingLength) break;
      remainingLength -= stepLength;
      offset += step.length;
    }
  }
  return offset;
}

/** Locates the folded `terms` in a body that holds them all: as a phrase, or else the first term. */
export function findPassage(body: string, terms: string[]) {
  const foldedBody = foldText(body).replace(/\s/g, ' ');
  const match = [terms.join(' '), ...terms].find((text) => foldedBody.includes(text)) ?? '';
  const foldedStart = foldedBody.indexOf(match);
  const matchStart = findSourceOffset(body, foldedStart);
  const matchEnd = findSourceOffset(body, foldedStart + match.length);

  // The excerpt starts at a word where the script has spaces, and never inside a surrogate pair.
  const contextStart = Math.max(0, matchStart - contextBeforeLength);
  const partialWord = /^\S*\s+|^\p{Cs}/u.exec(body.slice(contextStart, matchStart))?.[0] ?? '';
  const excerptStart = contextStart === 0 ? 0 : contextStart + partialWord.length;
  const excerpt = body.slice(excerptStart, matchEnd + contextAfterLength).replace(/\p{Cs}$/u, '');
  return { excerpt, excerptStart, matchStart, matchEnd };
}
