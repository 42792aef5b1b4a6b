import type { styleEndpoints } from '@penpal/contract';
import type { Handlers } from '../handler';

export const styleHandlers: Handlers<typeof styleEndpoints> = {};
