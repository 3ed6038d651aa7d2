import type { ReactElement } from 'react';

import type { TeamScreenProps } from '@/app/routes';
import { MenuRow } from '@/components/MenuRow';
import { Screen, ScrollBody } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getSyncSummary } from '@/components/sync/syncSummary';
import { formatCount } from '@/domain/format';
import { useAccountStore } from '@/hooks/useAccountStore';
import { useCompartments } from '@/hooks/useCompartments';
import { useToast } from '@/hooks/useFeedback';
import { useSignOut } from '@/hooks/useSignOut';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useTeam } from '@/hooks/useTeam';

import { AccountWell } from './AccountWell';
import { DefaultUnitRow } from './DefaultUnitRow';
import { InviteCodeCard } from './InviteCodeCard';
import { MenuSection } from './MenuSection';

export function SettingsScreen({ navigation }: TeamScreenProps<'Settings'>): ReactElement {
  const { team, members } = useTeam();
  const compartments = useCompartments();
  const account = useAccountStore();
  const syncStatus = useSyncStatus();
  const signOut = useSignOut();
  const toast = useToast();
  const syncSummary = getSyncSummary(syncStatus);

  function switchTeam(): void {
    account
      .selectTeam(null)
      .catch((error: unknown) => toast.showError('Could not switch team.', error));
  }

  return (
    <Screen>
      <ScreenHeader title="Settings" overline={team.name} onBack={navigation.goBack}>
        <AccountWell />
      </ScreenHeader>
      <ScrollBody>
        <MenuSection title="Team">
          <MenuRow
            title="Sync status"
            subtitle={syncSummary.label}
            icon={syncSummary.icon}
            tone={syncSummary.tone}
            onPress={() => navigation.navigate('SyncStatus')}
          />
          <MenuRow
            title="Members"
            subtitle={formatCount(members.length, 'member')}
            icon="people-outline"
            tone="blue"
            onPress={() => navigation.navigate('Members')}
          />
          <MenuRow
            title="Compartments"
            subtitle={formatCount(compartments.active.length, 'compartment')}
            icon="grid-outline"
            tone="violet"
            onPress={() => navigation.navigate('Compartments')}
          />
        </MenuSection>
        {!syncStatus.isRemovedFromTeam && <InviteCodeCard />}
        <MenuSection title="Volumes">
          <MenuRow
            title="Conversion factors"
            subtitle="Solid m³ per ster, by product"
            icon="calculator-outline"
            tone="amber"
            onPress={() => navigation.navigate('ConversionFactors')}
          />
          <MenuRow
            title="Tree volumes"
            subtitle="m³ per tree, by diameter class"
            icon={{ material: 'pine-tree' }}
            onPress={() => navigation.navigate('TreeVolumes')}
          />
          <DefaultUnitRow />
        </MenuSection>
        <MenuSection title="Account">
          <MenuRow
            title="Switch team"
            subtitle="Open, create or join another"
            icon="swap-horizontal"
            tone="neutral"
            onPress={switchTeam}
          />
          <MenuRow
            title="Sign out"
            icon="log-out-outline"
            tone="red"
            accessory={null}
            onPress={signOut}
          />
        </MenuSection>
      </ScrollBody>
    </Screen>
  );
}
