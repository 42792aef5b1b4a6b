import type { Correspondence } from './correspondence';

export const wrenAndTomas: Correspondence = {
  requester: 'wren',
  recipient: 'tomas',
  letters: [
    {
      sender: 'wren',
      daysAgo: 20,
      body: `Dear Tomáš,

I am writing to you as an expert witness. Last week a Czech dictionary came in to be rebacked, and out of the letter L fell a small brown cardboard ticket, thick as a biscuit. It says Praha hl. n. to Cheb, and the date pressed into the end is 24 VIII 68. It has not been clipped.

The dictionary belonged to a Mrs Pugh, who taught piano here for fifty years and who everybody assumed was from Cardiff. Her son wants it mended for his daughter. He knows nothing about any ticket.

I keep what falls out of books in a shoebox, and usually I am happy to make up the story. This one I don't feel that I am allowed to make up. Can you tell me what I am holding?`,
    },
    {
      sender: 'tomas',
      daysAgo: 17,
      body: `Dear Wren,

I had to go for a walk before I could answer.

Cheb is the last large station before the German border. The date is three days after the tanks came. A great many people bought that ticket in that week, and they took one suitcase, so as to look like someone visiting an aunt. A dictionary is a heavy thing to put in one suitcase. She knew that she would be needing it.

Now, the professional matter. You say that it is not clipped. On that line a ticket was inspected at least twice, and I never knew a conductor to miss one. But my first chief had worked those trains, and he told me once that in that week some of them walked through the carriages looking only at the floor. If you had not seen a ticket, you could not be asked afterwards who had been going where.

So I cannot prove it, but I believe you are holding a small piece of good manners.

Please tell me which words are on that page.`,
    },
    {
      sender: 'wren',
      daysAgo: 11,
      body: `Dear Tomáš,

I went and looked. The page runs from loď to loučení, which the dictionary tells me are "boat" and "leave-taking". I would love to tell you that it was deliberate, but the same page has "elbow" and "salmon".

I read your letter to her son in the shop. He is a large man who sells tractors. He said, "She always got to the station an hour early, we used to tease her," and then he asked if he could look at my paper cutter for a bit, and I let him.

The ticket is not going in the shoebox. I have made a pocket for it inside the back board, from a scrap of Japanese tissue, and there is room behind it for one folded sheet. He wonders if you would mind your letter going in. It would be there for about three hundred years, if I have done the paste right.`,
    },
    {
      sender: 'tomas',
      daysAgo: 4,
      body: `Dear Wren,

Everything else I have written was out of date by the second Sunday in December. I would be honoured.

I ask for one correction. I wrote that a ticket was inspected "at least twice". I have since consulted the regulations for 1968 and it was three times. If I am to be read in three hundred years, I do not want letters about it.

On Saturday I took the train to Cheb. I had no business there. It is a pleasant town, and I had a coffee and came home. The conductor was a girl with green hair, who pointed her machine at my telephone and looked me straight in the face and wished me a nice trip. I thought, how wonderful, she does not care at all where I am going.

What has fallen out this week?`,
    },
  ],
};
