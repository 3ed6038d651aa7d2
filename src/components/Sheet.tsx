import type { ReactElement } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '@/constants/theme';
import { useModalBackHandler } from '@/hooks/useFeedback';

import { FeedbackHost } from './feedback/FeedbackHost';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { VoiceBanner } from './voice/VoiceBanner';

/**
 * A modal bottom sheet. Its content is unmounted while it is hidden.
 *
 * iOS cannot present a view controller while a sibling is shown or being dismissed. So render a
 * second sheet inside the first, and keep a sheet visible until a system picker has returned.
 */
export function Sheet({
  isVisible,
  style,
  ...panelProps
}: SheetPanelProps & { isVisible: boolean }): ReactElement | null {
  const insets = useSafeAreaInsets();
  const handleBackButton = useModalBackHandler(panelProps.onClose);
  if (!isVisible) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={handleBackButton}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + SPACING.xxl }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={panelProps.onClose}
        />
        <SheetPanel
          {...panelProps}
          style={[{ paddingBottom: insets.bottom + SPACING.lg }, style]}
        />
      </KeyboardAvoidingView>
      <VoiceBanner />
      <FeedbackHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: COLORS.backdrop },
});
