import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { SCREEN_MARGIN, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { formatCount, formatNumber, joinLabels } from '@/domain/format';
import type { TallyRow } from '@/domain/records';
import { countTrees, listSpeciesRows } from '@/domain/tally/tallyTotals';

import type { TallyCounterState } from './useTallyCounter';

/** How much of the row stays visible to the left of the selected chip. */
const LEADING_WIDTH = 120;

interface SpeciesChipsProps {
  rows: readonly TallyRow[];
  counter: TallyCounterState;
  onAddSpecies: () => void;
}

/** Keeps the selected species in view, since speech and Undo also change it. */
export function SpeciesChips({ rows, counter, onAddSpecies }: SpeciesChipsProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const [offsetsBySpecies, setOffsetsBySpecies] = useState(() => new Map<string, number>());
  const selectedOffset = offsetsBySpecies.get(counter.selectedSpecies ?? '') ?? 0;

  useEffect(() => {
    scrollView.current?.scrollTo({ x: Math.max(0, selectedOffset - LEADING_WIDTH) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {counter.speciesList.map((species) => {
        const treeCount = countTrees(listSpeciesRows(rows, species));
        return (
          <View
            key={species}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetsBySpecies((offsets) => new Map(offsets).set(species, layout.x))
            }
          >
            <Chip
              label={joinLabels(species, formatNumber(treeCount))}
              accessibilityLabel={`${species}, ${formatCount(treeCount, 'tree')}`}
              isSelected={species === counter.selectedSpecies}
              minHeight={TOUCH_TARGET.gloved}
              onPress={() => counter.actions.selectSpecies(species)}
            />
          </View>
        );
      })}
      <Chip
        label="Species"
        accessibilityLabel="Add species"
        icon="add"
        minHeight={TOUCH_TARGET.gloved}
        onPress={onAddSpecies}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
