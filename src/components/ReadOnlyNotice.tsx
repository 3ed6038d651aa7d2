import type { ReactElement } from 'react';

import { canEditRecord } from '@/domain/permissions';
import type { RecordMetadata } from '@/domain/records';
import { useTeam } from '@/hooks/useTeam';

import { Notice } from './Notice';

interface ReadOnlyNoticeProps {
  record: RecordMetadata;
  /** Such as "stack". */
  recordName: string;
}

/** Says why a teammate's record cannot be edited. Renders nothing for the user's own record. */
export function ReadOnlyNotice({ record, recordName }: ReadOnlyNoticeProps): ReactElement | null {
  const { user, getMemberName } = useTeam();
  if (canEditRecord(record, user.id)) return null;
  return (
    <Notice
      tone="neutral"
      icon="lock-closed-outline"
      message={`${getMemberName(record.createdBy)} recorded this ${recordName}, so only they can edit it.`}
    />
  );
}
