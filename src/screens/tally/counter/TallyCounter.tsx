import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { PickerSheet } from '@/components/PickerSheet';
import { bodyStyles, ScrollBody } from '@/components/Screen';
import { LIMITS } from '@/domain/limits';
import type { Tally } from '@/domain/records';
import { getRow, type RowKey } from '@/domain/tally/tallyRows';
import { useServices } from '@/hooks/useServices';

import { ClassList } from './ClassList';
import { CounterBar } from './CounterBar';
import { RowSheet } from './RowSheet';
import { SpeciesChips } from './SpeciesChips';
import { useTallyCounter } from './useTallyCounter';
import { useTallyMicrophone } from './useTallyMicrophone';
import { useTeamSpecies } from './useTeamSpecies';

interface TallyCounterProps {
  tally: Tally;
  onOpenTreeVolumes: (diameterClassCm: number) => void;
}

export function TallyCounter({ tally, onOpenTreeVolumes }: TallyCounterProps): ReactElement {
  const { wakeLock } = useServices();
  const teamSpecies = useTeamSpecies();
  const counter = useTallyCounter(tally);
  const microphone = useTallyMicrophone(counter, tally.classStepCm, teamSpecies);
  const [isPickingSpecies, setIsPickingSpecies] = useState(false);
  const [editedKey, setEditedKey] = useState<RowKey | null>(null);
  const { selectedSpecies, actions } = counter;
  const { cancel: cancelListening } = microphone;

  useFocusEffect(useCallback(() => wakeLock.acquire(), [wakeLock]));

  // A tree counted by voice behind the sheet would be overwritten by the typed count.
  const openRowSheet = useCallback(
    (key: RowKey) => {
      cancelListening();
      setEditedKey(key);
    },
    [cancelListening],
  );
  const openSpeciesPicker = (): void => setIsPickingSpecies(true);

  return (
    <>
      {selectedSpecies === undefined ? (
        <ScrollBody>
          <EmptyState
            icon={{ material: 'pine-tree' }}
            title="No trees counted yet"
            message="Choose a species, then tap + in each tree’s diameter class."
            action={{ label: 'Choose a species', onPress: openSpeciesPicker }}
          />
        </ScrollBody>
      ) : (
        <View style={[bodyStyles.content, styles.body]}>
          <SpeciesChips rows={tally.rows} counter={counter} onAddSpecies={openSpeciesPicker} />
          <ClassList
            tally={tally}
            species={selectedSpecies}
            status={counter.status}
            onChangeCount={actions.changeCount}
            onEdit={openRowSheet}
            onPressNoFactor={onOpenTreeVolumes}
          />
        </View>
      )}
      <CounterBar counter={counter} microphone={microphone} />
      <PickerSheet
        title="Species"
        isVisible={isPickingSpecies}
        options={teamSpecies.map((species) => ({ value: species, label: species }))}
        selectedValue={selectedSpecies}
        customValue={{ maxLength: LIMITS.maxNameLength, onAdd: actions.selectSpecies }}
        onSelect={actions.selectSpecies}
        onClose={() => setIsPickingSpecies(false)}
      />
      {editedKey && (
        <RowSheet
          row={getRow(tally.rows, editedKey)}
          onSave={(values) => actions.setRowValues(editedKey, values)}
          onClose={() => setEditedKey(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
