import type { exportEndpoints } from '@penpal/contract';
import { exportData } from '../../features/export/export-data';
import type { Handlers } from '../handler';

export const exportHandlers: Handlers<typeof exportEndpoints> = {
  exportData,
};
