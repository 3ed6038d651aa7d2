import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/Chip';
import { TOUCH_TARGET } from '@/constants/theme';
import { formatCount, formatNumber, joinLabels } from '@/domain/format';
import type { TallyRow } from '@/domain/records';
import { countTrees, listSpeciesRows } from '@/domain/tally/tallyTotals';

import type { TallyCounterState } from './useTallyCounter';

interface SpeciesChipsProps {
  rows: readonly TallyRow[];
  counter: TallyCounterState;
  onAddSpecies: () => void;
}

export function SpeciesChips({ rows, counter, onAddSpecies }: SpeciesChipsProps): ReactElement {
  return (
    <ChipRow>
      {counter.speciesList.map((species) => {
        const treeCount = countTrees(listSpeciesRows(rows, species));
        return (
          <Chip
            key={species}
            label={joinLabels(species, formatNumber(treeCount))}
            accessibilityLabel={`${species}, ${formatCount(treeCount, 'tree')}`}
            isSelected={species === counter.selectedSpecies}
            minHeight={TOUCH_TARGET.gloved}
            onPress={() => counter.actions.selectSpecies(species)}
          />
        );
      })}
      <Chip
        label="Species"
        accessibilityLabel="Add species"
        icon="add"
        minHeight={TOUCH_TARGET.gloved}
        onPress={onAddSpecies}
      />
    </ChipRow>
  );
}
