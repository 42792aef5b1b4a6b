import type { ScreeningCategory } from '@penpal/contract';
import * as z from 'zod';
import type { ModerationEngine, ModerationVerdict } from '../services/moderation-engine';
import { AiProviderError, createOpenAiClient, type OpenAiSettings } from './openai-client';

// The self-harm, violence and illicit categories are left out, and so is the provider's overall
// `flagged`: they also match someone who confides what they feel or what was done to them.
const screeningCategoriesByProviderCategory: Record<string, ScreeningCategory[]> = {
  hate: ['hate'],
  'hate/threatening': ['hate', 'threat'],
  harassment: ['harassment'],
  'harassment/threatening': ['threat'],
  sexual: ['sexual'],
  'sexual/minors': ['sexual'],
};

const responseSchema = z.object({
  results: z.tuple([z.object({ categories: z.record(z.string(), z.unknown()) })]),
});

/** Throws unless the response holds a boolean for each category that can refuse a text. */
function parseVerdict(response: unknown): ModerationVerdict {
  const [result] = responseSchema.parse(response).results;
  const categories = Object.entries(screeningCategoriesByProviderCategory)
    .filter(([providerCategory]) => z.boolean().parse(result.categories[providerCategory]))
    .flatMap(([, screeningCategories]) => screeningCategories);
  return { flagged: categories.length > 0, categories: [...new Set(categories)] };
}

export function createOpenAiModerationEngine(settings: OpenAiSettings): ModerationEngine {
  const client = createOpenAiClient(settings);
  return {
    providerName: settings.providerName,
    async check(text, signal) {
      try {
        const request = { model: settings.model, input: text };
        return parseVerdict(await client.moderations.create(request, { signal }));
      } catch (error) {
        throw new AiProviderError(error, signal);
      }
    },
  };
}
