import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { User } from '@/domain/team';
import { AccountStoreContext, useAccountStore } from '@/hooks/useAccountStore';
import { useServices } from '@/hooks/useServices';
import { TeamSelectScreen } from '@/screens/teams/TeamSelectScreen';
import { loadAccountStore } from '@/store/accountStore';

import { LaunchScreen } from './LaunchScreen';
import { TeamGate } from './TeamGate';
import { useResource } from './useResource';

export function AccountGate({ user }: { user: User }): ReactElement {
  const services = useServices();
  const account = useResource(() => loadAccountStore(services, user));
  if (!account) return <LaunchScreen />;
  return (
    <AccountStoreContext value={account}>
      <SelectedTeam />
    </AccountStoreContext>
  );
}

function SelectedTeam(): ReactElement {
  const snapshot = useStore(useAccountStore().state, ({ teams, selectedTeamId }) =>
    teams.find(({ team }) => team.id === selectedTeamId),
  );
  return snapshot ? <TeamGate key={snapshot.team.id} snapshot={snapshot} /> : <TeamSelectScreen />;
}
