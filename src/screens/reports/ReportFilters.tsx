import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { ChipRow } from '@/components/Chip';
import { DateField } from '@/components/DateField';
import { FilterChip } from '@/components/FilterChip';
import { CompartmentFilterChip } from '@/components/StackFilterChips';
import type { CalendarDay } from '@/domain/calendarDays';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import {
  type DayRange,
  getPresetRange,
  PERIOD_PRESETS,
  type PeriodPreset,
  setRangeEnd,
} from '@/reports/reportFilter';

const PERIOD_OPTIONS = [...PERIOD_PRESETS, { value: 'custom', label: 'Custom dates' }] as const;

/** A preset is kept by name, so that "Today" moves on at midnight. `null` does not filter. */
export interface FilterSelection {
  period: PeriodPreset | DayRange | null;
  compartmentId: string | null;
}

export function getSelectedRange({ period }: FilterSelection, today: CalendarDay): DayRange | null {
  return typeof period === 'string' ? getPresetRange(period, today) : period;
}

interface ReportFiltersProps {
  selection: FilterSelection;
  today: CalendarDay;
  onChange: (selection: FilterSelection) => void;
}

export function ReportFilters({ selection, today, onChange }: ReportFiltersProps): ReactElement {
  const { period, compartmentId } = selection;
  const isRow = !useHasLargeText();
  const customRange = typeof period === 'object' ? period : null;

  function selectPeriod(option: PeriodPreset | 'custom' | null): void {
    const initialRange = getSelectedRange(selection, today) ?? getPresetRange('thisMonth', today);
    onChange({ compartmentId, period: option === 'custom' ? initialRange : option });
  }

  function renderRangeEnd(label: string, range: DayRange, end: keyof DayRange): ReactElement {
    return (
      <DateField
        label={label}
        value={range[end]}
        style={isRow && styles.dateField}
        onChange={(day) => onChange({ compartmentId, period: setRangeEnd(range, end, day) })}
      />
    );
  }

  return (
    <>
      <ChipRow>
        <FilterChip
          label="Period"
          clearLabel="All dates"
          options={PERIOD_OPTIONS}
          value={typeof period === 'string' ? period : customRange && 'custom'}
          onChange={selectPeriod}
        />
        <CompartmentFilterChip
          value={compartmentId}
          onChange={(id) => onChange({ period, compartmentId: id })}
        />
      </ChipRow>
      {customRange && (
        <Card style={isRow && styles.dateFields}>
          {renderRangeEnd('From', customRange, 'firstDay')}
          {renderRangeEnd('To', customRange, 'lastDay')}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dateFields: { flexDirection: 'row' },
  dateField: { flex: 1 },
});
