import { direction as detectDirection } from 'direction';

export interface TextBlock {
  text: string;
  direction: 'ltr' | 'rtl';
}

/** Splits text wherever a paragraph runs in the other direction than the one before it. */
export function splitByDirection(text: string): TextBlock[] {
  const blocks: TextBlock[] = [];
  for (const paragraph of text.trim().split(/\r\n?|\n/)) {
    const previousBlock = blocks.at(-1);
    const firstLetter = /\p{L}/u.exec(paragraph)?.[0];
    const letterDirection = detectDirection(firstLetter ?? '');
    const direction =
      letterDirection === 'neutral' ? (previousBlock?.direction ?? 'ltr') : letterDirection;
    if (previousBlock?.direction === direction) previousBlock.text += `\n${paragraph}`;
    else blocks.push({ text: paragraph, direction });
  }
  return blocks;
}
