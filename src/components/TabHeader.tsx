import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { useTeam } from '@/hooks/useTeam';

import { IconButton } from './IconButton';
import { ScreenHeader } from './ScreenHeader';

/** The header of a tab: the team's name, `title` and the button that opens Settings. */
export function TabHeader(props: { title: string; children?: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const { team } = useTeam();
  return (
    <ScreenHeader
      {...props}
      overline={team.name}
      accessory={
        <IconButton
          icon="settings-outline"
          label="Settings"
          variant="header"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    />
  );
}
