import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { COLORS, SPACING } from '@/constants/theme';
import type { Photo } from '@/domain/records';

import { MISSING_FILE_TEXTS } from './missingFileTexts';
import { usePhotoFile } from './usePhotoFile';

/** Fills its parent with the photo, or with the reason why it cannot be shown. */
export function FullSizePhoto({ photo }: { photo: Photo }): ReactElement {
  const { file, reload } = usePhotoFile(photo);

  if (file.status === 'ready') {
    return (
      <Image
        accessible
        accessibilityLabel="Full-size photo"
        source={file.uri}
        contentFit="contain"
        cachePolicy="memory"
        // A copy decoded at screen size would blur when zoomed.
        allowDownscaling={false}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  if (file.status === 'loading') {
    return <ActivityIndicator size="large" color={COLORS.onPrimary} style={styles.message} />;
  }
  const { icon, label, explanation } = MISSING_FILE_TEXTS[file.status];
  return (
    <View style={styles.message}>
      <Icon name={icon} size={44} color={COLORS.accent} />
      <AppText variant="heading" color={COLORS.onPrimary}>
        {label}
      </AppText>
      <AppText color={COLORS.onPrimarySecondary} style={styles.explanation}>
        {explanation}
      </AppText>
      {file.status === 'failed' && (
        <Button label="Try again" icon="refresh" onPress={reload} style={styles.button} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xxl,
  },
  explanation: { textAlign: 'center' },
  button: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xxl },
});
