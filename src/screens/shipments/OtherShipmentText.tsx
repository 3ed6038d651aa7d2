import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { TONES } from '@/constants/theme';
import { formatCalendarDay } from '@/domain/calendarDays';
import type { Shipment } from '@/domain/records';

/** Names the shipment that already has a stack. Renders nothing without one. */
export function OtherShipmentText({
  shipment,
}: {
  shipment: Shipment | undefined;
}): ReactElement | null {
  if (!shipment) return null;
  return (
    <AppText variant="secondary" color={TONES.red.foreground} numberOfLines={3}>
      {`Already on ${shipment.plate}\n${formatCalendarDay(shipment.date)}`}
    </AppText>
  );
}
