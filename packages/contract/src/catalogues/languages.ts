import { languages as languagesById } from 'countries-list';
import { compareByName } from './catalogue';

/** ISO 639-1 languages. `aliases` holds each language's name for itself. */
export const languages = Object.entries(languagesById)
  .map(([id, { name, native }]) => ({ id, name, aliases: [native] }))
  .sort(compareByName);

export const languageIds = languages.map((language) => language.id);
