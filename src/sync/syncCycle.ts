import type { TeamSnapshot } from '@/domain/team';
import { isServiceError } from '@/services/serviceError';
import type { TeamApi } from '@/services/teamApi';

import { pullChanges, type PullContext } from './pullChanges';
import { pushChanges, type PushContext } from './pushChanges';

interface CycleContext extends PushContext, PullContext {
  teamApi: TeamApi;
  onSnapshot(snapshot: TeamSnapshot): void;
}

/** Reads the team, stores whether the user is still a member, and returns that. */
async function refreshMembership(context: CycleContext): Promise<boolean> {
  const { teamApi, database, teamId, userId, signal } = context;
  const snapshot = await teamApi.getTeam(teamId, userId);
  if (signal.aborted) return false;
  const isRemovedFromTeam = snapshot === null;
  if (isRemovedFromTeam !== database.checkpoint.getState().isRemovedFromTeam) {
    await database.updateCheckpoint({ isRemovedFromTeam });
  }
  if (snapshot) context.onSnapshot(snapshot);
  return !isRemovedFromTeam;
}

export async function runSyncCycle(context: CycleContext): Promise<void> {
  if (!(await refreshMembership(context))) return;
  try {
    const serverTime = await context.remoteRecords.readServerTime(context.userId);
    await pushChanges(context, serverTime);
    await pullChanges(context, serverTime);
  } catch (error) {
    const isRemovedDuringCycle =
      isServiceError(error, 'denied') && !(await refreshMembership(context));
    if (!isRemovedDuringCycle) throw error;
  }
}
