import { createCatalogueItems } from './catalogue';

// Do not add tags that help a scammer select victims, such as marital status, wealth or grief.
export const lifestyleTags = createCatalogueItems([
  'Early riser',
  'Night owl',
  'Homebody',
  'Often travelling',
  'City dweller',
  'Small-town life',
  'Country life',
  'Living abroad',
  'Student',
  'Shift worker',
  'Remote worker',
  'Retired',
  'Parent',
  'Carer',
  'Introvert',
  'Sociable',
  'Plant-based',
  'Alcohol-free',
  'Simple living',
  'Mostly offline',
]);

export const lifestyleTagIds = lifestyleTags.map((tag) => tag.id);
