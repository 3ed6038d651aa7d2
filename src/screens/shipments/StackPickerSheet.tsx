import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { RecordList } from '@/components/RecordList';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { CompartmentFilterChip, ProductFilterChip } from '@/components/StackFilterChips';
import { COLORS, SCREEN_MARGIN } from '@/constants/theme';
import { formatNumber } from '@/domain/format';
import { LIMITS } from '@/domain/limits';
import { memoizeByIdentity } from '@/domain/memoize';
import type { Stack } from '@/domain/records';
import { STACK_LIMIT_MESSAGE } from '@/domain/shipmentForm';
import {
  createStackSorter,
  filterStacks,
  NO_STACK_FILTER,
  type StackFilter,
} from '@/domain/stacks/stackQuery';
import { useCompartments } from '@/hooks/useCompartments';
import { useToast } from '@/hooks/useFeedback';
import { useRecords } from '@/hooks/useRecords';
import { useStackAssignments } from '@/hooks/useStackAssignments';
import { useTeamSession } from '@/hooks/useTeamSession';

import { SelectionTotals } from './SelectionTotals';
import { StackPickerRow } from './StackPickerRow';
import type { StackSelection } from './useShipmentForm';

/** One sorter for each team session, so that only the first opening sorts every stack. */
const getStackSorter = memoizeByIdentity(() => createStackSorter('number'));

interface StackPickerProps {
  selection: StackSelection;
  onClose: () => void;
}

export function StackPickerSheet({
  isVisible,
  ...pickerProps
}: StackPickerProps & { isVisible: boolean }): ReactElement {
  return (
    <Sheet
      title="Choose stacks"
      isVisible={isVisible}
      onClose={pickerProps.onClose}
      style={styles.sheet}
    >
      <StackPicker {...pickerProps} />
    </Sheet>
  );
}

/** Stacks on other shipments appear only in a search, where their absence would confuse. */
function useListedStacks(
  filter: StackFilter,
  getOtherShipment: StackSelection['getOtherShipment'],
): Stack[] {
  const stacks = useRecords('stacks');
  const compartments = useCompartments();
  const assignments = useStackAssignments();
  const sortStacks = getStackSorter(useTeamSession());
  return useMemo(() => {
    const matches = filterStacks(sortStacks(stacks), filter, { compartments, assignments });
    return filter.searchText.trim() === ''
      ? matches.filter(({ id }) => !getOtherShipment(id))
      : matches;
  }, [sortStacks, stacks, filter, compartments, assignments, getOtherShipment]);
}

function StackPicker({ selection, onClose }: StackPickerProps): ReactElement {
  const { stackIds, setStackIds, getOtherShipment } = selection;
  const toast = useToast();
  // On a small phone, the keyboard leaves room for little but the search and its results.
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const [filter, setFilter] = useState(NO_STACK_FILTER);
  const stacks = useListedStacks(filter, getOtherShipment);
  const availableIds = useMemo(
    () => stacks.map(({ id }) => id).filter((id) => !getOtherShipment(id)),
    [stacks, getOtherShipment],
  );
  const chosenIds = new Set(stackIds);
  const isFiltered = Object.values(filter).some(Boolean);
  const areAllChosen = availableIds.every((id) => chosenIds.has(id));

  function toggleStacks(ids: readonly string[], shouldChoose: boolean): void {
    const changedIds = new Set(ids);
    const otherIds = stackIds.filter((id) => !changedIds.has(id));
    if (!shouldChoose) setStackIds(otherIds);
    else if (otherIds.length + ids.length > LIMITS.maxStacksPerShipment)
      toast.showError(STACK_LIMIT_MESSAGE);
    else setStackIds([...otherIds, ...ids]);
  }

  return (
    <>
      <SearchField
        label="Search stack number"
        value={filter.searchText}
        onChangeText={(searchText) => setFilter({ ...filter, searchText })}
      />
      <View style={styles.list}>
        <RecordList
          items={stacks}
          header={
            <ChipRow>
              {availableIds.length > 1 && (
                <Chip
                  label={`All ${formatNumber(availableIds.length)}`}
                  icon={areAllChosen ? 'checkbox' : 'square-outline'}
                  isSelected={areAllChosen}
                  onPress={() => toggleStacks(availableIds, !areAllChosen)}
                />
              )}
              <CompartmentFilterChip
                value={filter.compartmentId}
                onChange={(compartmentId) => setFilter({ ...filter, compartmentId })}
              />
              <ProductFilterChip
                value={filter.productType}
                onChange={(productType) => setFilter({ ...filter, productType })}
              />
            </ChipRow>
          }
          renderItem={(stack) => (
            <StackPickerRow
              stack={stack}
              isChosen={chosenIds.has(stack.id)}
              otherShipment={getOtherShipment(stack.id)}
              onToggle={() => toggleStacks([stack.id], !chosenIds.has(stack.id))}
            />
          )}
          emptyState={
            isFiltered ? (
              <EmptyState
                icon="search"
                title="No stack matches"
                action={{ label: 'Clear filters', onPress: () => setFilter(NO_STACK_FILTER) }}
              />
            ) : (
              <EmptyState
                icon="layers-outline"
                title="No stacks in stock"
                message="Record a stack on the Stacks tab first."
              />
            )
          }
        />
      </View>
      {!isKeyboardVisible && (
        <>
          <SelectionTotals {...selection.totals} />
          <Button label="Done" onPress={onClose} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1 },
  list: { flex: 1, marginHorizontal: -SCREEN_MARGIN, backgroundColor: COLORS.background },
});
