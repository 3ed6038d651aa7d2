import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '@/constants/theme';

import { ADD_BUTTON_SIZE } from './AddButton';

const RENDERED_SCREEN_COUNT = 5;

interface RecordListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** Search, filters and notices, which scroll with the list. */
  header?: ReactNode;
  emptyState?: ReactElement;
}

/** A virtualized list of cards that scrolls clear of the `AddButton`. */
export function RecordList<Item extends { id: string }>({
  items,
  renderItem,
  header,
  emptyState,
}: RecordListProps<Item>): ReactElement {
  return (
    <FlatList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      ListFooterComponent={<View style={styles.footer} />}
      windowSize={RENDERED_SCREEN_COUNT}
      keyboardShouldPersistTaps="handled"
      // The keyboard of a search field covers the last results.
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.md },
  item: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  footer: { height: ADD_BUTTON_SIZE + SCREEN_MARGIN + SPACING.sm },
});
