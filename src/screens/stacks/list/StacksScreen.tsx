import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { AddButton } from '@/components/AddButton';
import { AppText } from '@/components/AppText';
import { EmptyState, LoadingState } from '@/components/EmptyState';
import { HeaderFigure, HeaderWell } from '@/components/HeaderWell';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { SyncSummaryTag } from '@/components/sync/SyncSummaryTag';
import { TabHeader } from '@/components/TabHeader';
import { formatCount, formatVolume, joinLabels } from '@/domain/format';
import type { LocalRecord } from '@/domain/records';
import { getStackStatus } from '@/domain/shipments';
import { NO_STACK_FILTER, type StackFilter, type StackOrder } from '@/domain/stacks/stackQuery';
import { getVolumeInUnit } from '@/domain/volume';
import type { VolumeTotals } from '@/domain/volumeTotals';
import { useStackAssignments } from '@/hooks/useStackAssignments';
import { useStackNumberIndex } from '@/hooks/useStackNumberIndex';
import { useIsRestoring } from '@/hooks/useSyncStatus';
import { useVolumeUnit } from '@/hooks/useVolumeUnit';

import { DraftNotice } from './DraftNotice';
import { StackListControls } from './StackListControls';
import { StackListItem } from './StackListItem';
import { useStackList } from './useStackList';

export function StacksScreen(): ReactElement {
  const navigation = useNavigation();
  const [filter, setFilter] = useState<StackFilter>({ ...NO_STACK_FILTER, status: 'inStock' });
  const [order, setOrder] = useState<StackOrder>('newest');
  const { hasStacks, matches, matchTotals, stockTotals } = useStackList(filter, order);
  const assignments = useStackAssignments();
  const numberIndex = useStackNumberIndex();
  const isRestoring = useIsRestoring();
  const isStockShown = filter.status === 'inStock' && matches.length === stockTotals.stackCount;

  function renderStack(stack: LocalRecord<'stacks'>): ReactElement {
    return (
      <StackListItem
        stack={stack}
        isDuplicate={numberIndex.isDuplicate(stack)}
        isShipped={getStackStatus(stack.id, assignments) === 'shipped'}
      />
    );
  }

  function renderEmptyState(): ReactElement {
    if (hasStacks) {
      return (
        <EmptyState
          icon="search"
          title="No stacks match"
          message="Check the number, or widen the filters."
          action={{ label: 'Show all stacks', onPress: () => setFilter(NO_STACK_FILTER) }}
        />
      );
    }
    if (isRestoring) return <LoadingState message="Downloading your team’s stacks…" />;
    return (
      <EmptyState icon="layers-outline" title="No stacks yet – tap + to record your first stack" />
    );
  }

  return (
    <Screen>
      <TabHeader title="Stacks">
        <HeaderWell>
          <StockFigure totals={stockTotals} />
          <SyncSummaryTag />
        </HeaderWell>
      </TabHeader>
      <RecordList
        items={matches}
        renderItem={renderStack}
        emptyState={renderEmptyState()}
        header={
          <>
            <SyncNotice />
            <DraftNotice />
            {hasStacks && (
              <StackListControls
                filter={filter}
                order={order}
                onFilterChange={setFilter}
                onOrderChange={setOrder}
              />
            )}
            {!isStockShown && matches.length > 0 && <MatchSummary totals={matchTotals} />}
          </>
        }
      />
      <AddButton label="New stack" onPress={() => navigation.navigate('StackEditor')} />
    </Screen>
  );
}

function StockFigure({ totals }: { totals: VolumeTotals }): ReactElement {
  const { volume, unitLabel } = getVolumeInUnit(totals, useVolumeUnit());
  const scope = unitLabel === 'ster' ? 'without logs' : formatCount(totals.stackCount, 'stack');
  return (
    <HeaderFigure
      label={joinLabels('In stock', scope)}
      value={formatVolume(volume)}
      unit={unitLabel}
    />
  );
}

function MatchSummary({ totals }: { totals: VolumeTotals }): ReactElement {
  return (
    <AppText variant="secondary">
      {joinLabels(
        formatCount(totals.stackCount, 'stack'),
        `${formatVolume(totals.volumeM3)} m³`,
        totals.volumeSter !== null && `${formatVolume(totals.volumeSter)} ster`,
      )}
    </AppText>
  );
}
