import type { endpoints } from '@penpal/contract';
import { listPicks } from '../../features/picks/list-picks';
import type { Handlers } from '../handler';
import { accountHandlers } from './accounts';
import { letterHandlers } from './letters';
import { profileHandlers } from './profile';
import { getServiceInfo } from './service';

export const handlers: Handlers<typeof endpoints> = {
  ...accountHandlers,
  ...letterHandlers,
  ...profileHandlers,
  getServiceInfo,
  listPicks,
};
