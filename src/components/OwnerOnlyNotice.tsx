import type { ReactElement } from 'react';

import { useTeam } from '@/hooks/useTeam';

import { Notice } from './Notice';

/** Tells a member who can do `action`, such as "remove members". */
export function OwnerOnlyNotice({ action }: { action: string }): ReactElement {
  const { team, getMemberName } = useTeam();
  return (
    <Notice
      tone="neutral"
      icon="lock-closed-outline"
      message={`Only the team owner, ${getMemberName(team.ownerId)}, can ${action}.`}
    />
  );
}
