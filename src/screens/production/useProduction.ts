import { groupByCompartment } from '@/domain/groupByCompartment';
import {
  findLatestTally,
  findLatestTarget,
  getTargetFreshness,
  type TargetFreshness,
} from '@/domain/production/productionTarget';
import { memoizeByIdentity } from '@/domain/memoize';
import type { LocalRecord } from '@/domain/records';
import { sumVolumes } from '@/domain/volume';
import { useCompartments } from '@/hooks/useCompartments';
import { useConversionFactors } from '@/hooks/useConversionFactors';
import { useRecordCollection, useRecords } from '@/hooks/useRecords';
import type { LocalCompartmentIndex } from '@/store/compartments';

type CompartmentCollection = 'stacks' | 'tallies' | 'productionTargets';

export interface Production {
  stacks: readonly LocalRecord<'stacks'>[];
  /** Includes shipped stacks. */
  producedM3: number;
  latestTally: LocalRecord<'tallies'> | undefined;
  target: LocalRecord<'productionTargets'> | undefined;
  /** The tally that `target` was imported from, even if it is deleted. */
  sourceTally: LocalRecord<'tallies'> | undefined;
  freshness: TargetFreshness;
}

const NO_RECORDS = [] as const;

/** Lets all cards of the list share one pass over a collection. */
function createGroupsCache<C extends CompartmentCollection>(): (
  compartments: LocalCompartmentIndex,
) => (records: readonly LocalRecord<C>[]) => ReadonlyMap<string, readonly LocalRecord<C>[]> {
  return memoizeByIdentity((compartments) =>
    memoizeByIdentity((records) => groupByCompartment(records, compartments)),
  );
}

const getStackGroups = createGroupsCache<'stacks'>();
const getTallyGroups = createGroupsCache<'tallies'>();
const getTargetGroups = createGroupsCache<'productionTargets'>();

export function useProduction(compartmentId: string): Production {
  const compartments = useCompartments();
  const canonicalId = compartments.getCanonicalId(compartmentId);
  const tallies = useRecordCollection('tallies');
  const targets = useRecords('productionTargets');
  const { volumePerTreeByClass } = useConversionFactors();

  const stacks = getStackGroups(compartments)(useRecords('stacks')).get(canonicalId) ?? NO_RECORDS;
  const producedM3 = sumVolumes(stacks, ({ volumeM3 }) => volumeM3);
  const latestTally = findLatestTally(
    getTallyGroups(compartments)(tallies.listActive()).get(canonicalId) ?? NO_RECORDS,
  );
  const target = findLatestTarget(
    getTargetGroups(compartments)(targets).get(canonicalId) ?? NO_RECORDS,
  );
  const sourceTally = target && tallies.get(target.sourceTallyId);
  const freshness = target
    ? getTargetFreshness(target, { latestTally, sourceTally }, volumePerTreeByClass)
    : 'current';
  return { stacks, producedM3, latestTally, target, sourceTally, freshness };
}
