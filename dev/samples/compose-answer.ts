import type { SampleMember } from './sample-member';

const laterAnswers = [
  [
    'I saved your letter for the evening, and then read it at lunch. I have noticed that I now go about collecting things to tell you, which makes even the queue at the bank feel like research.',
    'Will you describe the place where you sit to write? I would like to know what is on the table, especially the things that should not be.',
  ],
  [
    'I began this answer twice. The first was too polite and the second was mostly weather. So here is the plain version: it has been a long week, and your letter was the good part of it.',
    'What have you changed your mind about lately? It can be very small. I have just come round to olives.',
  ],
  [
    'Somebody asked me yesterday who I keep writing to, and I said "a friend" before I had thought about it. I have thought about it since, and I am leaving it as it is.',
    'Tell me what you are looking forward to. And take your time: I like knowing that a letter is on its way almost as much as I like getting it.',
  ],
];

/** The first answer is in the sample member's own voice. Later ones rotate through a shared set. */
export function composeAnswer(
  sample: SampleMember,
  addressee: string,
  answerCount: number,
): string {
  const firstAnswer = [
    'Thank you for writing. I would be glad to be your pen pal, so here is something from my side of the world.',
    sample.reply,
    'Now it is your turn. What happened this week that was too small to tell anyone else?',
  ];
  const laterAnswer = laterAnswers[(answerCount - 1) % laterAnswers.length] ?? [];
  return [`Dear ${addressee},`, ...(answerCount === 0 ? firstAnswer : laterAnswer)].join('\n\n');
}
