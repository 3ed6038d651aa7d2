import { useMemo, useState, type ReactElement } from 'react';

import { AddButton } from '@/components/AddButton';
import { EmptyState, LoadingState } from '@/components/EmptyState';
import { HeaderFigure, HeaderWell } from '@/components/HeaderWell';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { SyncSummaryTag } from '@/components/sync/SyncSummaryTag';
import { TabHeader } from '@/components/TabHeader';
import { formatCount, formatNumber, joinLabels } from '@/domain/format';
import { compareTalliesByRecency } from '@/domain/tally/tallyOrder';
import { countTrees } from '@/domain/tally/tallyTotals';
import { normalizeText } from '@/domain/text';
import { useCompartments } from '@/hooks/useCompartments';
import { useRecords } from '@/hooks/useRecords';
import { useIsRestoring } from '@/hooks/useSyncStatus';

import { ProductionCard } from '../production/ProductionCard';
import { ProductionFigure } from '../production/ProductionFigure';
import { NewTallySheet } from './NewTallySheet';
import { TallyCard } from './TallyCard';

const SEGMENTS = [
  { value: 'tallies', label: 'Tallies' },
  { value: 'production', label: 'Production' },
] as const;
type Segment = (typeof SEGMENTS)[number]['value'];

const EMPTY_STATES = {
  tallies: {
    icon: 'clipboard-outline',
    title: 'No tallies yet',
    message: 'Tap + to count the standing trees of a compartment.',
  },
  production: {
    icon: 'trending-up',
    title: 'No standing compartments',
    message: 'Tap + to tally a compartment. Its production is then tracked here.',
  },
} as const;

export function TallyScreen(): ReactElement {
  const tallies = useRecords('tallies');
  const compartments = useCompartments();
  const isRestoring = useIsRestoring();
  const [segment, setSegment] = useState<Segment>('tallies');
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(false);

  const searchKey = normalizeText(searchText);
  const sortedTallies = useMemo(() => [...tallies].sort(compareTalliesByRecency), [tallies]);
  const treeCount = tallies.reduce((sum, { rows }) => sum + countTrees(rows), 0);
  const standingCompartments = compartments.active.filter(({ kind }) => kind === 'standing');
  const hasRecords = (segment === 'tallies' ? tallies : standingCompartments).length > 0;

  function matchesSearch(compartmentId: string): boolean {
    if (searchKey === '') return true;
    const compartment = compartments.resolve(compartmentId);
    return normalizeText(joinLabels(compartment?.code, compartment?.name)).includes(searchKey);
  }

  function renderEmptyState(): ReactElement {
    if (!hasRecords && isRestoring) return <LoadingState message="Loading your team’s records" />;
    if (!hasRecords) return <EmptyState {...EMPTY_STATES[segment]} />;
    return (
      <EmptyState
        icon="search"
        title="No compartment matches"
        action={{ label: 'Show all', onPress: () => setSearchText('') }}
      />
    );
  }

  const header = (
    <>
      <SyncNotice />
      <SegmentedControl options={SEGMENTS} value={segment} onChange={setSegment} />
      {hasRecords && (
        <SearchField label="Search compartment" value={searchText} onChangeText={setSearchText} />
      )}
    </>
  );

  return (
    <Screen>
      <TabHeader title="Tally">
        <HeaderWell>
          {segment === 'tallies' ? (
            <HeaderFigure
              label={joinLabels('Counted', formatCount(tallies.length, 'tally', 'tallies'))}
              value={formatNumber(treeCount)}
              unit={treeCount === 1 ? 'tree' : 'trees'}
            />
          ) : (
            <ProductionFigure />
          )}
          <SyncSummaryTag />
        </HeaderWell>
      </TabHeader>
      {segment === 'tallies' ? (
        <RecordList
          key={segment}
          items={sortedTallies.filter(({ compartmentId }) => matchesSearch(compartmentId))}
          renderItem={(tally) => <TallyCard tally={tally} />}
          header={header}
          emptyState={renderEmptyState()}
        />
      ) : (
        <RecordList
          key={segment}
          items={standingCompartments.filter(({ id }) => matchesSearch(id))}
          renderItem={(compartment) => <ProductionCard compartment={compartment} />}
          header={header}
          emptyState={renderEmptyState()}
        />
      )}
      <AddButton label="New tally" onPress={() => setIsCreating(true)} />
      {isCreating && <NewTallySheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
