import type { ProductionTarget, RecordFields, Tally } from '../records';
import { compareTalliesByRecency } from '../tally/tallyOrder';
import { countTrees, summarizeRows, type TreeVolumes } from '../tally/tallyTotals';
import { compareKeys } from '../text';

/** How the latest tally relates to the one that a target was imported from. */
export type TargetFreshness = 'current' | 'newerTally' | 'tallyChanged';

export function createTargetFields(
  tally: Tally,
  treeVolumes: TreeVolumes,
): RecordFields<'productionTargets'> {
  const { volumeM3, excludedTreeCount } = summarizeRows(tally.rows, treeVolumes);
  return {
    compartmentId: tally.compartmentId,
    sourceTallyId: tally.id,
    rows: [...tally.rows],
    targetVolumeM3: volumeM3,
    excludedTreeCount,
  };
}

/** Skips a tally with no trees, which would replace a target with zero. */
export function findLatestTally<T extends Tally>(tallies: readonly T[]): T | undefined {
  return tallies.filter(({ rows }) => countTrees(rows) > 0).sort(compareTalliesByRecency)[0];
}

export function findLatestTarget<T extends ProductionTarget>(targets: readonly T[]): T | undefined {
  return [...targets].sort(
    (first, second) => second.updatedAt - first.updatedAt || compareKeys(first.id, second.id),
  )[0];
}

/** @param sourceTally The target's source, even if deleted; absent until it syncs to this device. */
export function getTargetFreshness(
  target: ProductionTarget,
  { latestTally, sourceTally }: { latestTally: Tally | undefined; sourceTally: Tally | undefined },
  treeVolumes: TreeVolumes,
): TargetFreshness {
  if (!latestTally || !sourceTally) return 'current';
  if (latestTally.id !== sourceTally.id) {
    return compareTalliesByRecency(latestTally, sourceTally) < 0 ? 'newerTally' : 'current';
  }
  const { treeCount, volumeM3 } = summarizeRows(latestTally.rows, treeVolumes);
  const isUnchanged = treeCount === countTrees(target.rows) && volumeM3 === target.targetVolumeM3;
  return isUnchanged ? 'current' : 'tallyChanged';
}
