import { formatNumber } from '../format';
import { LIMITS } from '../limits';
import type { TallyRow } from '../records';
import { normalizeText } from '../text';

export type RowKey = Pick<TallyRow, 'species' | 'diameterClassCm'>;

export function isSameSpecies(first: string, second: string): boolean {
  return first === second || normalizeText(first) === normalizeText(second);
}

function hasKey(row: TallyRow, key: RowKey): boolean {
  return row.diameterClassCm === key.diameterClassCm && isSameSpecies(row.species, key.species);
}

/** Returns the row of `key`, or an empty row if nothing is recorded for it. */
export function getRow(rows: readonly TallyRow[], key: RowKey): TallyRow {
  const { species, diameterClassCm } = key;
  return (
    rows.find((row) => hasKey(row, key)) ?? { species, diameterClassCm, heightM: null, count: 0 }
  );
}

/**
 * Returns a copy of `rows` that holds `row`. A row with no trees and no height is not stored.
 * @throws RangeError with a message for the user, if the result would exceed a limit.
 */
export function setRow(rows: readonly TallyRow[], row: TallyRow): TallyRow[] {
  if (row.count > LIMITS.maxTreesPerRow) {
    throw new RangeError(`A class holds at most ${formatNumber(LIMITS.maxTreesPerRow)} trees.`);
  }
  const rowIndex = rows.findIndex((storedRow) => hasKey(storedRow, row));
  if (row.count === 0 && row.heightM === null) return rows.filter((_, index) => index !== rowIndex);
  if (rowIndex >= 0) return rows.map((storedRow, index) => (index === rowIndex ? row : storedRow));
  if (rows.length >= LIMITS.maxRowsPerTally) {
    throw new RangeError(`A tally holds at most ${formatNumber(LIMITS.maxRowsPerTally)} rows.`);
  }
  return [...rows, row];
}
