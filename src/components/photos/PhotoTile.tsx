import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Tag } from '@/components/Tag';
import { Touchable } from '@/components/Touchable';
import { COLORS, RADIUS, SPACING, TONES } from '@/constants/theme';
import type { Photo } from '@/domain/records';

import { MISSING_FILE_TEXTS } from './missingFileTexts';
import { usePhotoFile } from './usePhotoFile';
import { useUploadTag } from './useUploadTag';

interface PhotoTileProps {
  photo: Photo;
  /** Read by screen readers, such as "Photo 2". */
  label: string;
  onPress: () => void;
}

export function PhotoTile({ photo, label, onPress }: PhotoTileProps): ReactElement {
  const { file, reload } = usePhotoFile(photo);
  const uploadTag = useUploadTag(photo);

  function handlePress(): void {
    if (file.status === 'failed') reload();
    onPress();
  }

  function renderTile(stateLabel: string, content: ReactElement): ReactElement {
    return (
      <Touchable aria-label={`${label}, ${stateLabel}`} onPress={handlePress} style={styles.tile}>
        {content}
      </Touchable>
    );
  }

  if (file.status === 'loading') {
    return renderTile('Loading', <ActivityIndicator color={COLORS.primary} />);
  }
  if (file.status === 'ready') {
    return renderTile(
      uploadTag.label,
      <>
        <Image source={file.uri} cachePolicy="memory" style={StyleSheet.absoluteFill} />
        <View style={styles.tag}>
          <Tag {...uploadTag} />
        </View>
      </>,
    );
  }
  const missingFile = MISSING_FILE_TEXTS[file.status];
  return renderTile(
    missingFile.label,
    <>
      <Icon name={missingFile.icon} color={TONES.neutral.foreground} />
      <AppText variant="caption" color={TONES.neutral.foreground} style={styles.label}>
        {missingFile.label}
      </AppText>
    </>,
  );
}

export function AddPhotoTile({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Touchable aria-label="New photo" onPress={onPress} style={[styles.tile, styles.addTile]}>
      <Icon name="camera-outline" size={26} />
      <AppText variant="caption" color={COLORS.primary} style={styles.label}>
        New photo
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: TONES.neutral.background,
    overflow: 'hidden',
  },
  addTile: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: COLORS.switchTrack,
    backgroundColor: COLORS.input,
  },
  tag: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    left: SPACING.xs,
    alignItems: 'flex-start',
  },
  label: { paddingHorizontal: SPACING.xs, textAlign: 'center' },
});
