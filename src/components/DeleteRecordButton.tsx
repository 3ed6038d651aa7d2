import type { ReactElement } from 'react';

import { canDeleteRecord } from '@/domain/permissions';
import type { RecordMetadata } from '@/domain/records';
import { useDeleteRecord, type Deletion } from '@/hooks/useDeleteRecord';
import { useTeam } from '@/hooks/useTeam';

import { Button } from './Button';

interface DeleteRecordButtonProps extends Omit<Deletion, 'id'> {
  label: string;
  record: RecordMetadata;
}

/** Deletes the screen's record. Renders nothing if the user may not delete it. */
export function DeleteRecordButton({
  label,
  record,
  ...deletion
}: DeleteRecordButtonProps): ReactElement | null {
  const { team, user } = useTeam();
  const deleteRecord = useDeleteRecord();
  if (!canDeleteRecord(record, user.id, team)) return null;
  return (
    <Button
      label={label}
      icon="trash-outline"
      variant="dangerText"
      onPress={() => deleteRecord({ ...deletion, id: record.id })}
    />
  );
}
