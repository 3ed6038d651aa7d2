import { memo, type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { StackRow } from '@/components/StackRow';
import { SPACING } from '@/constants/theme';

import { OtherShipmentText } from './OtherShipmentText';
import { StackPickerSheet } from './StackPickerSheet';
import type { StackSelection } from './useShipmentForm';

/** The form is not virtualized, so it opens with only the first lines of a long load. */
const COLLAPSED_LINE_COUNT = 20;

/** Memoized, so that typing in the form does not render the rows again. */
export const ChosenStacks = memo(function ChosenStacks({
  selection,
}: {
  selection: StackSelection;
}): ReactElement {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [visibleLineCount, setVisibleLineCount] = useState(COLLAPSED_LINE_COUNT);
  const { lines, stackIds, setStackIds, getOtherShipment } = selection;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  return (
    <View style={styles.list}>
      <Button variant="secondary" icon="add" label="Choose stacks" onPress={openPicker} />
      {lines.slice(0, visibleLineCount).map((line) => (
        <View key={line.stackId} style={styles.row}>
          <View style={styles.stack}>
            <StackRow stack={line}>
              <OtherShipmentText shipment={getOtherShipment(line.stackId)} />
            </StackRow>
          </View>
          <IconButton
            icon="close-circle"
            label={`Remove ${line.number}`}
            onPress={() => setStackIds(stackIds.filter((stackId) => stackId !== line.stackId))}
          />
        </View>
      ))}
      {lines.length > visibleLineCount && (
        <Button
          variant="text"
          label={`Show all ${lines.length} stacks`}
          onPress={() => setVisibleLineCount(Infinity)}
        />
      )}
      <StackPickerSheet
        selection={selection}
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  stack: { flex: 1 },
});
