import { useEffect, useEffectEvent, useState } from 'react';

import { useToast } from '@/hooks/useFeedback';
import { useStackDrafts } from '@/hooks/useStackDrafts';
import type { StackFormValues } from '@/domain/stacks/stackFormValues';

import type { StackForm } from './useStackForm';

interface StackDraft {
  /** Whether the form holds values from before the app was closed. */
  isRestored: boolean;
  discardDraft(): void;
}

/** Restores the draft `draftId` into `form`, and stores each unsaved change of `form` there. */
export function useStackDraft(draftId: string, form: StackForm): StackDraft {
  const drafts = useStackDrafts();
  const toast = useToast();
  const [restoredValues, setRestoredValues] = useState(() => drafts.state.getState()[draftId]);

  function storeDraft(values: StackFormValues | null): void {
    drafts
      .setDraft(draftId, values)
      .catch((error: unknown) => toast.showError('The unfinished stack could not be kept.', error));
  }

  const restoreValues = useEffectEvent(() => restoredValues && form.setValues(restoredValues));
  useEffect(() => void restoreValues(), []);

  const storeChanges = useEffectEvent(() => {
    if (form.dirty) storeDraft(form.values);
    else if (!restoredValues) storeDraft(null);
  });
  useEffect(() => storeChanges(), [form.values]);

  return {
    isRestored: restoredValues !== undefined,
    discardDraft() {
      setRestoredValues(undefined);
      storeDraft(null);
    },
  };
}
