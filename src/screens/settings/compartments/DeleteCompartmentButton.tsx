import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { canDeleteRecord } from '@/domain/permissions';
import type { Compartment } from '@/domain/records';
import { useConfirm, useToast } from '@/hooks/useFeedback';
import { useTeam } from '@/hooks/useTeam';
import { useTeamSession } from '@/hooks/useTeamSession';

import { listCompartmentRecords } from './compartmentEditing';

interface DeleteCompartmentButtonProps {
  compartment: Compartment;
  onDeleted: () => void;
}

/** Renders nothing unless the user may delete every record of the compartment. */
export function DeleteCompartmentButton({
  compartment,
  onDeleted,
}: DeleteCompartmentButtonProps): ReactElement | null {
  const { records } = useTeamSession();
  const { team, user } = useTeam();
  const confirm = useConfirm();
  const toast = useToast();
  const compartmentRecords = listCompartmentRecords(records, compartment);
  if (!compartmentRecords.every((record) => canDeleteRecord(record, user.id, team))) return null;

  async function deleteCompartment(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete compartment ${compartment.code}?`,
      message: 'It is no longer offered for new records. Its stacks and tallies keep its code.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      for (const { id } of compartmentRecords) await records.deleteRecord('compartments', id);
      onDeleted();
      toast.showSuccess(`Deleted compartment ${compartment.code}`);
    } catch (error) {
      toast.showError('The compartment was not deleted.', error);
    }
  }

  return (
    <Button
      label="Delete compartment"
      icon="trash-outline"
      variant="dangerText"
      onPress={deleteCompartment}
    />
  );
}
