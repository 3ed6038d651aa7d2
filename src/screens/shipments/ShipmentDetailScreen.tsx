import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TeamScreenProps } from '@/app/routes';
import { AppText } from '@/components/AppText';
import { RowCard } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { EmptyState } from '@/components/EmptyState';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { ReadOnlyNotice } from '@/components/ReadOnlyNotice';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SHIPMENT_ICON } from '@/components/shipments/shipmentIcon';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { VolumeWell } from '@/components/VolumeWell';
import { SPACING } from '@/constants/theme';
import { formatCalendarDay } from '@/domain/calendarDays';
import { formatCount } from '@/domain/format';
import { findOtherShipment, listConflictingLines, listCountedLines } from '@/domain/shipments';
import { sortNaturally } from '@/domain/text';
import { calculateVolumeTotals } from '@/domain/volumeTotals';
import { useRecord } from '@/hooks/useRecords';
import { useStackAssignments } from '@/hooks/useStackAssignments';
import { useTeam } from '@/hooks/useTeam';

import { ConflictNotice } from './ConflictNotice';
import { ShipmentActions } from './ShipmentActions';
import { ShipmentLineCard } from './ShipmentLineCard';

export function ShipmentDetailScreen({
  route,
  navigation,
}: TeamScreenProps<'ShipmentDetail'>): ReactElement {
  const shipment = useRecord('shipments', route.params.shipmentId);
  const assignments = useStackAssignments();
  const { getMemberName } = useTeam();
  if (!shipment) return <MissingRecordScreen recordName="shipment" />;

  const countedLines = sortNaturally(
    listCountedLines(shipment, assignments),
    ({ number }) => number,
  );
  const lines = [...listConflictingLines(shipment, assignments), ...countedLines];
  return (
    <Screen>
      <ScreenHeader
        overline="Shipment"
        title={shipment.plate}
        onBack={navigation.goBack}
        accessory={<SyncBadge syncState={shipment.syncState} />}
      >
        <VolumeWell {...calculateVolumeTotals(countedLines)} />
      </ScreenHeader>
      <RecordList
        items={lines.map((line) => ({ ...line, id: line.stackId }))}
        renderItem={(line) => (
          <ShipmentLineCard
            line={line}
            otherShipment={findOtherShipment(line.stackId, shipment.id, assignments)}
          />
        )}
        emptyState={
          <EmptyState
            icon={SHIPMENT_ICON}
            title="No stacks on this shipment"
            message="Stacks are added with Edit, or from a stack’s page."
          />
        }
        header={
          <>
            <ShipmentActions shipment={shipment} />
            <ConflictNotice shipment={shipment} />
            <ReadOnlyNotice record={shipment} recordName="shipment" />
            <RowCard>
              <DetailRow label="Date" value={formatCalendarDay(shipment.date)} />
              <DetailRow label="Vehicle plate" value={shipment.plate} />
              <DetailRow label="Destination" value={shipment.destination} />
              <DetailRow label="Recorded by" value={getMemberName(shipment.createdBy)} />
            </RowCard>
            {lines.length > 0 && (
              <AppText variant="label" role="heading" style={styles.listTitle}>
                {formatCount(countedLines.length, 'stack')} on this load
              </AppText>
            )}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ listTitle: { marginTop: SPACING.sm, marginLeft: SPACING.xs } });
