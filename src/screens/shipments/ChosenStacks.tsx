import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { StackRow } from '@/components/StackRow';
import { SPACING } from '@/constants/theme';

import { OtherShipmentText } from './OtherShipmentText';
import type { StackSelection } from './useShipmentForm';

/** The form is not virtualized, so it opens with only the first lines of a long load. */
const COLLAPSED_LINE_COUNT = 20;

/** Memoized, so that typing in the form does not render the rows again. */
export const ChosenStacks = memo(function ChosenStacks({
  selection,
}: {
  selection: StackSelection;
}): ReactElement {
  const [visibleLineCount, setVisibleLineCount] = useState(COLLAPSED_LINE_COUNT);
  const { lines, stackIds, setStackIds, getOtherShipment } = selection;

  return (
    <View style={styles.list}>
      <AppText variant="label" role="heading" style={styles.title}>
        Stacks on this load
      </AppText>
      {lines.length === 0 && (
        <AppText variant="secondary" style={styles.hint}>
          None yet. Tap Choose stacks.
        </AppText>
      )}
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
    </View>
  );
});

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  title: { marginTop: SPACING.xs, marginLeft: SPACING.xs },
  hint: { marginLeft: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  stack: { flex: 1 },
});
