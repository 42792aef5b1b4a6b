import { milliseconds, type Duration } from 'date-fns';

/** Runs at real speed from an adjustable offset, so that rows still get distinct times. */
export function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance(duration: Duration) {
      offsetMs += milliseconds(duration);
    },
    set(time: string | Date) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
  };
}
