import Big from 'big.js';

import type { ConversionFactors, Tally, TallyRow } from '../records';
import { listDistinctValues } from '../text';
import { roundVolume, sumVolumes } from '../volume';
import { listDiameterClasses } from './diameterClasses';
import { isSameSpecies } from './tallyRows';

export type TreeVolumes = ConversionFactors['volumePerTreeByClass'];

export interface TallyTotals {
  treeCount: number;
  volumeM3: number;
  /** Trees that `volumeM3` leaves out, because their class has no per-tree volume. */
  excludedTreeCount: number;
}

interface SpeciesTotals extends TallyTotals {
  species: string;
}

export interface ClassCount {
  diameterClassCm: number;
  treeCount: number;
}

export function countTrees(rows: readonly TallyRow[]): number {
  return rows.reduce((treeCount, row) => treeCount + row.count, 0);
}

/** Returns `null` if the row's class has no per-tree volume. */
export function calculateRowVolume(row: TallyRow, treeVolumes: TreeVolumes): number | null {
  const treeVolumeM3 = treeVolumes[row.diameterClassCm];
  return treeVolumeM3 === undefined ? null : roundVolume(new Big(treeVolumeM3).times(row.count));
}

export function listRowsWithoutFactor(
  rows: readonly TallyRow[],
  treeVolumes: TreeVolumes,
): TallyRow[] {
  return rows
    .filter((row) => row.count > 0 && treeVolumes[row.diameterClassCm] === undefined)
    .sort((first, second) => first.diameterClassCm - second.diameterClassCm);
}

export function summarizeRows(rows: readonly TallyRow[], treeVolumes: TreeVolumes): TallyTotals {
  return {
    treeCount: countTrees(rows),
    volumeM3: sumVolumes(rows, (row) => calculateRowVolume(row, treeVolumes)),
    excludedTreeCount: countTrees(listRowsWithoutFactor(rows, treeVolumes)),
  };
}

/** Returns the species in the order in which they were first counted. */
export function listSpecies(rows: readonly TallyRow[]): string[] {
  return listDistinctValues(rows.map((row) => row.species));
}

export function listSpeciesRows(rows: readonly TallyRow[], species: string): TallyRow[] {
  return rows.filter((row) => isSameSpecies(row.species, species));
}

export function summarizeBySpecies(
  rows: readonly TallyRow[],
  treeVolumes: TreeVolumes,
): SpeciesTotals[] {
  return listSpecies(rows)
    .map((species) => ({ species, ...summarizeRows(listSpeciesRows(rows, species), treeVolumes) }))
    .filter(({ treeCount }) => treeCount > 0);
}

/** Returns every class from the smallest to the largest counted tree, empty classes included. */
export function calculateDiameterDistribution({
  rows,
  classStepCm,
}: Pick<Tally, 'rows' | 'classStepCm'>): ClassCount[] {
  const countedClassesCm = rows.filter((row) => row.count > 0).map((row) => row.diameterClassCm);
  if (countedClassesCm.length === 0) return [];
  const classesCm = listDiameterClasses(
    classStepCm,
    Math.min(...countedClassesCm),
    Math.max(...countedClassesCm),
  );
  return classesCm.map((diameterClassCm) => ({
    diameterClassCm,
    treeCount: countTrees(rows.filter((row) => row.diameterClassCm === diameterClassCm)),
  }));
}
