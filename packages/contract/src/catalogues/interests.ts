import { createCatalogueItems } from './catalogue';

const interestNamesByGroup = {
  Words: [
    'Fiction',
    'Non-fiction',
    'Poetry',
    'Sci-fi and fantasy',
    'Creative writing',
    'Journaling',
  ],
  Arts: ['Drawing and painting', 'Photography', 'Museums', 'Architecture', 'Theatre', 'Dance'],
  'Sound and screen': [
    'Popular music',
    'Classical and jazz',
    'Making music',
    'Film',
    'Television',
    'Anime and comics',
  ],
  Making: ['Needlecraft', 'Pottery', 'DIY', 'Stationery', 'Fashion', 'Collecting'],
  Home: ['Cooking', 'Baking', 'Tea and coffee', 'Gardening', 'Pets', 'Family life'],
  Nature: ['Hiking', 'Camping', 'Wildlife', 'The sea', 'Stargazing', 'Environment'],
  Ideas: ['History', 'Philosophy', 'Psychology', 'Science', 'Technology', 'Society'],
  World: ['Travel', 'Languages', 'Everyday culture', 'Folklore', 'Genealogy', 'Volunteering'],
  'Body and mind': [
    'Running',
    'Cycling',
    'Swimming',
    'Fitness',
    'Yoga and meditation',
    'Spirituality',
  ],
  Play: [
    'Board games',
    'Video games',
    'Role-playing',
    'Chess and puzzles',
    'Team sports',
    'Comedy',
  ],
};

export const interestGroups = Object.entries(interestNamesByGroup).map(([name, interestNames]) => ({
  name,
  interests: createCatalogueItems(interestNames),
}));

export const interests = interestGroups.flatMap((group) => group.interests);
export const interestIds = interests.map((interest) => interest.id);
