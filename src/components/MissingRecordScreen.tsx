import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { Screen, ScrollBody } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** Replaces a screen whose record was deleted, for example on another device. */
export function MissingRecordScreen({ recordName }: { recordName: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title="Deleted" onBack={navigation.goBack} />
      <ScrollBody>
        <EmptyState
          icon="trash-outline"
          title={`This ${recordName} was deleted`}
          message="It is no longer in your team’s records."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </ScrollBody>
    </Screen>
  );
}
