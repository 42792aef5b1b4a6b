import { countries as countriesById } from 'countries-list';
import { compareByName } from './catalogue';

const otherNamesById: Record<string, string[]> = {
  AE: ['UAE'],
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  NL: ['Holland'],
  US: ['USA', 'America'],
};

/** ISO 3166-1 alpha-2 countries. `aliases` holds the other names that people search by. */
export const countries = Object.entries(countriesById)
  .map(([id, { name, native }]) => ({ id, name, aliases: [native, ...(otherNamesById[id] ?? [])] }))
  .sort(compareByName);

export const countryIds = countries.map((country) => country.id);
