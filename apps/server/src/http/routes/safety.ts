import type { safetyEndpoints } from '@penpal/contract';
import type { Handlers } from '../handler';

export const safetyHandlers: Handlers<typeof safetyEndpoints> = {};
