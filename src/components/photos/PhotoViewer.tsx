import type { ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { FeedbackHost } from '@/components/feedback/FeedbackHost';
import { IconButton } from '@/components/IconButton';
import { Tag } from '@/components/Tag';
import { COLORS, SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { formatDateTime } from '@/domain/format';
import { canDeleteRecord } from '@/domain/permissions';
import type { Photo } from '@/domain/records';
import { useConfirm, useModalBackHandler, useToast } from '@/hooks/useFeedback';
import { useTeam } from '@/hooks/useTeam';
import { useTeamSession } from '@/hooks/useTeamSession';

import { FullSizePhoto } from './FullSizePhoto';
import { useUploadTag } from './useUploadTag';
import { ZoomableView } from './ZoomableView';

interface PhotoViewerProps {
  /** The element of `photos` to show. */
  photo: Photo;
  photos: readonly Photo[];
  onSelect: (photo: Photo) => void;
  onClose: () => void;
}

export function PhotoViewer({ photo, photos, onSelect, onClose }: PhotoViewerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { team, user, getMemberName } = useTeam();
  const { records } = useTeamSession();
  const handleBackButton = useModalBackHandler(onClose);
  const confirm = useConfirm();
  const toast = useToast();
  const uploadTag = useUploadTag(photo);
  const index = photos.indexOf(photo);

  function selectNeighbor(step: 1 | -1): void {
    const neighbor = photos[index + step];
    if (neighbor) onSelect(neighbor);
  }

  async function deletePhoto(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete photo?',
      message: 'It is removed for everyone in your team and cannot be restored.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await records.deleteRecord('photos', photo.id);
      onClose();
      toast.showSuccess('Deleted photo');
    } catch (error) {
      toast.showError('Could not delete the photo.', error);
    }
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={handleBackButton}
    >
      {/* On Android a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View style={styles.bar}>
          <IconButton icon="close" label="Close" variant="header" onPress={onClose} />
          <View style={styles.titles}>
            <AppText variant="rowTitle" color={COLORS.onPrimary} numberOfLines={1}>
              {getMemberName(photo.createdBy)}
            </AppText>
            <AppText variant="secondary" color={COLORS.onPrimarySecondary}>
              {formatDateTime(photo.takenAt)}
            </AppText>
          </View>
          {canDeleteRecord(photo, user.id, team) && (
            <IconButton
              icon="trash-outline"
              label="Delete photo"
              variant="header"
              onPress={() => void deletePhoto()}
            />
          )}
        </View>
        <ZoomableView key={photo.id} onSwipe={selectNeighbor}>
          <FullSizePhoto photo={photo} />
        </ZoomableView>
        <View style={styles.bar}>
          <IconButton
            icon="chevron-back"
            label="Previous photo"
            variant="header"
            isDisabled={index === 0}
            onPress={() => selectNeighbor(-1)}
          />
          <View style={styles.summary}>
            <AppText variant="bodyStrong" color={COLORS.onPrimary}>
              {`${index + 1} of ${photos.length}`}
            </AppText>
            <Tag {...uploadTag} />
          </View>
          <IconButton
            icon="chevron-forward"
            label="Next photo"
            variant="header"
            isDisabled={index === photos.length - 1}
            onPress={() => selectNeighbor(1)}
          />
        </View>
      </GestureHandlerRootView>
      <FeedbackHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: COLORS.photoBackdrop },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.md,
  },
  titles: { flex: 1 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
});
