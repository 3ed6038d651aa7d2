import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TallyRow } from '@/domain/records';
import type { RowValues } from '@/domain/tally/rowForm';
import { getRow, setRow, type RowKey } from '@/domain/tally/tallyRows';
import type { RecordStore } from '@/store/recordStoreTypes';

export interface RowEdit {
  before: TallyRow;
  after: TallyRow;
}

/** Stores each edit in turn, so that it starts from the result of all earlier ones. */
interface TallyEditor {
  /** The stored edits that can be undone, the latest last. */
  history: StoreApi<readonly RowEdit[]>;
  /** Resolves with `null` if `getValues` changes nothing. */
  editRow(key: RowKey, getValues: (row: TallyRow) => Partial<RowValues>): Promise<RowEdit | null>;
  /** Resolves with the edit that was reverted, or `null` if there is none. */
  undo(): Promise<RowEdit | null>;
}

export function createTallyEditor(records: RecordStore, tallyId: string): TallyEditor {
  const history = createStore<readonly RowEdit[]>(() => []);
  const runInOrder = pLimit(1);

  async function storeRow(row: TallyRow): Promise<void> {
    await records.updateRecord('tallies', tallyId, ({ rows }) => ({ rows: setRow(rows, row) }));
  }

  return {
    history,
    editRow: (key, getValues) =>
      runInOrder(async () => {
        const before = getRow(records.state.getState().tallies.get(tallyId)?.rows ?? [], key);
        const after = { ...before, ...getValues(before) };
        if (after.count === before.count && after.heightM === before.heightM) return null;
        await storeRow(after);
        history.setState((edits) => [...edits, { before, after }], true);
        return { before, after };
      }),
    undo: () =>
      runInOrder(async () => {
        const edit = history.getState().at(-1);
        if (!edit) return null;
        await storeRow(edit.before);
        history.setState((edits) => edits.slice(0, -1), true);
        return edit;
      }),
  };
}
