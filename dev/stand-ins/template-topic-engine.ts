import { randomInt } from 'node:crypto';
import { getCatalogueName, interests, suggestionsPerCall } from '@penpal/contract';
import type { TopicEngine, TopicInput } from '@penpal/server/services/topic-engine';
import { findBioExcerpt, isCoveredByDraft } from './topic-text';
import topicsByInterest from './topics-by-interest.json' with { type: 'json' };

const generalTopics = [
  'What can you see from the window nearest to you as you read this?',
  'Do you have a ritual for rainy days?',
  'Which small thing went unexpectedly well this week?',
  'If I had one afternoon in your town, where would you send me?',
  'Which smell takes you straight back to childhood?',
  'What is the oldest thing you own, and how did it come to you?',
  'What would you like to be a beginner at again?',
  'Which hour of the day feels most like your own?',
];

const generalOpeningLines = [
  'I have a quiet half hour and a blank page, and I would like to spend both on you.',
  'I wonder what the weather is doing where you are as you open this.',
  'There is no hurry to answer this; put the kettle on first.',
  'I never know how to begin a letter, so let me begin with today.',
  'Let me tell you where I am sitting, and then you can tell me the same.',
];

/** Returns the items starting from a random index, so that repeated calls vary. */
function rotateRandomly<Item>(items: Item[]): Item[] {
  const startIndex = items.length > 0 ? randomInt(items.length) : 0;
  return [...items.slice(startIndex), ...items.slice(0, startIndex)];
}

/** The first item of each list, then the second of each, and so on. */
function interleaveLists(lists: string[][]): string[] {
  const entries = lists.flatMap((list) => list.map((text, index) => ({ text, index })));
  return entries.sort((first, second) => first.index - second.index).map(({ text }) => text);
}

interface Templates {
  forBio: (excerpt: string) => string[];
  forInterest: (interestId: string) => string[];
  general: string[];
}

/** One suggestion from the bio, then one for each interest in turn, then general ones. */
function chooseSuggestions(input: TopicInput, templates: Templates): string[] {
  const listUnused = (texts: string[]) =>
    rotateRandomly(texts.filter((text) => !isCoveredByDraft(text, input.draft)));

  const excerpt = findBioExcerpt(input.bio, input.draft);
  const candidates = new Set([
    ...(excerpt ? rotateRandomly(templates.forBio(excerpt)).slice(0, 1) : []),
    ...interleaveLists(
      rotateRandomly(input.interests).map((id) => listUnused(templates.forInterest(id))),
    ),
    ...listUnused(templates.general),
    // Reached only if the draft already covers nearly every template.
    ...templates.general,
  ]);
  return [...candidates].slice(0, suggestionsPerCall);
}

const topicTemplates: Templates = {
  forBio: (excerpt) => [
    `You wrote “${excerpt}”. What is the story behind that?`,
    `Your profile says “${excerpt}”. Would you tell me more?`,
  ],
  forInterest: (id) => (topicsByInterest as Record<string, string[]>)[id] ?? [],
  general: generalTopics,
};

const openingLineTemplates: Templates = {
  forBio: (excerpt) => [
    `I read “${excerpt}” on your profile and knew I wanted to write to you.`,
    `One line of yours has stayed with me: “${excerpt}”.`,
  ],
  forInterest(id) {
    const name = getCatalogueName(interests, id);
    const isAcronym = name === name.toUpperCase();
    const subject = isAcronym ? name : name.toLowerCase();
    return [
      `Anyone who makes time for ${subject} must have stories, and I hope to hear one.`,
      `I saw ${subject} among your interests, and I have been saving up questions since.`,
    ];
  },
  general: generalOpeningLines,
};

export const templateTopicEngine: TopicEngine = {
  providerName: 'a set of templates on this server',
  suggestTopics: (input) => Promise.resolve({ topics: chooseSuggestions(input, topicTemplates) }),
  suggestOpeningLines: (input) =>
    Promise.resolve({ lines: chooseSuggestions(input, openingLineTemplates) }),
};
