import type { staffEndpoints } from '@penpal/contract';
import type { Handlers } from '../handler';

export const staffHandlers: Handlers<typeof staffEndpoints> = {};
