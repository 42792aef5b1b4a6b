import { useEffect } from 'react';

/** The retry interval while the device's clock is ahead of the server's. */
const minDelayMs = 5000;

interface RefetchableQuery {
  dataUpdatedAt: number;
  refetch: () => unknown;
}

/** Refetches a query when `time`, an ISO 8601 time in its response, has come. */
export function useRefetchAt(
  { dataUpdatedAt, refetch }: RefetchableQuery,
  time: string | undefined,
): void {
  useEffect(() => {
    if (!time) return;
    const timer = setTimeout(
      () => void refetch(),
      Math.max(Date.parse(time) - Date.now(), minDelayMs),
    );
    return () => clearTimeout(timer);
  }, [time, dataUpdatedAt, refetch]);
}
