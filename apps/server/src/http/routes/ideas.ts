import type { ideaEndpoints } from '@penpal/contract';
import { grantAiConsent, withdrawAiConsent } from '../../features/ideas/consent';
import { suggestOpeningLines, suggestTopics } from '../../features/ideas/suggest-ideas';
import type { Handlers } from '../handler';

export const ideaHandlers: Handlers<typeof ideaEndpoints> = {
  grantAiConsent,
  withdrawAiConsent,
  suggestTopics,
  suggestOpeningLines,
};
