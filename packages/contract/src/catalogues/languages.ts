import { languages as languagesById } from 'countries-list';

/** ISO 639-1 languages. `aliases` holds each language's name for itself. */
export const languages = Object.entries(languagesById)
  .map(([id, { name, native }]) => ({ id, name, aliases: [native] }))
  .sort((first, second) => first.name.localeCompare(second.name));

export const languageIds = languages.map((language) => language.id);
