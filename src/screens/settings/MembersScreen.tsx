import type { ReactElement } from 'react';

import type { TeamScreenProps } from '@/app/routes';
import { Notice } from '@/components/Notice';
import { OwnerOnlyNotice } from '@/components/OwnerOnlyNotice';
import { Screen, ScrollBody } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { formatCount } from '@/domain/format';
import { sortNaturally } from '@/domain/text';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useTeam } from '@/hooks/useTeam';

import { InviteCodeCard } from './InviteCodeCard';
import { MemberRow } from './MemberRow';
import { MenuSection } from './MenuSection';

export function MembersScreen({ navigation }: TeamScreenProps<'Members'>): ReactElement {
  const { team, members, isOwner, getMemberName } = useTeam();
  const { isOnline, isRemovedFromTeam } = useSyncStatus();
  const membersByName = sortNaturally(members, ({ userId }) => getMemberName(userId));
  const ownerFirstMembers = [
    ...membersByName.filter(({ role }) => role === 'owner'),
    ...membersByName.filter(({ role }) => role !== 'owner'),
  ];

  return (
    <Screen>
      <ScreenHeader title="Members" overline={team.name} onBack={navigation.goBack} />
      <ScrollBody>
        {isRemovedFromTeam ? <SyncNotice /> : <InviteCodeCard />}
        {isOwner && !isOnline && members.length > 1 && (
          <Notice
            tone="neutral"
            icon="cloud-offline-outline"
            message="You are offline. Connect to remove a member."
          />
        )}
        <MenuSection title={formatCount(members.length, 'member')}>
          {ownerFirstMembers.map((member) => (
            <MemberRow key={member.userId} member={member} isOnline={isOnline} />
          ))}
        </MenuSection>
        {!isOwner && <OwnerOnlyNotice action="remove members" />}
      </ScrollBody>
    </Screen>
  );
}
