import { endOfDay } from 'date-fns/endOfDay';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subMonths } from 'date-fns/subMonths';

import {
  type CalendarDay,
  formatCalendarDay,
  getCalendarDay,
  parseCalendarDay,
} from '@/domain/calendarDays';

/** Both days are included. */
export interface DayRange {
  firstDay: CalendarDay;
  lastDay: CalendarDay;
}

/** `null` does not filter. */
export interface ReportFilter {
  dayRange: DayRange | null;
  compartmentId: string | null;
}

export const PERIOD_PRESETS = [
  { value: 'today', label: 'Today' },
  { value: 'thisWeek', label: 'This week' },
  { value: 'thisMonth', label: 'This month' },
  { value: 'lastMonth', label: 'Last month' },
  { value: 'thisYear', label: 'This year' },
] as const;

export type PeriodPreset = (typeof PERIOD_PRESETS)[number]['value'];

function createDayRange(start: Date, end: Date): DayRange {
  return { firstDay: getCalendarDay(start), lastDay: getCalendarDay(end) };
}

/** Returns whole periods, so that a shipment dated later this week is in `thisWeek`. */
export function getPresetRange(preset: PeriodPreset, today: CalendarDay): DayRange {
  const now = parseCalendarDay(today);
  switch (preset) {
    case 'today':
      return createDayRange(now, now);
    case 'thisWeek':
      return createDayRange(startOfISOWeek(now), endOfISOWeek(now));
    case 'thisMonth':
      return createDayRange(startOfMonth(now), endOfMonth(now));
    case 'lastMonth':
      return getPresetRange('thisMonth', getCalendarDay(subMonths(now, 1)));
    case 'thisYear':
      return createDayRange(startOfYear(now), endOfYear(now));
  }
}

/** Sets one end of `range`, and moves the other end with it if the two would cross. */
export function setRangeEnd(range: DayRange, end: keyof DayRange, day: CalendarDay): DayRange {
  const changedRange = { ...range, [end]: day };
  return changedRange.firstDay <= changedRange.lastDay
    ? changedRange
    : { firstDay: day, lastDay: day };
}

export function isDayInRange(day: CalendarDay, range: DayRange | null): boolean {
  return range === null || (range.firstDay <= day && day <= range.lastDay);
}

/** Returns the first and last epoch millisecond of `range` in the device's time zone. */
export function getRangeTimestamps(range: DayRange | null): { start: number; end: number } {
  if (range === null) return { start: -Infinity, end: Infinity };
  return {
    start: parseCalendarDay(range.firstDay).getTime(),
    end: endOfDay(parseCalendarDay(range.lastDay)).getTime(),
  };
}

export function formatDayRange(range: DayRange | null, formatDay = formatCalendarDay): string {
  if (range === null) return 'All dates';
  const { firstDay, lastDay } = range;
  return firstDay === lastDay
    ? formatDay(firstDay)
    : `${formatDay(firstDay)} to ${formatDay(lastDay)}`;
}
