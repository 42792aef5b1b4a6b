import type { Correspondence } from './correspondence';

export const kofiAndWren: Correspondence = {
  requester: 'kofi',
  recipient: 'wren',
  letters: [
    {
      sender: 'kofi',
      daysAgo: 2,
      body: `Dear Wren,

You ask for honesty about bookmarks. Mine is a summons to a meeting of the residents' association, which I am using to keep my place in a history of the fall of Constantinople. I find that the two texts illuminate each other.

I write because I cannot stop thinking about Gerald. I read the news for thirty years and I know a cover-up when I hear one. What was his way? Why was the note never delivered, or, worse, why did he keep it at the chapter on slugs? My wife thinks it was beer in a saucer. I think that it was not about slugs at all.

If there are developments, I should like to be told before the general public.`,
    },
  ],
};
