import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { formatCalendarDay } from '@/domain/calendarDays';
import { formatCount, formatVolume, joinLabels } from '@/domain/format';
import { canEditRecord } from '@/domain/permissions';
import type { Shipment, Stack } from '@/domain/records';
import { addShipmentLine } from '@/domain/shipmentForm';
import { describeShipment, sortNewestFirst } from '@/domain/shipments';
import { useToast } from '@/hooks/useFeedback';
import { useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { useStackAssignments } from '@/hooks/useStackAssignments';
import { useTeamSession } from '@/hooks/useTeamSession';

import { SHIPMENT_ICON } from './shipmentIcon';

interface ShipmentChoicesProps {
  stack: Stack;
  onClose: () => void;
}

export function AddToShipmentSheet({
  stack,
  isVisible,
  onClose,
}: ShipmentChoicesProps & { isVisible: boolean }): ReactElement {
  const shipment = useStackAssignments().get(stack.id);
  return (
    <Sheet
      title="Add to shipment"
      subtitle={joinLabels(`Stack ${stack.number}`, `${formatVolume(stack.volumeM3)} m³`)}
      isVisible={isVisible}
      onClose={onClose}
    >
      {shipment ? (
        <Notice
          tone="blue"
          title="Already shipped"
          message={`This stack is on ${describeShipment(shipment)}. To move it, first remove it from that shipment.`}
        />
      ) : (
        <ShipmentChoices stack={stack} onClose={onClose} />
      )}
    </Sheet>
  );
}

function ShipmentChoices({ stack, onClose }: ShipmentChoicesProps): ReactElement {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { records, user } = useTeamSession();
  const toast = useToast();
  const isSaving = useRef(false);
  const ownShipments = sortNewestFirst(
    useRecords('shipments').filter((shipment) => canEditRecord(shipment, user.id)),
  );

  function openNewShipment(): void {
    onClose();
    navigation.navigate('ShipmentEditor', { stackId: stack.id });
  }

  async function addStack({ id, plate }: Shipment): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    try {
      await records.updateRecord('shipments', id, ({ lines }) => ({
        lines: addShipmentLine(lines, stack, clock.now()),
      }));
      onClose();
      toast.showSuccess(`Added ${stack.number} to ${plate}`);
    } catch (error) {
      toast.showError(`Could not add ${stack.number}.`, error);
    }
    isSaving.current = false;
  }

  return (
    <>
      <MenuRow
        icon="add"
        title="New shipment"
        subtitle="Start a load with this stack"
        onPress={openNewShipment}
      />
      {ownShipments.length > 0 && <AppText variant="label">Your shipments</AppText>}
      <FlatList
        data={ownShipments}
        style={styles.list}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <MenuRow
            icon={SHIPMENT_ICON}
            tone="amber"
            title={joinLabels(item.plate, item.destination)}
            subtitle={joinLabels(
              formatCalendarDay(item.date),
              formatCount(item.lines.length, 'stack'),
            )}
            onPress={() => void addStack(item)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 0 } });
