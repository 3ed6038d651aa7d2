import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';

import { AddButton } from '@/components/AddButton';
import { Chip, ChipRow } from '@/components/Chip';
import { EmptyState, LoadingState } from '@/components/EmptyState';
import { FilterChip } from '@/components/FilterChip';
import { HeaderFigure, HeaderWell } from '@/components/HeaderWell';
import { RecordList } from '@/components/RecordList';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { SHIPMENT_ICON } from '@/components/shipments/shipmentIcon';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { SyncSummaryTag } from '@/components/sync/SyncSummaryTag';
import { TabHeader } from '@/components/TabHeader';
import { formatCount, formatVolume } from '@/domain/format';
import { searchShipments } from '@/domain/shipmentQuery';
import { listCountedLines, sortNewestFirst } from '@/domain/shipments';
import { calculateVolumeTotals } from '@/domain/volumeTotals';
import { useRecords } from '@/hooks/useRecords';
import { useStackAssignments } from '@/hooks/useStackAssignments';
import { useIsRestoring } from '@/hooks/useSyncStatus';
import { useTeam } from '@/hooks/useTeam';
import { useToday } from '@/hooks/useToday';
import {
  getPresetRange,
  isDayInRange,
  PERIOD_PRESETS,
  type PeriodPreset,
} from '@/reports/reportFilter';

import { ShipmentCard } from './ShipmentCard';

export function ShipmentsScreen(): ReactElement {
  const navigation = useNavigation();
  const { user } = useTeam();
  const shipments = useRecords('shipments');
  const assignments = useStackAssignments();
  const isRestoring = useIsRestoring();
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const [period, setPeriod] = useState<PeriodPreset | null>(null);
  const [isOwnOnly, setIsOwnOnly] = useState(false);

  const matches = useMemo(() => {
    const dayRange = period && getPresetRange(period, today);
    return sortNewestFirst(
      searchShipments(shipments, searchText).filter(
        ({ date, createdBy }) =>
          isDayInRange(date, dayRange) && (!isOwnOnly || createdBy === user.id),
      ),
    );
  }, [shipments, searchText, period, today, isOwnOnly, user.id]);
  const totals = useMemo(
    () =>
      calculateVolumeTotals(matches.flatMap((shipment) => listCountedLines(shipment, assignments))),
    [matches, assignments],
  );

  function clearFilters(): void {
    setSearchText('');
    setPeriod(null);
    setIsOwnOnly(false);
  }

  function renderEmptyState(): ReactElement {
    if (shipments.length > 0) {
      return (
        <EmptyState
          icon="search"
          title="No shipment matches"
          action={{ label: 'Clear filters', onPress: clearFilters }}
        />
      );
    }
    if (isRestoring) return <LoadingState message="Downloading your team’s shipments…" />;
    return (
      <EmptyState
        icon={SHIPMENT_ICON}
        title="No shipments yet"
        message="Tap + when a truck is loaded, and choose the stacks on it."
      />
    );
  }

  return (
    <Screen>
      <TabHeader title="Shipments">
        <HeaderWell>
          <HeaderFigure
            label={formatCount(matches.length, 'shipment')}
            value={formatVolume(totals.volumeM3)}
            unit="m³"
          />
          <SyncSummaryTag />
        </HeaderWell>
      </TabHeader>
      <RecordList
        items={matches}
        renderItem={(shipment) => <ShipmentCard shipment={shipment} />}
        emptyState={renderEmptyState()}
        header={
          <>
            <SyncNotice />
            {shipments.length > 0 && (
              <>
                <SearchField
                  label="Search plate, destination or stack"
                  value={searchText}
                  onChangeText={setSearchText}
                />
                <ChipRow>
                  <FilterChip
                    label="Period"
                    clearLabel="All dates"
                    options={PERIOD_PRESETS}
                    value={period}
                    onChange={setPeriod}
                  />
                  <Chip
                    label="Only mine"
                    icon={isOwnOnly ? 'checkmark' : undefined}
                    isSelected={isOwnOnly}
                    onPress={() => setIsOwnOnly(!isOwnOnly)}
                  />
                </ChipRow>
              </>
            )}
          </>
        }
      />
      <AddButton label="New shipment" onPress={() => navigation.navigate('ShipmentEditor')} />
    </Screen>
  );
}
