import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Figure } from '@/components/Figure';
import { ListCard } from '@/components/ListCard';
import { SHIPMENT_ICON } from '@/components/shipments/shipmentIcon';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Tag } from '@/components/Tag';
import { formatCalendarDay } from '@/domain/calendarDays';
import { formatCount, formatVolume, joinLabels } from '@/domain/format';
import type { LocalRecord } from '@/domain/records';
import { describeShipment, listCountedLines } from '@/domain/shipments';
import { calculateVolumeTotals } from '@/domain/volumeTotals';
import { useStackAssignments } from '@/hooks/useStackAssignments';

export function ShipmentCard({ shipment }: { shipment: LocalRecord<'shipments'> }): ReactElement {
  const navigation = useNavigation();
  const { stackCount, volumeM3 } = calculateVolumeTotals(
    listCountedLines(shipment, useStackAssignments()),
  );
  const hasConflict = stackCount < shipment.lines.length;
  return (
    <ListCard
      icon={SHIPMENT_ICON}
      tone={hasConflict ? 'red' : 'amber'}
      title={shipment.plate}
      subtitle={shipment.destination}
      accessibilityLabel={joinLabels(
        describeShipment(shipment),
        `${formatVolume(volumeM3)} m³`,
        hasConflict && 'Conflict',
      )}
      onPress={() => navigation.navigate('ShipmentDetail', { shipmentId: shipment.id })}
      accessory={
        <>
          <Figure value={formatVolume(volumeM3)} unit="m³" />
          <SyncBadge syncState={shipment.syncState} />
          {hasConflict && <Tag tone="red" icon="warning-outline" label="Conflict" />}
        </>
      }
    >
      <AppText variant="secondary">
        {joinLabels(formatCalendarDay(shipment.date), formatCount(stackCount, 'stack'))}
      </AppText>
    </ListCard>
  );
}
