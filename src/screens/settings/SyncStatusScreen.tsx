import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TeamScreenProps } from '@/app/routes';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { RecordList } from '@/components/RecordList';
import { BottomBar, Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SPACING } from '@/constants/theme';
import { formatCount } from '@/domain/format';
import { useSyncNow } from '@/hooks/useSyncNow';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useTeam } from '@/hooks/useTeam';
import type { UnsyncedRecord } from '@/store/unsyncedRecords';

import { OfflineCopyCard } from './syncStatus/OfflineCopyCard';
import { SyncOverview } from './syncStatus/SyncOverview';
import { UnsyncedRecordRow } from './syncStatus/UnsyncedRecordRow';

/** Orders failed records first, and the latest change first within each state. */
function compareUnsyncedRecords(first: UnsyncedRecord, second: UnsyncedRecord): number {
  return (
    Number(second.record.syncState === 'error') - Number(first.record.syncState === 'error') ||
    second.record.updatedAt - first.record.updatedAt
  );
}

export function SyncStatusScreen({ navigation }: TeamScreenProps<'SyncStatus'>): ReactElement {
  const { team } = useTeam();
  const status = useSyncStatus();
  const syncNow = useSyncNow();
  const items = useMemo(
    () =>
      status.unsyncedRecords
        .map((item) => ({ ...item, id: `${item.collection}/${item.record.id}` }))
        .sort(compareUnsyncedRecords),
    [status.unsyncedRecords],
  );

  return (
    <Screen>
      <ScreenHeader title="Sync status" overline={team.name} onBack={navigation.goBack} />
      <RecordList
        items={items}
        renderItem={(item) => <UnsyncedRecordRow item={item} />}
        header={
          <>
            <SyncOverview status={status} />
            {items.length === 0 ? (
              <OfflineCopyCard />
            ) : (
              <AppText variant="label" role="heading" style={styles.listTitle}>
                {`${formatCount(items.length, 'record')} only on this phone`}
              </AppText>
            )}
          </>
        }
      />
      <BottomBar>
        <Button label="Sync now" icon="sync" isBusy={status.isSyncing} onPress={syncNow} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({ listTitle: { marginTop: SPACING.sm, marginLeft: SPACING.xs } });
