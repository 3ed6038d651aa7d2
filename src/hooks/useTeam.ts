import type { TeamSnapshot, User } from '@/domain/team';
import { isTeamOwner } from '@/domain/permissions';
import { useMemo } from 'react';

import { createRequiredContext } from './createRequiredContext';
import { useTeamSession } from './useTeamSession';

const [TeamSnapshotContext, useTeamSnapshot] =
  createRequiredContext<TeamSnapshot>('TeamSnapshotContext');

export { TeamSnapshotContext };

interface OpenTeam extends TeamSnapshot {
  user: User;
  isOwner: boolean;
  getMemberName(userId: string): string;
}

export function useTeam(): OpenTeam {
  const snapshot = useTeamSnapshot();
  const { user } = useTeamSession();
  return useMemo(() => {
    const namesByUserId = new Map(
      snapshot.members.map(({ userId, displayName, email }) => [userId, displayName || email]),
    );
    return {
      ...snapshot,
      user,
      isOwner: isTeamOwner(snapshot.team, user.id),
      getMemberName: (userId) => namesByUserId.get(userId) ?? 'A former member',
    };
  }, [snapshot, user]);
}
