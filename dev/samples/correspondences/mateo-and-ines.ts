import type { Correspondence } from './correspondence';

export const mateoAndInes: Correspondence = {
  requester: 'mateo',
  recipient: 'ines',
  letters: [
    {
      sender: 'mateo',
      daysAgo: 1,
      body: `Dear Inês,

Nine years ago I spent one day in Lisbon, and I rode the 28 from end to end three times because of the bell. It was a slightly flat F sharp, with a lovely sour edge, and the driver rang it as if she were clearing her throat before giving somebody bad news. I have no way of knowing if it was you. I have decided that it was.

You ask what I pass every day that a visitor would stare at. Our river is so wide that ocean ships come up it, and from my street you cannot see the water, only the ships. So at the end of an ordinary road, between the pharmacy and the bank, a building from Singapore slides slowly by. Nobody looks up.

Do the drivers each have their own way with the bell? Could you tell who was coming?`,
    },
  ],
};
