import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Tag } from '@/components/Tag';
import { Touchable } from '@/components/Touchable';
import { TOUCH_TARGET } from '@/constants/theme';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { getSyncSummary } from './syncSummary';

/** The team's sync state, for a header well. It opens Sync status. */
export function SyncSummaryTag(): ReactElement {
  const navigation = useNavigation();
  const { label, tone, icon } = getSyncSummary(useSyncStatus());
  return (
    <Touchable
      aria-label={`Sync status: ${label}`}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.target}
    >
      <Tag label={label} tone={tone} icon={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET.standard, justifyContent: 'center' },
});
