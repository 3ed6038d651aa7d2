import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { formatCount } from '@/domain/format';
import { canEditRecord } from '@/domain/permissions';
import type { Shipment } from '@/domain/records';
import { listConflictingLines, listCountedLines } from '@/domain/shipments';
import { useToast } from '@/hooks/useFeedback';
import { useStackAssignments } from '@/hooks/useStackAssignments';
import { useTeamSession } from '@/hooks/useTeamSession';

/** Explains the lines whose stack another shipment took first. Renders nothing without any. */
export function ConflictNotice({ shipment }: { shipment: Shipment }): ReactElement | null {
  const { records, user } = useTeamSession();
  const assignments = useStackAssignments();
  const toast = useToast();
  const conflictCount = listConflictingLines(shipment, assignments).length;
  if (conflictCount === 0) return null;
  const stackCountText = formatCount(conflictCount, 'stack');

  async function removeConflictingLines(): Promise<void> {
    try {
      await records.updateRecord('shipments', shipment.id, (current) => ({
        lines: listCountedLines(current, assignments),
      }));
      toast.showSuccess(`Removed ${stackCountText}`);
    } catch (error) {
      toast.showError('Could not save the shipment.', error);
    }
  }

  const removeAction = { label: 'Remove from this shipment', onPress: removeConflictingLines };
  return (
    <Notice
      tone="red"
      icon="warning-outline"
      title={`${stackCountText} shipped twice`}
      message="A stack counts only on the shipment that it was added to first. The totals here and the load list leave it out."
      action={canEditRecord(shipment, user.id) ? removeAction : undefined}
    />
  );
}
