import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SPACING } from '@/constants/theme';
import { formatCount } from '@/domain/format';
import { useRecords } from '@/hooks/useRecords';
import { listSubjectPhotos, type PhotoSubject } from '@/sync/photos/photoRecords';

import { AddPhotoSheet } from './AddPhotoSheet';
import { AddPhotoTile, PhotoTile } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';
import { UploadNotice } from './UploadNotice';

/** The "Photos" card of a stack or field point. Any member may add a photo. */
export function PhotoGallery({ recordType, recordId }: PhotoSubject): ReactElement {
  const teamPhotos = useRecords('photos');
  const photos = useMemo(
    () => listSubjectPhotos(teamPhotos, { recordType, recordId }),
    [teamPhotos, recordType, recordId],
  );
  const [isAdding, setIsAdding] = useState(false);
  const [viewedPhotoId, setViewedPhotoId] = useState<string | null>(null);
  const viewedPhoto = photos.find(({ id }) => id === viewedPhotoId);
  const countLabel = photos.length === 0 ? 'None yet' : formatCount(photos.length, 'photo');

  return (
    <Card title="Photos" accessory={<AppText variant="secondary">{countLabel}</AppText>}>
      <View style={styles.grid}>
        <View style={styles.cell}>
          <AddPhotoTile onPress={() => setIsAdding(true)} />
        </View>
        {photos.map((photo, index) => (
          <View key={photo.id} style={styles.cell}>
            <PhotoTile
              photo={photo}
              label={`Photo ${index + 1}`}
              onPress={() => setViewedPhotoId(photo.id)}
            />
          </View>
        ))}
      </View>
      <UploadNotice photos={photos} />
      <AddPhotoSheet
        recordType={recordType}
        recordId={recordId}
        isVisible={isAdding}
        onClose={() => setIsAdding(false)}
      />
      {viewedPhoto && (
        <PhotoViewer
          photo={viewedPhoto}
          photos={photos}
          onSelect={({ id }) => setViewedPhotoId(id)}
          onClose={() => setViewedPhotoId(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', padding: SPACING.xs },
});
