import type { ReactElement } from 'react';

import type { TeamScreenProps } from '@/app/routes';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useTeam } from '@/hooks/useTeam';

import { TreeVolumeEditor } from './treeVolumes/TreeVolumeEditor';
import { TreeVolumeTable } from './treeVolumes/TreeVolumeTable';

export function TreeVolumesScreen({
  route,
  navigation,
}: TeamScreenProps<'TreeVolumes'>): ReactElement {
  const { isOwner } = useTeam();
  return (
    <Screen>
      <ScreenHeader overline="Settings" title="Tree volumes" onBack={navigation.goBack} />
      {isOwner ? (
        <TreeVolumeEditor focusedClassCm={route.params?.diameterClassCm} />
      ) : (
        <TreeVolumeTable />
      )}
    </Screen>
  );
}
