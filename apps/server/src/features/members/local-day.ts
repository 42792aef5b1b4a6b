import { tzOffset } from '@date-fns/tz';
import { addMinutes } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';

export interface DaySettings {
  timeZone: string;
  /** The local day that was running when `timeZone` last changed, and when it ends. */
  pinnedDate: string | null;
  pinnedUntil: Date | null;
}

export interface LocalDay {
  /** YYYY-MM-DD. */
  date: string;
  endsAt: Date;
}

export function getDateInZone(time: Date, timeZone: string): string {
  return addMinutes(time, tzOffset(timeZone, time)).toISOString().slice(0, 10);
}

function getNextDate(date: string): string {
  return new Date(Date.parse(date) + millisecondsInDay).toISOString().slice(0, 10);
}

/** The first instant of `date` in `timeZone`, also where a clock change skips or repeats 00:00. */
export function getStartOfDate(date: string, timeZone: string): Date {
  const utcMidnight = Date.parse(date);
  const getMidnightAtOffsetOf = (time: number) =>
    addMinutes(utcMidnight, -tzOffset(timeZone, new Date(time)));
  const candidates = [
    getMidnightAtOffsetOf(utcMidnight - millisecondsInDay),
    getMidnightAtOffsetOf(utcMidnight + millisecondsInDay),
  ].filter((candidate) => getDateInZone(candidate, timeZone) >= date);
  return new Date(Math.min(...candidates.map(Number)));
}

/** A new zone applies once the pinned day ends, and never leads back to a date that is over. */
export function getLocalDay(settings: DaySettings, now: Date): LocalDay {
  const { timeZone, pinnedDate, pinnedUntil } = settings;
  if (pinnedDate && pinnedUntil && now < pinnedUntil) {
    return { date: pinnedDate, endsAt: pinnedUntil };
  }
  const zoneDate = getDateInZone(now, timeZone);
  const date = pinnedDate && zoneDate <= pinnedDate ? getNextDate(pinnedDate) : zoneDate;
  return { date, endsAt: getStartOfDate(getNextDate(date), timeZone) };
}

export function changeTimeZone(settings: DaySettings, timeZone: string, now: Date): DaySettings {
  const { date, endsAt } = getLocalDay(settings, now);
  return { timeZone, pinnedDate: date, pinnedUntil: endsAt };
}
