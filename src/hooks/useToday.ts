import { useEffect, useState } from 'react';

import { type CalendarDay, getCalendarDay } from '@/domain/calendarDays';

import { useServices } from './useServices';

/** Returns the current day, and updates it when the app returns to the foreground. */
export function useToday(): CalendarDay {
  const { clock, connectivity } = useServices();
  const [today, setToday] = useState(() => getCalendarDay(clock.now()));
  useEffect(
    () => connectivity.subscribeToForeground(() => setToday(getCalendarDay(clock.now()))),
    [clock, connectivity],
  );
  return today;
}
