// Each function takes an ISO 8601 time or a YYYY-MM-DD date, and formats it in the device's zone.
// date-fns is imported by subpath, because Metro would bundle all of its index.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { parseISO } from 'date-fns/parseISO';

/** "8 January 2027" */
export function formatDate(time: string): string {
  return format(parseISO(time), 'd MMMM yyyy');
}

/** "8 January 2027 at 14:30" */
export function formatDateAndTime(time: string): string {
  return format(parseISO(time), "d MMMM yyyy 'at' HH:mm");
}

/** "Friday 8 January" */
export function formatDay(time: string): string {
  return format(parseISO(time), 'EEEE d MMMM');
}

/** "at 14:30", "at midnight", "tomorrow at 09:15" or "on Friday 8 January at 14:30" */
export function formatMoment(time: string): string {
  const dayCount = differenceInCalendarDays(parseISO(time), new Date());
  const clockTime = format(parseISO(time), 'HH:mm');
  if (dayCount === 0) return `at ${clockTime}`;
  if (dayCount === 1) return clockTime === '00:00' ? 'at midnight' : `tomorrow at ${clockTime}`;
  return `on ${formatDay(time)} at ${clockTime}`;
}

/** "today", "yesterday", "5 days ago" or "3 months ago" */
export function formatTimeAgo(time: string): string {
  const dayCount = differenceInCalendarDays(new Date(), parseISO(time));
  if (dayCount <= 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  if (dayCount < 45) return `${dayCount} days ago`;
  return formatDistanceToNowStrict(parseISO(time), { addSuffix: true });
}
