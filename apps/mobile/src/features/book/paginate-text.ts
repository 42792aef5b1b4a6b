// The book has pages of a fixed size, because the print engines of iOS, Android and browsers share
// no CSS that repeats a background and margins on each page of flowing text. A phone cannot measure
// HTML before it prints, so line counts come from glyph widths that err on the wide side.
import { splitGraphemes } from '@penpal/contract';
import { splitByDirection, type TextBlock } from '../../ui/text-direction';

export interface PageCapacity {
  lineCount: number;
  /** In em. */
  lineWidth: number;
  isMonospaced: boolean;
}

type PageBlock = Pick<TextBlock, 'text' | 'direction'>;

interface Token extends PageBlock {
  width: number;
  startsLine: boolean;
}

const monospacedWidth = 0.6;
/** The end of the Latin blocks. Other scripts fall back to a proportional font. */
const lastMonospacedCharacter = '\u024F';
/** Advance widths in em. The first match applies. */
const characterWidths: [RegExp, number][] = [
  [/[\p{Mn}\p{Cf}\n]/u, 0],
  [/\t/, 2],
  [/[ .,:;'’]/, 0.25],
  [/[fijlrtI!()-]/, 0.39],
  [/[mwMW@%&_…—]/, 0.95],
  [/[\p{Lu}жмфшщыюљњ]/u, 0.8],
  [/[\p{Script=Latin}\p{ASCII}“”\p{Script=Hebrew}]/u, 0.58],
  [/\p{Script=Arabic}/u, 0.52],
  [/[\p{Script=Cyrillic}\p{Script=Greek}\p{Script=Devanagari}\p{Script=Thai}]/u, 0.64],
  [/\p{So}/u, 1.3],
  // From U+2E80 up, nearly everything is Chinese, Japanese or Korean.
  [/[\p{Script=Tamil}\p{Script=Malayalam}\u2E80-\u{10FFFF}]/u, 1.02],
];
const defaultWidth = 0.78;
const sentenceEndPattern = /[.!?…。！？؟।\n]["'”’»」)]*\s*$/;
/** As in "Mr.", "Mrs." and initials, which end no sentence. */
const abbreviationPattern = /^\p{Lu}\p{Ll}{0,2}\. $/u;
/** How many lines a page may leave empty in order to end with a whole sentence. */
const maxUnusedLineCount = 4;

const widthsByCharacter = new Map<string, number>();

function estimateWidth(text: string, isMonospaced: boolean): number {
  let total = 0;
  for (const character of text) {
    let width = widthsByCharacter.get(character);
    if (width === undefined) {
      width = characterWidths.find(([pattern]) => pattern.test(character))?.[1] ?? defaultWidth;
      widthsByCharacter.set(character, width);
    }
    total += isMonospaced && character <= lastMonospacedCharacter ? monospacedWidth : width;
  }
  return total;
}

/** Words with their trailing space. A run wider than a line, as in Chinese, becomes graphemes. */
function splitTokens(
  { text, direction }: TextBlock,
  { lineWidth, isMonospaced }: PageCapacity,
): Token[] {
  const words = `${text}\n`.match(/\S*[^\S\n]*\n|\S+[^\S\n]*|[^\S\n]+/g) ?? [];
  return words.flatMap((word, index) => {
    const width = estimateWidth(word, isMonospaced);
    if (width <= lineWidth)
      return { text: word, direction, width, startsLine: words[index - 1]?.endsWith('\n') ?? true };
    return [...splitGraphemes(word)].map((grapheme, graphemeIndex) => ({
      text: grapheme,
      direction,
      width: estimateWidth(grapheme, isMonospaced),
      startsLine: graphemeIndex === 0,
    }));
  });
}

function isSentenceEnd({ text }: Token): boolean {
  return sentenceEndPattern.test(text) && !abbreviationPattern.test(text);
}

function countTokensOnPage(tokens: Token[], { lineCount, lineWidth }: PageCapacity): number {
  let lineNumber = 0;
  let usedWidth = Infinity;
  let sentenceEndIndex: number | undefined;
  for (const [index, token] of tokens.entries()) {
    usedWidth += token.width;
    if (token.startsLine || usedWidth > lineWidth) {
      lineNumber += 1;
      usedWidth = token.width;
    }
    if (lineNumber > lineCount) return sentenceEndIndex ?? index;
    if (lineCount - lineNumber <= maxUnusedLineCount && isSentenceEnd(token))
      sentenceEndIndex = index + 1;
  }
  return tokens.length;
}

function joinTokens(tokens: Token[]): PageBlock[] {
  const blocks: PageBlock[] = [];
  for (const { text, direction } of tokens) {
    const lastBlock = blocks.at(-1);
    if (lastBlock?.direction === direction) lastBlock.text += text;
    else if (text.trim()) blocks.push({ text, direction });
  }
  return blocks;
}

/**
 * Splits `text` into pages, each ending with a whole sentence where one ends near its bottom.
 * A paragraph keeps its direction across a page break.
 */
export function paginateText(text: string, capacity: PageCapacity): PageBlock[][] {
  const tokens = splitByDirection(text).flatMap((block) => splitTokens(block, capacity));
  const pages: PageBlock[][] = [];
  while (tokens.length > 0) {
    const blocks = joinTokens(tokens.splice(0, countTokensOnPage(tokens, capacity)));
    if (blocks.length > 0) pages.push(blocks);
  }
  return pages;
}
