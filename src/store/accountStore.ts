import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isTeamOwner } from '@/domain/permissions';
import type { TeamSnapshot, User } from '@/domain/team';
import type { VolumeUnit } from '@/domain/volume';
import type { AppServices } from '@/services/appServices';

import { readStoredJson } from './storedJson';

export interface AccountState {
  teams: TeamSnapshot[];
  /** `null` shows Team Select. */
  selectedTeamId: string | null;
  volumeUnit: VolumeUnit;
}

/** One user's teams and preferences. A change shows in `state` only after it is stored. */
export interface AccountStore {
  user: User;
  state: StoreApi<AccountState>;
  /** Keeps a team that the user was removed from, whose unsynced records must stay reachable. */
  refreshTeams(): Promise<void>;
  /** Opens the user's own team of that name if it exists, so a retry after a timeout is safe. */
  createTeam(name: string): Promise<void>;
  joinTeam(inviteCode: string): Promise<void>;
  selectTeam(teamId: string | null): Promise<void>;
  saveTeamSnapshot(snapshot: TeamSnapshot): Promise<void>;
  setVolumeUnit(volumeUnit: VolumeUnit): Promise<void>;
}

const INITIAL_STATE: AccountState = { teams: [], selectedTeamId: null, volumeUnit: 'm3' };

export function getAccountKey(userId: string): string {
  return `v1/${userId}/account`;
}

function mergeTeams(teams: TeamSnapshot[], snapshots: TeamSnapshot[]): TeamSnapshot[] {
  const teamsById = new Map(
    [...teams, ...snapshots].map((snapshot) => [snapshot.team.id, snapshot]),
  );
  return [...teamsById.values()];
}

export async function loadAccountStore(
  { storage, teamApi }: Pick<AppServices, 'storage' | 'teamApi'>,
  user: User,
): Promise<AccountStore> {
  const key = getAccountKey(user.id);
  const storedState = await readStoredJson<AccountState>(storage, key);
  const state = createStore<AccountState>(() => ({ ...INITIAL_STATE, ...storedState }));
  const runExclusively = pLimit(1);

  function updateState(
    getChanges: (current: AccountState) => Partial<AccountState>,
  ): Promise<void> {
    return runExclusively(async () => {
      const current = state.getState();
      const next = { ...current, ...getChanges(current) };
      const serializedState = JSON.stringify(next);
      if (serializedState === JSON.stringify(current)) return;
      await storage.setItem(key, serializedState);
      state.setState(next);
    });
  }

  function saveTeams(snapshots: TeamSnapshot[]): Promise<void> {
    return updateState(({ teams }) => ({ teams: mergeTeams(teams, snapshots) }));
  }

  function openTeam(snapshot: TeamSnapshot): Promise<void> {
    return updateState(({ teams }) => ({
      teams: mergeTeams(teams, [snapshot]),
      selectedTeamId: snapshot.team.id,
    }));
  }

  return {
    user,
    state,
    refreshTeams: async () => saveTeams(await teamApi.listTeams(user.id)),
    async createTeam(name) {
      const existingTeam = (await teamApi.listTeams(user.id)).find(
        ({ team }) => isTeamOwner(team, user.id) && team.name === name,
      );
      await openTeam(existingTeam ?? (await teamApi.createTeam(name)));
    },
    joinTeam: async (inviteCode) => openTeam(await teamApi.joinTeam(inviteCode)),
    selectTeam: (selectedTeamId) => updateState(() => ({ selectedTeamId })),
    saveTeamSnapshot: (snapshot) => saveTeams([snapshot]),
    setVolumeUnit: (volumeUnit) => updateState(() => ({ volumeUnit })),
  };
}
