import type { squareEndpoints } from '@penpal/contract';
import type { Handlers } from '../handler';

export const squareHandlers: Handlers<typeof squareEndpoints> = {};
