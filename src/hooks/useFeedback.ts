import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useMemo } from 'react';

import type { FeedbackStore, ToastMessage } from '@/components/feedback/feedbackStore';
import { getErrorMessage } from '@/domain/errors';

import { createRequiredContext } from './createRequiredContext';

export const [FeedbackContext, useFeedbackStore] =
  createRequiredContext<FeedbackStore>('FeedbackContext');

interface ToastActions {
  /** Also plays the success haptic. */
  showSuccess(text: string): void;
  showInfo(text: string, action?: ToastMessage['action']): void;
  /** Shows `text`, followed by the message of `cause`. */
  showError(text: string, cause?: unknown): void;
}

export function useToast(): ToastActions {
  const { setToast } = useFeedbackStore();
  return useMemo(
    () => ({
      showSuccess(text) {
        void notificationAsync(NotificationFeedbackType.Success);
        setToast({ kind: 'success', text });
      },
      showInfo: (text, action) => setToast({ kind: 'info', text, action }),
      showError(text, cause) {
        const detail = cause === undefined ? '' : ` ${getErrorMessage(cause)}`;
        setToast({ kind: 'error', text: text + detail });
      },
    }),
    [setToast],
  );
}

export function useConfirm(): FeedbackStore['requestConfirmation'] {
  return useFeedbackStore().requestConfirmation;
}

/** Returns a `Modal`'s `onRequestClose`: Android's back button cancels an open dialog first. */
export function useModalBackHandler(onClose: () => void): () => void {
  const { state, answerDialog } = useFeedbackStore();
  return () => (state.getState().dialog ? answerDialog(false) : onClose());
}
