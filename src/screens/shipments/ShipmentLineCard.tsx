import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { StackRow } from '@/components/StackRow';
import { Tag } from '@/components/Tag';
import type { Shipment, ShipmentLine } from '@/domain/records';
import { useRecordCollection } from '@/hooks/useRecords';

import { OtherShipmentText } from './OtherShipmentText';

interface ShipmentLineCardProps {
  line: ShipmentLine;
  /** The shipment that took the line's stack first, if there is one. */
  otherShipment: Shipment | undefined;
}

export function ShipmentLineCard({ line, otherShipment }: ShipmentLineCardProps): ReactElement {
  const navigation = useNavigation();
  const stack = useRecordCollection('stacks').get(line.stackId);
  const canOpenStack = stack !== undefined && !stack.deleted;
  return (
    <StackRow
      stack={line}
      onPress={
        canOpenStack
          ? () => navigation.navigate('StackDetail', { stackId: line.stackId })
          : undefined
      }
      badge={
        <>
          {otherShipment && <Tag tone="red" icon="warning-outline" label="Not counted" />}
          {stack?.deleted && <Tag tone="neutral" label="Stack deleted" />}
          {canOpenStack && stack.volumeM3 !== line.volumeM3 && (
            <Tag tone="neutral" label="Edited since" />
          )}
        </>
      }
    >
      <OtherShipmentText shipment={otherShipment} />
    </StackRow>
  );
}
