import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { formatHeardText } from '@/components/voice/voiceMessages';
import type { Tally } from '@/domain/records';
import type { RowValues } from '@/domain/tally/rowForm';
import { isSameSpecies, type RowKey } from '@/domain/tally/tallyRows';
import { listSpecies } from '@/domain/tally/tallyTotals';
import { listDistinctValues } from '@/domain/text';
import { useToast } from '@/hooks/useFeedback';
import { useTeamSession } from '@/hooks/useTeamSession';

import {
  createEditStatus,
  createUndoStatus,
  formatRowName,
  type CounterStatus,
} from './counterStatus';
import { createTallyEditor } from './tallyEditor';

/** A `transcript` marks an action as spoken, and is shown with its outcome. */
export interface CounterActions {
  selectSpecies(species: string): void;
  changeCount(key: RowKey, change: 1 | -1, transcript?: string): Promise<void>;
  /** Rejects if the row cannot be stored. */
  setRowValues(key: RowKey, values: Partial<RowValues>): Promise<void>;
  undo(transcript?: string): Promise<void>;
  showStatus(status: CounterStatus): void;
}

export interface TallyCounterState {
  speciesList: string[];
  /** `undefined` until the tally has a species. */
  selectedSpecies: string | undefined;
  status: CounterStatus | null;
  canUndo: boolean;
  /** Keeps its identity, so that a tap renders only the changed row. */
  actions: CounterActions;
}

export function useTallyCounter(tally: Tally): TallyCounterState {
  const { records } = useTeamSession();
  const toast = useToast();
  const [editor] = useState(() => createTallyEditor(records, tally.id));
  // A species keeps its chip and its position, even while it has no trees.
  const [chosenSpecies, setChosenSpecies] = useState(() => listSpecies(tally.rows));
  const [lastSelection, setLastSelection] = useState('');
  const [status, setStatus] = useState<CounterStatus | null>(null);
  const canUndo = useStore(editor.history, (edits) => edits.length > 0);

  const actions = useMemo((): CounterActions => {
    function selectSpecies(species: string): void {
      setChosenSpecies((speciesList) => listDistinctValues([...speciesList, species]));
      setLastSelection(species);
    }

    function showStatus(newStatus: CounterStatus, transcript?: string): void {
      if (newStatus.isProblem) void notificationAsync(NotificationFeedbackType.Error);
      else void impactAsync(ImpactFeedbackStyle.Medium);
      if (transcript === undefined) setStatus(newStatus);
      else setStatus({ ...newStatus, detail: formatHeardText(transcript) });
    }

    function showSaveError(title: string, error: unknown): void {
      showStatus({ title, detail: 'Try again.', isProblem: true });
      toast.showError(`${title}.`, error);
    }

    return {
      selectSpecies,
      showStatus,
      async changeCount(key, change, transcript) {
        try {
          const edit = await editor.editRow(key, (row) => ({
            count: Math.max(0, row.count + change),
          }));
          if (edit) showStatus(createEditStatus(edit), transcript);
        } catch (error) {
          showSaveError(`${formatRowName(key)} not saved`, error);
        }
      },
      async setRowValues(key, values) {
        const edit = await editor.editRow(key, () => values);
        if (edit) showStatus(createEditStatus(edit));
      },
      async undo(transcript) {
        try {
          const edit = await editor.undo();
          if (edit) selectSpecies(edit.before.species);
          const emptyStatus = { title: 'Nothing to undo', detail: '', isProblem: true };
          showStatus(edit ? createUndoStatus(edit) : emptyStatus, transcript);
        } catch (error) {
          showSaveError('Undo not saved', error);
        }
      },
    };
  }, [editor, toast]);

  const speciesList = listDistinctValues([...chosenSpecies, ...listSpecies(tally.rows)]);
  const selectedSpecies =
    speciesList.find((species) => isSameSpecies(species, lastSelection)) ?? speciesList[0];
  return { speciesList, selectedSpecies, status, canUndo, actions };
}
