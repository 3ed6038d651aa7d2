import type { ReactElement } from 'react';

import type { TeamScreenProps } from '@/app/routes';
import { AppText } from '@/components/AppText';
import { Card, RowCard } from '@/components/Card';
import { DeleteRecordButton } from '@/components/DeleteRecordButton';
import { DetailRow } from '@/components/DetailRow';
import { ListCard } from '@/components/ListCard';
import { MiniMap } from '@/components/map/MiniMap';
import { formatAccuracy, formatCoordinates } from '@/components/map/positionTexts';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { Notice } from '@/components/Notice';
import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { ReadOnlyNotice } from '@/components/ReadOnlyNotice';
import { Screen, ScrollBody } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { VolumeWell } from '@/components/VolumeWell';
import { PRODUCT_COLORS } from '@/constants/products';
import { formatCount, formatDateTime, joinLabels } from '@/domain/format';
import { describeShipment } from '@/domain/shipments';
import { useCompartments } from '@/hooks/useCompartments';
import { useRecord } from '@/hooks/useRecords';
import { useStackAssignments } from '@/hooks/useStackAssignments';
import { useStackNumberIndex } from '@/hooks/useStackNumberIndex';
import { useTeam } from '@/hooks/useTeam';

import { LogPieceTable } from '../LogPieceTable';
import { StackActions } from './StackActions';
import { StackFacts } from './StackFacts';

export function StackDetailScreen({
  navigation,
  route,
}: TeamScreenProps<'StackDetail'>): ReactElement {
  const { stackId } = route.params;
  const stack = useRecord('stacks', stackId);
  const shipment = useStackAssignments().get(stackId);
  const compartments = useCompartments();
  const numberIndex = useStackNumberIndex();
  const { getMemberName } = useTeam();
  if (!stack) return <MissingRecordScreen recordName="stack" />;

  const { position, pieces } = stack;
  const deletionMessage = shipment
    ? `This stack is already shipped. Its shipment (${describeShipment(shipment)}) keeps it on the load list, but it is deleted for the whole team.`
    : 'It is deleted for the whole team, with its photos.';

  return (
    <Screen>
      <ScreenHeader
        overline={`Compartment ${compartments.getCode(stack.compartmentId)}`}
        title={stack.number}
        onBack={navigation.goBack}
        accessory={<SyncBadge syncState={stack.syncState} />}
      >
        <VolumeWell volumeM3={stack.volumeM3} volumeSter={stack.volumeSter} />
      </ScreenHeader>
      <ScrollBody>
        <StackActions stack={stack} isShipped={shipment !== undefined} />
        <ReadOnlyNotice record={stack} recordName="stack" />
        {numberIndex.isDuplicate(stack) && (
          <Notice
            tone="red"
            title="Duplicate number"
            message="Another stack in this compartment was given this number while offline. Both are kept. Check the paint on the wood, and correct one."
          />
        )}
        {shipment && (
          <ListCard
            icon={{ material: 'truck-delivery-outline' }}
            tone="blue"
            title="In shipment"
            subtitle={describeShipment(shipment)}
            onPress={() => navigation.navigate('ShipmentDetail', { shipmentId: shipment.id })}
          />
        )}
        <StackFacts stack={stack} isShipped={shipment !== undefined} />
        {position && (
          <MiniMap
            position={position}
            color={PRODUCT_COLORS[stack.productType]}
            onPress={() =>
              navigation.popTo('Tabs', { screen: 'Map', params: { center: { ...position } } })
            }
          />
        )}
        {pieces.length > 0 && (
          <Card title={formatCount(pieces.length, 'log piece')}>
            <LogPieceTable pieces={pieces} />
          </Card>
        )}
        {stack.note !== '' && (
          <Card title="Note">
            <AppText selectable>{stack.note}</AppText>
          </Card>
        )}
        <PhotoGallery recordType="stack" recordId={stackId} />
        <RowCard>
          <DetailRow
            label="Position"
            value={
              position
                ? joinLabels(formatCoordinates(position), formatAccuracy(position))
                : 'Not captured'
            }
          />
          <DetailRow label="Recorded by" value={getMemberName(stack.createdBy)} />
          <DetailRow label="Recorded on" value={formatDateTime(stack.createdAt)} />
        </RowCard>
        <DeleteRecordButton
          label="Delete stack"
          collection="stacks"
          record={stack}
          recordName={`stack ${stack.number}`}
          message={deletionMessage}
        />
      </ScrollBody>
    </Screen>
  );
}
