import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, RADIUS, SCREEN_MARGIN, SHADOWS, SPACING, TONES } from '@/constants/theme';
import { useFeedbackStore } from '@/hooks/useFeedback';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import type { ToastMessage } from './feedbackStore';

const KINDS = {
  success: { icon: 'checkmark-circle', color: TONES.green.foreground, durationMs: 2500 },
  info: { icon: 'information-circle', color: TONES.blue.foreground, durationMs: 4000 },
  error: { icon: 'alert-circle', color: TONES.red.foreground, durationMs: 7000 },
} as const;

/** Touches pass through a toast, so that it never blocks the header's buttons. */
export function Toast({ toast }: { toast: ToastMessage }): ReactElement {
  const insets = useSafeAreaInsets();
  const { setToast } = useFeedbackStore();
  const { icon, color, durationMs } = KINDS[toast.kind];
  const { text, action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast, durationMs, setToast]);

  return (
    <View role="status" style={[styles.toast, { top: insets.top + SPACING.sm }]}>
      <View style={styles.content}>
        <Icon name={icon} size={24} color={color} />
        <AppText variant="bodyStrong" style={styles.text}>
          {text}
        </AppText>
      </View>
      {action && (
        <Button
          label={action.label}
          variant="text"
          onPress={() => {
            setToast(null);
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.surface,
    pointerEvents: 'box-none',
    ...SHADOWS.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
});
