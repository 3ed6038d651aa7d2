import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { EmptyState, LoadingState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { Notice } from '@/components/Notice';
import { BottomBar, Screen, ScrollBody } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { formatCount, joinLabels } from '@/domain/format';
import { isTeamOwner } from '@/domain/permissions';
import { sortNaturally } from '@/domain/text';
import { useAccountStore } from '@/hooks/useAccountStore';
import { useToast } from '@/hooks/useFeedback';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSignOut } from '@/hooks/useSignOut';

import { TeamFormSheet, type TeamAction } from './TeamFormSheet';
import { useTeamRefresh } from './useTeamRefresh';

export function TeamSelectScreen(): ReactElement {
  const { user, state, selectTeam } = useAccountStore();
  const teams = useStore(state, (account) => account.teams);
  const isOnline = useIsOnline();
  const { refresh, retry } = useTeamRefresh(isOnline);
  const signOut = useSignOut();
  const toast = useToast();
  const [action, setAction] = useState<TeamAction | null>(null);

  function openTeam(teamId: string): void {
    selectTeam(teamId).catch((error: unknown) =>
      toast.showError('The team could not be opened.', error),
    );
  }

  return (
    <Screen>
      <ScreenHeader
        overline={user.displayName || user.email}
        title="Your teams"
        accessory={
          <IconButton icon="log-out-outline" label="Sign out" variant="header" onPress={signOut} />
        }
      />
      <ScrollBody>
        {!isOnline && (
          <Notice
            tone="amber"
            icon="cloud-offline-outline"
            message="You are offline. Teams on this phone still open; creating or joining one needs a connection."
          />
        )}
        {isOnline && refresh.status === 'failed' && (
          <Notice
            tone="red"
            title="Your teams could not be loaded"
            message={refresh.message}
            action={{ label: 'Try again', onPress: retry }}
          />
        )}
        {sortNaturally(teams, ({ team }) => team.name).map(({ team, members }) => (
          <ListCard
            key={team.id}
            icon="people-outline"
            title={team.name}
            subtitle={joinLabels(
              isTeamOwner(team, user.id) ? 'Owner' : 'Member',
              formatCount(members.length, 'member'),
            )}
            onPress={() => openTeam(team.id)}
          />
        ))}
        {teams.length === 0 && refresh.status === 'loading' && (
          <LoadingState message="Looking for your teams…" />
        )}
        {teams.length === 0 && refresh.status === 'loaded' && (
          <EmptyState
            icon="people-outline"
            title="No team yet"
            message="A team shares one pool of stacks, tallies and shipments. Create one, even for yourself alone, or join with an invite code."
          />
        )}
      </ScrollBody>
      <BottomBar>
        <Button label="Create a team" icon="add" onPress={() => setAction('createTeam')} />
        <Button
          label="Join with an invite code"
          variant="secondary"
          onPress={() => setAction('joinTeam')}
        />
      </BottomBar>
      {action && <TeamFormSheet action={action} onClose={() => setAction(null)} />}
    </Screen>
  );
}
