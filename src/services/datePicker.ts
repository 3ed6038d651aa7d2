import type { CalendarDay } from '@/domain/calendarDays';

/** A date picker is a dialog that is open for as long as it is mounted. */
export interface DatePickerProps {
  title: string;
  initialDay: CalendarDay;
  onSelect(day: CalendarDay): void;
  onCancel(): void;
}
