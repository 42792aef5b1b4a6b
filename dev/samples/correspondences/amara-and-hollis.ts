import type { Correspondence } from './correspondence';

export const amaraAndHollis: Correspondence = {
  requester: 'amara',
  recipient: 'hollis',
  letters: [
    {
      sender: 'amara',
      daysAgo: 15,
      body: `Dear Mr Hollis,

You say that nobody is dull, and I want to test you, because I have to speak at my old madam's eightieth birthday and I have nothing. She taught me to sew. She came at seven, she left at six, she ate the same lunch. In five years she never told me one story or paid me one compliment. When my seam was crooked she handed it back, and when it was straight she handed me another.

Everybody else is going to say that she is a virtuous woman and a mother to all. She will sit there like a person waiting for a bus.

I owe her my whole life and I cannot fill two minutes. What would a newspaper man do?`,
    },
    {
      sender: 'hollis',
      daysAgo: 13,
      body: `Dear Amara,

He'd quit looking at her and look at what was around her. Quiet people leave their remarks in the furniture.

Three questions, and don't answer off the top of your head. What did she do that she didn't have to? What did she keep? And what did she do with your crooked seams after you'd gone home? Cloth costs money, and a beginner spoils a lot of it. Somebody paid for that, and I notice you haven't said that it was you.

Go and ask whoever swept up. In my experience the person who sweeps up has the whole story and has been waiting years for someone to ask.

And it's just Hollis. Mr Hollis sounds like a man who sells pianos.`,
    },
    {
      sender: 'amara',
      daysAgo: 5,
      body: `Hollis!

I found the man who swept. He is a pastor now. He says that she stayed behind every night of my first year and unpicked my work, pressed the cloth flat and put it back on the pile, so that I would think there was plenty and not be afraid to cut. I sewed the same six yards for eleven months. I thought that she just liked blue.

So that is what I said, in front of two hundred people and a bishop. It took one minute. I said, Madam, I know about the blue.

She did not smile, let us not be childish. She called me over, turned up the hem of my dress, and looked at the stitches for a long time in front of everybody. Then she said, "Yes."

I have been living on that for three days. I have also bought six yards of something hard-wearing, because my new girl is terrible.`,
    },
  ],
};
