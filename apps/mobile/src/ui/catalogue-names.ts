import { countries, getCatalogueName, interests, languages, lifestyleTags } from '@penpal/contract';

export const getCountryName = (id: string) => getCatalogueName(countries, id);
export const getInterestName = (id: string) => getCatalogueName(interests, id);
export const getLanguageName = (id: string) => getCatalogueName(languages, id);
export const getLifestyleTagName = (id: string) => getCatalogueName(lifestyleTags, id);
