import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import { formatDate } from './format';

/** A day in the device's time zone, as `yyyy-MM-dd`. String order is chronological order. */
export type CalendarDay = string;

export function getCalendarDay(date: number | Date): CalendarDay {
  return formatISO(date, { representation: 'date' });
}

/** Returns the local start of `day`. `new Date(day)` would return the start in UTC. */
export function parseCalendarDay(day: CalendarDay): Date {
  return parseISO(day);
}

export function formatCalendarDay(day: CalendarDay): string {
  return formatDate(parseCalendarDay(day));
}
