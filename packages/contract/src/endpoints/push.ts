import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { emptySchema } from '../schemas';

const pushDeviceSchema = z.object({
  platform: z.enum(['ios', 'android']),
  /** The APNs or FCM token of the installation. */
  token: z
    .string()
    .trim()
    .regex(/^[\w:-]{1,1024}$/, 'This is not an APNs or FCM device token.'),
});
export type PushDevice = z.infer<typeof pushDeviceSchema>;

export const pushEndpoints = {
  /** Sends this session's notifications to a device, until the session ends. */
  registerPushDevice: {
    method: 'PUT',
    path: '/me/push-device',
    access: 'member',
    input: pushDeviceSchema,
    output: emptySchema,
  },
  unregisterPushDevice: {
    method: 'DELETE',
    path: '/me/push-device',
    access: 'member',
    input: emptySchema,
    output: emptySchema,
  },
} as const satisfies Endpoints;
