import { type CSSProperties, type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import type { DatePickerProps } from '@/services/datePicker';

const INPUT_STYLE: CSSProperties = {
  padding: SPACING.lg,
  border: `1px solid ${COLORS.border}`,
  borderRadius: RADIUS.control,
  background: COLORS.input,
  font: '16px system-ui, sans-serif',
};

export function BrowserDatePicker({
  title,
  initialDay,
  onSelect,
  onCancel,
}: DatePickerProps): ReactElement {
  const [day, setDay] = useState(initialDay);
  return (
    <Sheet isVisible title={title} onClose={onCancel}>
      <input
        type="date"
        aria-label="Date picker"
        max="9999-12-31"
        value={day}
        onChange={(event) => setDay(event.target.value)}
        style={INPUT_STYLE}
      />
      <Button label="Done" isDisabled={day === ''} onPress={() => onSelect(day)} />
    </Sheet>
  );
}
