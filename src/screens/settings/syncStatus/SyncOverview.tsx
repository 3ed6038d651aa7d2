import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card, DividedRows } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import { RestoreProgressBar } from '@/components/sync/RestoreProgressBar';
import { UnreadableStorageNotice } from '@/components/sync/SyncNotice';
import { getSyncSummary } from '@/components/sync/syncSummary';
import { SPACING } from '@/constants/theme';
import { formatCount, formatDateTime } from '@/domain/format';
import type { SyncStatus } from '@/sync/syncStatus';

export function SyncOverview({ status }: { status: SyncStatus }): ReactElement {
  const { title, message, icon, tone } = getSyncSummary(status);
  const { lastSyncAt, lastError, malformedCount, restoreProgress } = status;
  return (
    <>
      <Card style={styles.card}>
        <View style={styles.summary}>
          <IconTile icon={icon} tone={tone} />
          <View style={styles.texts}>
            <AppText variant="rowTitle">{title}</AppText>
            <AppText variant="secondary">{message}</AppText>
          </View>
        </View>
        <DividedRows>
          <DetailRow
            label="Last sync"
            value={lastSyncAt === null ? 'Not yet' : formatDateTime(lastSyncAt)}
          />
          <DetailRow label="Connection" value={status.isOnline ? 'Online' : 'Offline'} />
        </DividedRows>
      </Card>
      {restoreProgress && (
        <Notice tone="blue" icon="cloud-download-outline" message="Restoring this phone’s copy">
          <RestoreProgressBar {...restoreProgress} />
        </Notice>
      )}
      {lastError !== null && <Notice tone="red" title="Last error" message={lastError} />}
      {status.hasUnreadableStorage && <UnreadableStorageNotice />}
      {malformedCount > 0 && (
        <Notice
          tone="amber"
          title={`${formatCount(malformedCount, 'team record')} could not be read`}
          message="Lists and totals leave out these changes. Check that everyone in the team has the latest version of Sterwood."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  summary: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
