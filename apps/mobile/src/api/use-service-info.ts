import { useApiQuery } from './queries';

/** The operator's details and the features that are on. Undefined until it has loaded once. */
export function useServiceInfo() {
  return useApiQuery('getServiceInfo', {}, { staleTime: 60 * 60 * 1000 }).data;
}
