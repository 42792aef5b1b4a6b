import type { ideaEndpoints } from '@penpal/contract';
import type { Handlers } from '../handler';

export const ideaHandlers: Handlers<typeof ideaEndpoints> = {};
