import type { premiumEndpoints } from '@penpal/contract';
import type { Handlers } from '../handler';

export const premiumHandlers: Handlers<typeof premiumEndpoints> = {};
