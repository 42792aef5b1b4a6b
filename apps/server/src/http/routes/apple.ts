import type { appleEndpoints } from '@penpal/contract';
import type { Handlers } from '../handler';

export const appleHandlers: Handlers<typeof appleEndpoints> = {};
