import type { endpoints } from '@penpal/contract';
import { listPicks } from '../../features/picks/list-picks';
import type { Handlers } from '../handler';
import { accountHandlers } from './accounts';
import { letterHandlers } from './letters';
import { profileHandlers } from './profile';
import { getServiceInfo } from './service';
import { appleHandlers } from './apple';
import { deskHandlers } from './desk';
import { exportHandlers } from './export';
import { ideaHandlers } from './ideas';
import { letterboxHandlers } from './letterbox';
import { premiumHandlers } from './premium';
import { pushHandlers } from './push';
import { safetyHandlers } from './safety';
import { squareHandlers } from './square';
import { staffHandlers } from './staff';
import { styleHandlers } from './styles';

export const handlers: Handlers<typeof endpoints> = {
  ...accountHandlers,
  ...letterHandlers,
  ...profileHandlers,
  ...appleHandlers,
  ...deskHandlers,
  ...exportHandlers,
  ...ideaHandlers,
  ...letterboxHandlers,
  ...premiumHandlers,
  ...pushHandlers,
  ...safetyHandlers,
  ...squareHandlers,
  ...staffHandlers,
  ...styleHandlers,
  getServiceInfo,
  listPicks,
};
