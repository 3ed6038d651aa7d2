import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StackFormValues } from '@/domain/stacks/stackFormValues';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { readStoredJson } from './storedJson';

export const NEW_STACK_DRAFT_ID = 'new';

/** Unsaved editor values, keyed by stack id or `NEW_STACK_DRAFT_ID`. */
type StackDrafts = Partial<Record<string, StackFormValues>>;

export interface StackDraftStore {
  state: StoreApi<StackDrafts>;
  /** `null` removes the draft. */
  setDraft(draftId: string, values: StackFormValues | null): Promise<void>;
}

export async function loadStackDraftStore(
  storage: KeyValueStorage,
  { userId, teamId }: { userId: string; teamId: string },
): Promise<StackDraftStore> {
  const key = `v1/${userId}/${teamId}/stackDrafts`;
  const storedDrafts = await readStoredJson<StackDrafts>(storage, key);
  const state = createStore<StackDrafts>(() => storedDrafts ?? {});
  const runExclusively = pLimit(1);

  return {
    state,
    async setDraft(draftId, values) {
      const draft = values ?? undefined;
      if (state.getState()[draftId] === draft) return;
      state.setState({ [draftId]: draft });
      await runExclusively(() => storage.setItem(key, JSON.stringify(state.getState())));
    },
  };
}
