import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/Chip';
import { FilterChip } from '@/components/FilterChip';
import { IconButton } from '@/components/IconButton';
import { PickerSheet, type PickerOption } from '@/components/PickerSheet';
import { SearchField } from '@/components/SearchField';
import { CompartmentFilterChip, ProductFilterChip } from '@/components/StackFilterChips';
import { COLORS, SPACING } from '@/constants/theme';
import type { StackStatus } from '@/domain/shipments';
import type { StackFilter, StackOrder } from '@/domain/stacks/stackQuery';

const STATUS_OPTIONS: PickerOption<StackStatus>[] = [
  { value: 'inStock', label: 'In stock' },
  { value: 'shipped', label: 'Shipped' },
];

const ORDER_OPTIONS: PickerOption<StackOrder>[] = [
  { value: 'newest', label: 'Newest first' },
  { value: 'oldest', label: 'Oldest first' },
  { value: 'number', label: 'Stack number' },
  { value: 'volume', label: 'Largest first' },
];

interface StackListControlsProps {
  filter: StackFilter;
  order: StackOrder;
  onFilterChange: (filter: StackFilter) => void;
  onOrderChange: (order: StackOrder) => void;
}

export function StackListControls({
  filter,
  order,
  onFilterChange,
  onOrderChange,
}: StackListControlsProps): ReactElement {
  const [isOrderPickerVisible, setIsOrderPickerVisible] = useState(false);
  return (
    <>
      <View style={styles.searchRow}>
        <SearchField
          label="Search stack number"
          value={filter.searchText}
          onChangeText={(searchText) => onFilterChange({ ...filter, searchText })}
          style={styles.searchField}
        />
        <IconButton
          icon="swap-vertical"
          label="Sort"
          color={COLORS.primary}
          onPress={() => setIsOrderPickerVisible(true)}
        />
      </View>
      <ChipRow>
        <FilterChip
          label="Status"
          clearLabel="In stock and shipped"
          options={STATUS_OPTIONS}
          value={filter.status}
          onChange={(status) => onFilterChange({ ...filter, status })}
        />
        <CompartmentFilterChip
          value={filter.compartmentId}
          onChange={(compartmentId) => onFilterChange({ ...filter, compartmentId })}
        />
        <ProductFilterChip
          value={filter.productType}
          onChange={(productType) => onFilterChange({ ...filter, productType })}
        />
      </ChipRow>
      <PickerSheet
        title="Sort by"
        isVisible={isOrderPickerVisible}
        options={ORDER_OPTIONS}
        selectedValue={order}
        onSelect={onOrderChange}
        onClose={() => setIsOrderPickerVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  searchField: { flex: 1 },
});
