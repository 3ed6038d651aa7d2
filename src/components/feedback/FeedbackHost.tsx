import { useEffect, useId, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useFeedbackStore } from '@/hooks/useFeedback';

import { Dialog } from './Dialog';
import { Toast } from './Toast';

/** Shows the current toast and dialog. The app has one host, and each `Modal` needs its own. */
export function FeedbackHost(): ReactElement | null {
  const feedback = useFeedbackStore();
  const hostId = useId();
  const { toast, dialog, hostIds } = useStore(feedback.state);
  useEffect(() => feedback.registerHost(hostId), [feedback, hostId]);

  if (hostIds.at(-1) !== hostId) return null;
  return (
    <>
      {dialog && <Dialog confirmation={dialog} onAnswer={feedback.answerDialog} />}
      {toast && <Toast toast={toast} />}
    </>
  );
}
