import { direction as detectDirection } from 'direction';

export interface TextBlock {
  text: string;
  /** Where `text` starts in the source. */
  offset: number;
  direction: 'ltr' | 'rtl';
}

/** Splits trimmed text wherever a paragraph runs in the other direction than the one before it. */
export function splitByDirection(text: string): TextBlock[] {
  const blocks: TextBlock[] = [];
  let offset = text.length - text.trimStart().length;
  // Each separator is one character, which keeps offsets exact. The \r of a \r\n does not show.
  for (const paragraph of text.trim().split(/\n|\r(?!\n)/)) {
    const previousBlock = blocks.at(-1);
    const letterDirection = detectDirection(/\p{L}/u.exec(paragraph)?.[0] ?? '');
    const direction =
      letterDirection === 'neutral' ? (previousBlock?.direction ?? 'ltr') : letterDirection;
    if (previousBlock?.direction === direction) previousBlock.text += `\n${paragraph}`;
    else blocks.push({ text: paragraph, offset, direction });
    offset += paragraph.length + 1;
  }
  // A browser drops a blank last line, which here is the gap before the next paragraph.
  return blocks.map((block) => ({ ...block, text: block.text.replace(/\n\r?$/, '\n ') }));
}
