import { useState, type ReactElement } from 'react';

import type { TeamScreenProps } from '@/app/routes';
import { ActionTiles } from '@/components/ActionTiles';
import { AppText } from '@/components/AppText';
import { Card, RowCard } from '@/components/Card';
import { DeleteRecordButton } from '@/components/DeleteRecordButton';
import { DetailRow } from '@/components/DetailRow';
import { MiniMap } from '@/components/map/MiniMap';
import { formatAccuracy, formatCoordinates } from '@/components/map/positionTexts';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { AddPhotoSheet } from '@/components/photos/AddPhotoSheet';
import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { ReadOnlyNotice } from '@/components/ReadOnlyNotice';
import { Screen, ScrollBody } from '@/components/Screen';
import { MAX_SHRINKING_TITLE_LENGTH, ScreenHeader } from '@/components/ScreenHeader';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { formatDateTime, joinLabels } from '@/domain/format';
import { canEditRecord } from '@/domain/permissions';
import { useContainingFeature } from '@/hooks/useContainingFeature';
import { useOpenDirections } from '@/hooks/useOpenDirections';
import { useRecord } from '@/hooks/useRecords';
import { useTeam } from '@/hooks/useTeam';

const RECORD_NAME = 'field point';

export function FieldPointDetailScreen({
  navigation,
  route,
}: TeamScreenProps<'FieldPointDetail'>): ReactElement {
  const { fieldPointId } = route.params;
  const { user, getMemberName } = useTeam();
  const point = useRecord('fieldPoints', fieldPointId);
  const feature = useContainingFeature(point?.position ?? null);
  const openDirections = useOpenDirections();
  const [isAddingPhoto, setIsAddingPhoto] = useState(false);

  if (!point) return <MissingRecordScreen recordName={RECORD_NAME} />;
  const { label, note, position } = point;
  // The header may truncate a long label, so a card repeats it in full.
  const isLabelLong = label.length > MAX_SHRINKING_TITLE_LENGTH;

  function showOnMap(): void {
    navigation.popTo('Tabs', { screen: 'Map', params: { center: { ...position } } });
  }

  return (
    <Screen>
      <ScreenHeader
        overline="Field point"
        title={label}
        onBack={navigation.goBack}
        accessory={<SyncBadge syncState={point.syncState} />}
      />
      <ScrollBody>
        <ActionTiles
          actions={[
            {
              label: 'Edit',
              icon: 'create-outline',
              tone: 'green',
              isDisabled: !canEditRecord(point, user.id),
              onPress: () => navigation.navigate('FieldPointEditor', { fieldPointId }),
            },
            {
              label: 'Add photo',
              icon: 'camera-outline',
              tone: 'green',
              onPress: () => setIsAddingPhoto(true),
            },
            {
              label: 'Navigate',
              icon: 'navigate-outline',
              tone: 'blue',
              onPress: () => openDirections(position),
            },
            { label: 'Show on map', icon: 'map-outline', tone: 'amber', onPress: showOnMap },
          ]}
        />
        <ReadOnlyNotice record={point} recordName={RECORD_NAME} />
        {(isLabelLong || note !== '') && (
          <Card title={isLabelLong ? label : 'Note'}>
            {note !== '' && <AppText selectable>{note}</AppText>}
          </Card>
        )}
        <MiniMap position={position} onPress={showOnMap} />
        <PhotoGallery recordType="point" recordId={fieldPointId} />
        <RowCard>
          <DetailRow label="Position" value={formatCoordinates(position)} />
          <DetailRow label="Accuracy" value={formatAccuracy(position) ?? 'Chosen on the map'} />
          {feature && (
            <DetailRow label="Inside" value={joinLabels(feature.name, feature.layerName)} />
          )}
          <DetailRow label="Recorded by" value={getMemberName(point.createdBy)} />
          <DetailRow label="Recorded on" value={formatDateTime(point.createdAt)} />
        </RowCard>
        <DeleteRecordButton
          label="Delete field point"
          collection="fieldPoints"
          record={point}
          recordName={RECORD_NAME}
          message={`“${label}” and its photos are removed for everyone in your team.`}
        />
      </ScrollBody>
      <AddPhotoSheet
        recordType="point"
        recordId={fieldPointId}
        isVisible={isAddingPhoto}
        onClose={() => setIsAddingPhoto(false)}
      />
    </Screen>
  );
}
