import { formatCount } from '@/domain/format';
import type { TallyRow } from '@/domain/records';
import type { RowKey } from '@/domain/tally/tallyRows';

import type { RowEdit } from './tallyEditor';

/** The outcome of the last tap or utterance, shown in the bottom bar. */
export interface CounterStatus {
  title: string;
  detail: string;
  isProblem?: boolean;
  /** The row that changed. */
  row?: RowKey;
}

export function formatRowName({ species, diameterClassCm }: RowKey): string {
  return `${species} ${diameterClassCm} cm`;
}

function formatRowCount(row: TallyRow): string {
  return `Now ${formatCount(row.count, 'tree')}`;
}

function getEditVerb({ before, after }: RowEdit): string {
  if (after.count === before.count + 1) return 'added';
  return after.count === before.count - 1 ? 'removed' : 'changed';
}

export function createEditStatus(edit: RowEdit): CounterStatus {
  const row = edit.after;
  return { title: `${formatRowName(row)} ${getEditVerb(edit)}`, detail: formatRowCount(row), row };
}

export function createUndoStatus({ before: row }: RowEdit): CounterStatus {
  return { title: `${formatRowName(row)} undone`, detail: formatRowCount(row), row };
}
