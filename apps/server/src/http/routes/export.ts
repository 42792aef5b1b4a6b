import type { exportEndpoints } from '@penpal/contract';
import type { Handlers } from '../handler';

export const exportHandlers: Handlers<typeof exportEndpoints> = {};
