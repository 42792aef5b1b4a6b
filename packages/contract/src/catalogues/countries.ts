import englishNames from 'countries-list/minimal/countries.en.min.json' with { type: 'json' };
import nativeNames from 'countries-list/minimal/countries.native.min.json' with { type: 'json' };
import { compareByName } from './catalogue';

const otherNamesById: Record<string, string[]> = {
  AE: ['UAE'],
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  NL: ['Holland'],
  US: ['USA', 'America'],
};

/** ISO 3166-1 alpha-2 countries. `aliases` holds the other names that people search by. */
export const countries = Object.entries(englishNames)
  .map(([id, name]) => ({
    id,
    name,
    aliases: [nativeNames[id as keyof typeof nativeNames], ...(otherNamesById[id] ?? [])],
  }))
  .sort(compareByName);

export const countryIds = countries.map((country) => country.id);
