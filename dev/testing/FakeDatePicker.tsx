import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/services/datePicker';

/** Selects the `yyyy-MM-dd` text that a test enters in the input labelled "Date picker". */
export function FakeDatePicker({ initialDay, onSelect }: DatePickerProps): ReactElement {
  return <TextInput accessibilityLabel="Date picker" value={initialDay} onChangeText={onSelect} />;
}
