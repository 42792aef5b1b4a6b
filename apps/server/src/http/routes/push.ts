import type { pushEndpoints } from '@penpal/contract';
import type { Handlers } from '../handler';

export const pushHandlers: Handlers<typeof pushEndpoints> = {};
