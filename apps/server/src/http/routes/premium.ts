import type { premiumEndpoints } from '@penpal/contract';
import { getSubscription } from '../../features/premium/get-subscription';
import {
  receiveStoreNotification,
  submitPurchase,
} from '../../features/premium/receive-store-events';
import type { Handlers } from '../handler';

export const premiumHandlers: Handlers<typeof premiumEndpoints> = {
  submitPurchase,
  getSubscription,
  receiveStoreNotification,
};
