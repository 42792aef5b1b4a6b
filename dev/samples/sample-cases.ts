import type { ReportReason } from '@penpal/contract';
import type { SampleProfile } from './sample-member';

export interface SampleCase {
  author: Omit<SampleProfile, 'timeZone' | 'lifestyleTags'>;
  /** A letter with `recipientHandle`, else a post. Without `content`, the profile is reported. */
  content?: { text: string; recipientHandle?: string };
  reports: { handle: string; reason: ReportReason; note?: string }[];
  /** If set, the sample moderator hides the content and its author appeals. */
  appealText?: string;
}

export const sampleCases: SampleCase[] = [
  {
    author: {
      handle: 'raymond',
      name: 'Raymond',
      country: 'US',
      birthDate: '1966-04-02',
      interests: ['the-sea'],
      bio: 'Marine engineer and widower. An honest man who is looking for an honest friend.',
    },
    content: {
      recipientHandle: 'leila',
      text: 'My dear Leila,\n\nFrom the moment I read your profile I knew that I could trust you. I am on a rig in the North Sea, where my bank cannot reach me, and a parcel with my savings is held at customs.\n\nThe fee is only 850 dollars, in gift cards, and I will repay you twice over. Please tell nobody.',
    },
    reports: [
      {
        handle: 'leila',
        reason: 'scam',
        note: 'His first letter, and he is already asking for gift cards.',
      },
    ],
  },
  {
    author: {
      handle: 'dex',
      name: 'Dex',
      country: 'GB',
      birthDate: '1997-09-12',
      interests: ['travel'],
      bio: 'Entrepreneur. Ask me how I left my job.',
    },
    content: {
      text: 'WHY write letters for free?? I make 4,000 a week from my sofa and so can YOU. Only nine places left on my course. Write to me TODAY.',
    },
    reports: [
      { handle: 'oskar', reason: 'spam', note: 'Selling a course.' },
      { handle: 'priya', reason: 'spam' },
      { handle: 'mateo', reason: 'scam', note: 'My cousin lost money to one of these.' },
    ],
  },
  {
    author: {
      handle: 'gerald',
      name: 'Gerald',
      country: 'AU',
      birthDate: '1958-01-23',
      interests: ['history'],
      bio: 'Retired surveyor. I say what I think.',
    },
    content: {
      text: 'Fountain pens are an affectation. I have used the same ballpoint since 1994 and nobody has complained.',
    },
    reports: [{ handle: 'wren', reason: 'other', note: 'Seems a bit rude to the rest of us?' }],
  },
  {
    author: {
      handle: 'marit',
      name: 'Marit',
      country: 'NO',
      birthDate: '1972-11-08',
      interests: ['drawing-and-painting'],
      bio: 'I paint small harbours on small cards.',
    },
    content: {
      text: 'Forty hand-painted postcards, all of them must go! Write to me and tell me which harbour you would like.',
    },
    reports: [{ handle: 'tomas', reason: 'spam', note: 'Looks like an advert.' }],
    appealText:
      'I am not selling anything. I painted too many cards last winter and wanted to give them away. I am sorry that it read like a shop window.',
  },
  {
    author: {
      handle: 'kit',
      name: 'Kit',
      country: 'CA',
      birthDate: '2000-01-01',
      interests: ['popular-music'],
      bio: 'In grade ten. My English teacher says a pen pal would help my writing, so here I am!',
    },
    reports: [
      {
        handle: 'amara',
        reason: 'underage',
        note: 'The bio says grade ten. That is about fifteen.',
      },
    ],
  },
];
