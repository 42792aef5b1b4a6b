import type { letterboxEndpoints } from '@penpal/contract';
import type { Handlers } from '../handler';

export const letterboxHandlers: Handlers<typeof letterboxEndpoints> = {};
