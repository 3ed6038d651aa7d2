import { useEffect, type ReactElement } from 'react';
import { BackHandler, Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, SPACING } from '@/constants/theme';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import type { Confirmation } from './feedbackStore';

interface DialogProps {
  confirmation: Confirmation;
  onAnswer: (isConfirmed: boolean) => void;
}

export function Dialog({ confirmation, onAnswer }: DialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = confirmation;

  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onAnswer(false);
      return true;
    });
    return () => subscription.remove();
  }, [onAnswer]);

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    >
      <View style={styles.dialog}>
        <IconTile
          icon={isDestructive ? 'warning-outline' : 'help'}
          tone={isDestructive ? 'red' : 'green'}
        />
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <ScrollView style={styles.message}>
          <AppText color={COLORS.textSecondary}>{message}</AppText>
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xxl,
    backgroundColor: COLORS.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    flexShrink: 1,
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADIUS.sheet,
    backgroundColor: COLORS.surface,
  },
  message: { flexGrow: 0 },
  buttons: { gap: SPACING.sm, marginTop: SPACING.xs },
});
