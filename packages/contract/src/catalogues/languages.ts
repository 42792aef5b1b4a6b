import iso6391 from 'iso-639-1';
import { compareByName } from './catalogue';

export const languageIds: string[] = iso6391.getAllCodes();

/** ISO 639-1 languages. `aliases` holds each language's name for itself. */
export const languages = languageIds
  .map((id) => ({ id, name: iso6391.getName(id), aliases: [iso6391.getNativeName(id)] }))
  .sort(compareByName);
