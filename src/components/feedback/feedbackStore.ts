import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ToastMessage {
  kind: 'success' | 'error' | 'info';
  text: string;
  action?: { label: string; onPress: () => void };
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface FeedbackState {
  toast: ToastMessage | null;
  dialog: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
  /** Mounted hosts, bottom first. Only the last one renders, so that sheets cover no feedback. */
  hostIds: string[];
}

export interface FeedbackStore {
  state: StoreApi<FeedbackState>;
  setToast(toast: ToastMessage | null): void;
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  answerDialog(isConfirmed: boolean): void;
  /** Returns the function that unregisters the host. */
  registerHost(hostId: string): () => void;
}

export function createFeedbackStore(): FeedbackStore {
  const state = createStore<FeedbackState>(() => ({ toast: null, dialog: null, hostIds: [] }));

  function answerDialog(isConfirmed: boolean): void {
    state.getState().dialog?.resolve(isConfirmed);
    state.setState({ dialog: null });
  }

  return {
    state,
    answerDialog,
    setToast: (toast) => state.setState({ toast }),
    requestConfirmation(confirmation) {
      answerDialog(false);
      return new Promise((resolve) => state.setState({ dialog: { ...confirmation, resolve } }));
    },
    registerHost(hostId) {
      state.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
      return () =>
        state.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
    },
  };
}
