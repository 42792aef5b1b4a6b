import type { pushEndpoints } from '@penpal/contract';
import { registerPushDevice, unregisterPushDevice } from '../../features/push/push-devices';
import type { Handlers } from '../handler';

export const pushHandlers: Handlers<typeof pushEndpoints> = {
  registerPushDevice,
  unregisterPushDevice,
};
