import { type ReactElement, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { type CalendarDay, formatCalendarDay } from '@/domain/calendarDays';
import { useServices } from '@/hooks/useServices';

import { SelectField } from './SelectField';

interface DateFieldProps {
  label: string;
  value: CalendarDay;
  onChange: (day: CalendarDay) => void;
  style?: StyleProp<ViewStyle>;
}

/** A field that opens the system's date picker. */
export function DateField({ label, value, onChange, style }: DateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectDay(day: CalendarDay): void {
    setIsPickerOpen(false);
    onChange(day);
  }

  return (
    <View style={style}>
      <SelectField
        label={label}
        value={formatCalendarDay(value)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          title={label}
          initialDay={value}
          onSelect={selectDay}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
