import type { Correspondence } from './correspondence';

export const marisolAndPriya: Correspondence = {
  requester: 'marisol',
  recipient: 'priya',
  letters: [
    {
      sender: 'marisol',
      daysAgo: 10,
      body: `Dear Priya,

I believe I have been reading your work for years. Every time we round the bottom of India a bulletin comes out of the machine on the bridge, and while the others say ROUGH or VERY ROUGH, now and then one says "rather rough". I have always felt that there was a person behind that "rather", and that she was worried about us.

It is ten past four in the morning and I have just come off watch. We are carrying nine thousand boxes and I don't know what is in any of them. The sea was lit up green tonight wherever we broke it, so that we seemed to be unzipping something.

You ask how I know that rain is coming. I can see it, an hour off, standing on the water on one leg. Please tell me about something that stays still. Have you got a tree?`,
    },
    {
      sender: 'priya',
      daysAgo: 1,
      body: `Dear Marisol,

It is me. I have been spoken to twice about the "rather". I am going to print your letter and leave it on the director's chair.

In fifteen years nobody has ever answered a bulletin. I send them out over the water at half past five and go home to make dinner, and I had honestly stopped imagining that they landed.

I have a jackfruit tree. It stays extremely still. It grows its fruit straight out of the trunk, each the size of a toddler, and my mother-in-law dresses the best ones in my husband's old shirts to keep off the squirrels. At dusk it looks as though several small accountants are climbing it. Underneath it is always two degrees cooler and smells of wet brick.

Tell me when you next pass Kochi. I cannot change the weather, but if you see the word "pleasant" in an official forecast, that is me waving.`,
    },
  ],
};
