// Every sample member is fictional, and their text is model-written.
import type { SampleMember } from '../sample-member';
import { africaMembers } from './africa';
import { asiaMembers } from './asia';
import { easternEuropeAndMiddleEastMembers } from './eastern-europe-and-middle-east';
import { latinAmericaMembers } from './latin-america';
import { northAmericaAndOceaniaMembers } from './north-america-and-oceania';
import { westernEuropeMembers } from './western-europe';

/** Sorted by handle. */
export const sampleMembers = [
  ...africaMembers,
  ...asiaMembers,
  ...easternEuropeAndMiddleEastMembers,
  ...latinAmericaMembers,
  ...northAmericaAndOceaniaMembers,
  ...westernEuropeMembers,
].sort((first, second) => first.handle.localeCompare(second.handle));

export function getSampleMember(handle: string): SampleMember {
  const sample = sampleMembers.find((member) => member.handle === handle);
  if (!sample) throw new Error(`no sample member has the handle "${handle}"`);
  return sample;
}
