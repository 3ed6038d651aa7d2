import type { ReactElement } from 'react';

import type { TeamSnapshot } from '@/domain/team';
import { useAccountStore } from '@/hooks/useAccountStore';
import { useToast } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import { StackDraftsContext } from '@/hooks/useStackDrafts';
import { TeamSnapshotContext } from '@/hooks/useTeam';
import { TeamSessionContext } from '@/hooks/useTeamSession';
import { loadStackDraftStore } from '@/store/stackDraftStore';
import { openTeamSession } from '@/store/teamSession';

import { LaunchScreen } from './LaunchScreen';
import { TeamNavigator } from './TeamNavigator';
import { useResource } from './useResource';

export function TeamGate({ snapshot }: { snapshot: TeamSnapshot }): ReactElement {
  const services = useServices();
  const { user, saveTeamSnapshot } = useAccountStore();
  const toast = useToast();

  function onSnapshot(refreshedSnapshot: TeamSnapshot): void {
    saveTeamSnapshot(refreshedSnapshot).catch((error: unknown) =>
      toast.showError('The team’s details could not be saved.', error),
    );
  }

  const session = useResource(
    () => openTeamSession({ services, user, snapshot, onSnapshot }),
    (openSession) => void openSession.close(),
  );
  const stackDrafts = useResource(() =>
    loadStackDraftStore(services.storage, { userId: user.id, teamId: snapshot.team.id }),
  );

  if (!session || !stackDrafts) return <LaunchScreen />;
  return (
    <TeamSessionContext value={session}>
      <TeamSnapshotContext value={snapshot}>
        <StackDraftsContext value={stackDrafts}>
          <TeamNavigator />
        </StackDraftsContext>
      </TeamSnapshotContext>
    </TeamSessionContext>
  );
}
