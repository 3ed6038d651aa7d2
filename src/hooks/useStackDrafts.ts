import type { StackDraftStore } from '@/store/stackDraftStore';

import { createRequiredContext } from './createRequiredContext';

export const [StackDraftsContext, useStackDrafts] =
  createRequiredContext<StackDraftStore>('StackDraftsContext');
