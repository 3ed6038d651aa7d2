import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionTiles } from '@/components/ActionTiles';
import { ExportStatus } from '@/components/reports/ExportStatus';
import { SPACING } from '@/constants/theme';
import { formatCount } from '@/domain/format';
import { canDeleteRecord, canEditRecord } from '@/domain/permissions';
import type { Shipment } from '@/domain/records';
import { assignStacksToShipments } from '@/domain/shipments';
import { useDeleteRecord } from '@/hooks/useDeleteRecord';
import { useReportExport } from '@/hooks/useReportExport';
import { useReportSource } from '@/hooks/useReportSource';
import { useServices } from '@/hooks/useServices';
import { useTeam } from '@/hooks/useTeam';
import { createLoadList } from '@/reports/createReport';

export function ShipmentActions({ shipment }: { shipment: Shipment }): ReactElement {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { team, user } = useTeam();
  const source = useReportSource();
  const deleteRecord = useDeleteRecord();
  const { state: exportState, startExport } = useReportExport();

  function deleteShipment(): void {
    const remainingAssignments = assignStacksToShipments(
      source.shipments.filter(({ id }) => id !== shipment.id),
    );
    const returnedCount = shipment.lines.filter(
      ({ stackId }) => !remainingAssignments.has(stackId),
    ).length;
    void deleteRecord({
      collection: 'shipments',
      id: shipment.id,
      recordName: `shipment ${shipment.plate}`,
      message: `It is deleted for the whole team, and ${formatCount(returnedCount, 'stack returns', 'stacks return')} to stock.`,
    });
  }

  return (
    <View style={styles.actions}>
      <ActionTiles
        actions={[
          {
            label: 'Edit',
            icon: 'create-outline',
            tone: 'green',
            isDisabled: !canEditRecord(shipment, user.id),
            onPress: () => navigation.navigate('ShipmentEditor', { shipmentId: shipment.id }),
          },
          {
            label: 'Share load list',
            icon: 'share-outline',
            tone: 'blue',
            isDisabled: exportState.status === 'running',
            onPress: () => void startExport(createLoadList(shipment, source, clock.now()), 'pdf'),
          },
          {
            label: 'Delete',
            icon: 'trash-outline',
            tone: 'red',
            isDisabled: !canDeleteRecord(shipment, user.id, team),
            onPress: deleteShipment,
          },
        ]}
      />
      <ExportStatus state={exportState} />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.sm, marginBottom: SPACING.xs } });
