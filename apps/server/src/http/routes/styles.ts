import type { styleEndpoints } from '@penpal/contract';
import { listStyles } from '../../features/styles/style-items';
import type { Handlers } from '../handler';

export const styleHandlers: Handlers<typeof styleEndpoints> = { listStyles };
