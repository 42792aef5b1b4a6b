import { foldText } from '@penpal/contract';

export interface SelectOption {
  id: string;
  name: string;
  aliases?: string[];
}

function foldName(text: string): string {
  return foldText(text).replace(/[\s\p{P}]/gu, '');
}

/** Ignores case, accents, spaces and punctuation. Names that start with the text come first. */
export function searchOptions(
  options: readonly SelectOption[],
  searchText: string,
): SelectOption[] {
  const term = foldName(searchText);
  const prefixMatches: SelectOption[] = [];
  const otherMatches: SelectOption[] = [];
  for (const option of options) {
    const names = [option.name, ...(option.aliases ?? [])].map(foldName);
    if (names.some((name) => name.startsWith(term))) prefixMatches.push(option);
    else if (names.some((name) => name.includes(term))) otherMatches.push(option);
  }
  return [...prefixMatches, ...otherMatches];
}
