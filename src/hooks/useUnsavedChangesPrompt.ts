import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import type { Confirmation } from '@/components/feedback/feedbackStore';

import { useConfirm } from './useFeedback';

export const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before the screen closes while `hasChanges` is true.
 * @returns A function to call after saving, which lets the screen close without the question.
 */
export function useUnsavedChangesPrompt(hasChanges: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowed = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    const isConfirmed = await confirm(DISCARD_CONFIRMATION);
    if (isConfirmed) onDiscard?.();
    return isConfirmed;
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isLeavingAllowed.current = true;
  };
}
