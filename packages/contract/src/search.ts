// Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks. Marks in other scripts,
// such as Devanagari and Thai, are part of a word's spelling and stay.
const optionalMarkPattern =
  /[\u0300-\u036F\u0591-\u05BD\u05C1\u05C2\u064B-\u065F\u0670]|\u0640|\p{Cf}/gu;

// Letters and punctuation that Unicode normalisation leaves apart from their plain forms.
const plainFormsByCharacter: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

const nonAsciiPattern = /\P{ASCII}/gu;

/** Removes the differences that search ignores: letter case, accents and character width. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(optionalMarkPattern, '')
    .replace(nonAsciiPattern, (character) => plainFormsByCharacter[character] ?? character);
}
