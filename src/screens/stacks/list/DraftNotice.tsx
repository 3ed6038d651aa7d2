import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/Notice';
import { useRecordCollection } from '@/hooks/useRecords';
import { useStackDrafts } from '@/hooks/useStackDrafts';
import { NEW_STACK_DRAFT_ID } from '@/store/stackDraftStore';

/** Leads back to a stack that was being entered when the app was closed. */
export function DraftNotice(): ReactElement | null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const stacks = useRecordCollection('stacks');
  const draftId = useStore(useStackDrafts().state, (drafts) =>
    Object.keys(drafts).find(
      (id) => drafts[id] && (id === NEW_STACK_DRAFT_ID || stacks.get(id)?.deleted === false),
    ),
  );
  if (draftId === undefined || !isFocused) return null;
  const stackId = draftId === NEW_STACK_DRAFT_ID ? undefined : draftId;
  return (
    <Notice
      tone="blue"
      icon="create-outline"
      message="You have an unfinished stack."
      action={{ label: 'Continue', onPress: () => navigation.navigate('StackEditor', { stackId }) }}
    />
  );
}
