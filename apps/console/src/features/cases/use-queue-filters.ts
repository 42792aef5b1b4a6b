import { queueStatuses, reportReasons, reportTargetTypes } from '@penpal/contract';
import { useUrlFilter } from '../../ui/url-filter';

export function useQueueFilters() {
  return {
    status: useUrlFilter('status', queueStatuses),
    targetType: useUrlFilter('targetType', reportTargetTypes),
    reason: useUrlFilter('reason', reportReasons),
  };
}

export type QueueFilters = ReturnType<typeof useQueueFilters>;
