import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Modal, Platform, Pressable, StyleSheet, Text, View } from 'react-native';

import { COLORS, RADIUS, SPACING, TOUCH_TARGET, TYPOGRAPHY } from '@/constants/theme';
import { getCalendarDay, parseCalendarDay } from '@/domain/calendarDays';

import type { DatePickerProps } from '../datePicker';

/** Uses the imperative API: the component reopens the dialog whenever a callback changes. */
function AndroidDatePicker({ initialDay, onSelect, onCancel }: DatePickerProps): null {
  const selectDate = useEffectEvent((date: Date) => onSelect(getCalendarDay(date)));
  const cancelSelection = useEffectEvent(() => onCancel());
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseCalendarDay(initialDay),
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => cancelSelection(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [initialDay]);
  return null;
}

function DialogButton({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  return (
    <Pressable
      accessibilityRole="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressedButton]}
    >
      <Text style={styles.buttonLabel}>{label}</Text>
    </Pressable>
  );
}

/** iOS has a calendar view but no date dialog. */
function IosDatePicker({ title, initialDay, onSelect, onCancel }: DatePickerProps): ReactElement {
  const [date, setDate] = useState(() => parseCalendarDay(initialDay));
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View accessibilityViewIsModal style={styles.dialog}>
          <Text accessibilityRole="header" style={styles.title}>
            {title}
          </Text>
          <DateTimePicker
            mode="date"
            display="inline"
            themeVariant="light"
            accentColor={COLORS.primary}
            value={date}
            onValueChange={(_event, selectedDate) => setDate(selectedDate)}
          />
          <View style={styles.buttons}>
            <DialogButton label="Cancel" onPress={onCancel} />
            <DialogButton label="Done" onPress={() => onSelect(getCalendarDay(date))} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

export const DeviceDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.backdrop,
  },
  dialog: { padding: SPACING.md, borderRadius: RADIUS.sheet, backgroundColor: COLORS.surface },
  title: { ...TYPOGRAPHY.heading, margin: SPACING.sm, color: COLORS.text },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end' },
  button: {
    minHeight: TOUCH_TARGET.standard,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.control,
  },
  pressedButton: { backgroundColor: COLORS.highlight },
  buttonLabel: { ...TYPOGRAPHY.rowTitle, color: COLORS.primary },
});
