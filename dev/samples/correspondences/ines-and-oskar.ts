import type { Correspondence } from './correspondence';

export const inesAndOskar: Correspondence = {
  requester: 'ines',
  recipient: 'oskar',
  letters: [
    {
      sender: 'ines',
      daysAgo: 26,
      body: `Dear Oskar,

You wrote in the Square that your noon is four hours of evening with nothing before it, and I have been carrying that sentence around Lisbon like a stone in my shoe. We have so much light here that we leave it lying in the street. It comes off the river, hits the tiles and gets in under your hat.

I swim every morning at seven, and in winter that means I go in while it is dark and come out into the day. I never manage to see it happen. I turn my head to breathe and somebody has changed the scenery.

So here is my question, from a person who has never gone one day without the sun. Do you miss it the way one misses a person, or the way one misses a tooth?

From my window at this hour, since you ask: my neighbour's enormous pyjamas, and behind them a small piece of the Tagus.`,
    },
    {
      sender: 'oskar',
      daysAgo: 22,
      body: `Dear Inês,

I thought about your question for four days, which is quick for me.

Like a tooth, at first. The tongue keeps going to the place. Around eleven I find that I have walked to the south window with no errand. After some weeks that stops, and I begin to notice what it was shouting over. Snow under a full moon is bright enough to read by. I have tested this with the manual for a snow blower.

My father kept this station before me. On the day the sun was due back he put on a tie. It shows for about four minutes, in a notch between two mountains, and most years it is cloudy. He stood there anyway, looked at the cloud, said "Well, there she is," and went in and took off the tie.

I thought this was very foolish. I have the tie now.

Why do you swim, if you do it badly?`,
    },
    {
      sender: 'ines',
      daysAgo: 16,
      body: `Dear Oskar,

Because I do everything else well, and it is exhausting.

That is the answer I give at parties. Here is the other one. For twenty-two years I went where the rails went. I loved it, but I could have told you on any morning exactly where I would be at ten past four. The week I came off the trams I could not sleep, and I took the first train to the beach in my uniform trousers. An old woman was walking into the sea as if it were her kitchen. She looked at me and said, "Well, it won't come to you."

There are no rails in it, Oskar. I set off for the yellow buoy and arrive somewhere else every day.

I told Dona Amélia about your father. She wants to know what colour the tie is. She says that she cannot picture it properly until she knows, and at her age she does not like to leave things unpictured.`,
    },
    {
      sender: 'oskar',
      daysAgo: 9,
      body: `Dear Inês, and Dona Amélia,

It is brown. I am sorry. It has a small pattern of lighter brown.

I must report that on Sunday I went down to the fjord, took off my clothes and entered it. I had been thinking about "it won't come to you". The water was four degrees; I have the figure because I maintain the thermometer. I stayed for eleven seconds and made a noise that I had not heard before. An eider duck left the area.

Afterwards I stood on the stones and every part of me was ringing like a glass, and the whole sky had gone green from one side to the other. I have photographed the aurora for thirty years and it was the first time I had met it without equipment.

I do not plan to do it again. I have done it twice more.`,
    },
    {
      sender: 'ines',
      daysAgo: 2,
      body: `Dear Oskar,

I read your letter aloud on the beach, and you should know that eleven people in bathing caps applauded. You are now a member. There are no benefits.

Dona Amélia has thought about the brown tie and says that it is correct. A man who wore yellow would be trying to take some of the credit.

Now, we have a proposal. Tell us the day and the minute when she is next due in your notch. We will be in the water at that time, all of us, facing north, and since we will have her in plain view we can tell her to get a move on. If it is cloudy where you are, you will at least have it from reliable witnesses that she was there.

Senhor Abílio asks if he should wear a tie. I have said yes. He will not be wearing much else.`,
    },
  ],
};
