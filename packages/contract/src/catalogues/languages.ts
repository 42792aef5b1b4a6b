import englishNames from 'countries-list/minimal/languages.en.min.json' with { type: 'json' };
import nativeNames from 'countries-list/minimal/languages.native.min.json' with { type: 'json' };
import { compareByName } from './catalogue';

/** ISO 639-1 languages. `aliases` holds each language's name for itself. */
export const languages = Object.entries(englishNames)
  .map(([id, name]) => ({ id, name, aliases: [nativeNames[id as keyof typeof nativeNames]] }))
  .sort(compareByName);

export const languageIds = languages.map((language) => language.id);
