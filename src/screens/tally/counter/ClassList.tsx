import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ViewToken } from 'react-native';

import { COLORS, RADIUS, SHADOWS } from '@/constants/theme';
import type { Tally } from '@/domain/records';
import { getDiameterClass, listDiameterClasses } from '@/domain/tally/diameterClasses';
import { getRow, isSameSpecies } from '@/domain/tally/tallyRows';
import { calculateDiameterDistribution, calculateRowVolume } from '@/domain/tally/tallyTotals';
import { useConversionFactors } from '@/hooks/useConversionFactors';

import { CLASS_ROW_HEIGHT, ClassRow, type ClassRowHandlers } from './ClassRow';
import type { CounterStatus } from './counterStatus';

/** Where the list of an empty tally starts. Smaller classes are a scroll away. */
const DEFAULT_FIRST_DIAMETER_CM = 20;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50 };

interface ClassListProps extends ClassRowHandlers {
  tally: Tally;
  species: string;
  status: CounterStatus | null;
}

/** Returns the class just below the most frequent one, so that the usual classes are in view. */
function getInitialClass(tally: Tally): number {
  const [mostFrequent] = calculateDiameterDistribution(tally).sort(
    (first, second) => second.treeCount - first.treeCount,
  );
  return mostFrequent
    ? mostFrequent.diameterClassCm - 2 * tally.classStepCm
    : getDiameterClass(DEFAULT_FIRST_DIAMETER_CM, tally.classStepCm);
}

export function ClassList({ tally, species, status, ...handlers }: ClassListProps): ReactElement {
  const { volumePerTreeByClass } = useConversionFactors();
  const listRef = useRef<FlatList<number>>(null);
  const visibleClassesCm = useRef<number[]>([]);
  const classesCm = useMemo(() => listDiameterClasses(tally.classStepCm), [tally.classStepCm]);
  const [initialIndex] = useState(() => Math.max(0, classesCm.indexOf(getInitialClass(tally))));
  const changedClassCm =
    status?.row && isSameSpecies(status.row.species, species) ? status.row.diameterClassCm : null;

  const trackVisibleClasses = useCallback((info: { viewableItems: ViewToken<number>[] }) => {
    visibleClassesCm.current = info.viewableItems.map(({ item }) => item);
  }, []);

  // Speech and Undo can change a row that is out of view. A row in view must stay under the thumb.
  useEffect(() => {
    const classCm = status?.row?.diameterClassCm;
    if (classCm === undefined || visibleClassesCm.current.includes(classCm)) return;
    listRef.current?.scrollToItem({ item: classCm, viewPosition: 0.5 });
  }, [status]);

  return (
    <View style={styles.card}>
      <FlatList
        ref={listRef}
        data={classesCm}
        keyExtractor={String}
        initialScrollIndex={initialIndex}
        windowSize={5}
        onViewableItemsChanged={trackVisibleClasses}
        viewabilityConfig={VIEWABILITY_CONFIG}
        getItemLayout={(_, index) => ({
          index,
          length: CLASS_ROW_HEIGHT,
          offset: CLASS_ROW_HEIGHT * index,
        })}
        renderItem={({ item: diameterClassCm }) => {
          const row = getRow(tally.rows, { species, diameterClassCm });
          return (
            <ClassRow
              {...row}
              {...handlers}
              volumeM3={calculateRowVolume(row, volumePerTreeByClass)}
              isLastChanged={diameterClassCm === changedClassCm}
            />
          );
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.surface,
    overflow: 'hidden',
    ...SHADOWS.card,
  },
});
