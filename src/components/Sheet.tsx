import type { ReactElement } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '@/constants/theme';
import { useConfirm, useModalBackHandler } from '@/hooks/useFeedback';
import { DISCARD_CONFIRMATION } from '@/hooks/useUnsavedChangesPrompt';

import { FeedbackHost } from './feedback/FeedbackHost';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { VoiceBanner } from './voice/VoiceBanner';

interface SheetProps extends SheetPanelProps {
  isVisible: boolean;
  /** Asks before the user closes the sheet. */
  hasChanges?: boolean;
}

/**
 * A modal bottom sheet. Its content is unmounted while it is hidden.
 *
 * iOS cannot present a view controller while a sibling is shown or being dismissed. So render a
 * second sheet inside the first, and keep a sheet visible until a system picker has returned.
 */
export function Sheet({
  isVisible,
  hasChanges = false,
  onClose,
  style,
  ...panelProps
}: SheetProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const confirm = useConfirm();
  const handleBackButton = useModalBackHandler(requestClose);

  async function requestClose(): Promise<void> {
    if (!hasChanges || (await confirm(DISCARD_CONFIRMATION))) onClose();
  }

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
        // The keyboard covers the bottom inset, so the panel's padding for it goes behind the keyboard.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.backdrop, { paddingTop: insets.top + SPACING.xxl }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={requestClose}
        />
        <SheetPanel
          {...panelProps}
          onClose={requestClose}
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
