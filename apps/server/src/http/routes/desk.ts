import type { deskEndpoints } from '@penpal/contract';
import type { Handlers } from '../handler';

export const deskHandlers: Handlers<typeof deskEndpoints> = {};
