import { useNavigation } from '@react-navigation/native';

import type { CollectionName } from '@/domain/records';

import { useConfirm, useToast } from './useFeedback';
import { useTeamSession } from './useTeamSession';

export interface Deletion {
  collection: CollectionName;
  id: string;
  /** Such as "stack A-12". */
  recordName: string;
  /** What the deletion changes, for the confirmation dialog. */
  message: string;
}

/** Returns a function that confirms, closes the screen and deletes the screen's record. */
export function useDeleteRecord(): (deletion: Deletion) => Promise<void> {
  const navigation = useNavigation();
  const { records } = useTeamSession();
  const confirm = useConfirm();
  const toast = useToast();
  return async ({ collection, id, recordName, message }) => {
    const title = `Delete ${recordName}?`;
    if (!(await confirm({ title, message, confirmLabel: 'Delete', isDestructive: true }))) return;
    // Closed first, or the screen would show "This record was deleted" while it slides away.
    navigation.goBack();
    try {
      await records.deleteRecord(collection, id);
      toast.showSuccess(`Deleted ${recordName}`);
    } catch (error) {
      toast.showError(`Could not delete ${recordName}.`, error);
    }
  };
}
