import { createTargetFields } from '@/domain/production/productionTarget';
import type { ProductionTarget, Tally, TallyRow } from '@/domain/records';
import { listDiameterClasses } from '@/domain/tally/diameterClasses';
import type { TreeVolumes } from '@/domain/tally/tallyTotals';

import { getNoise } from '../noise';
import type { SeedContext } from '../seedTeam';
import { createMetadata, getCompartmentId, getDemoId } from './demoMetadata';

const DIAMETER_SPREAD_CM = 8;

/** Classes above 48 cm have no volume, so that one tally shows the "no factor" flag. */
export const VOLUME_PER_TREE_BY_CLASS: TreeVolumes = {
  16: 0.13,
  18: 0.18,
  20: 0.23,
  22: 0.29,
  24: 0.36,
  26: 0.43,
  28: 0.51,
  30: 0.6,
  32: 0.7,
  34: 0.81,
  36: 0.93,
  38: 1.06,
  40: 1.2,
  42: 1.35,
  44: 1.51,
  46: 1.68,
  48: 1.86,
};

interface TallyPlan {
  code: number;
  author: 'owner' | 'member';
  daysAgo: number;
  classStepCm: Tally['classStepCm'];
  meanDiameterCm: number;
  /** The number of trees in each species' most frequent class. */
  peakCounts: Record<string, number>;
  isTarget: boolean;
}

// prettier-ignore
const TALLY_PLANS: readonly TallyPlan[] = [
  { code: 124, author: 'member', daysAgo: 34, classStepCm: 4, meanDiameterCm: 32, peakCounts: { Fir: 13, Beech: 6 }, isTarget: true },
  { code: 113, author: 'owner', daysAgo: 27, classStepCm: 2, meanDiameterCm: 30, peakCounts: { Fir: 18, 'Scots pine': 11 }, isTarget: true },
  { code: 112, author: 'owner', daysAgo: 21, classStepCm: 2, meanDiameterCm: 32, peakCounts: { 'Black pine': 19, Beech: 8, Fir: 5 }, isTarget: true },
  { code: 118, author: 'owner', daysAgo: 11, classStepCm: 2, meanDiameterCm: 38, peakCounts: { Pine: 24, Fir: 9 }, isTarget: true },
  { code: 113, author: 'owner', daysAgo: 3, classStepCm: 2, meanDiameterCm: 30, peakCounts: { Fir: 21, 'Scots pine': 12 }, isTarget: false },
  { code: 129, author: 'member', daysAgo: 1, classStepCm: 4, meanDiameterCm: 28, peakCounts: { 'Scots pine': 37, Fir: 14 }, isTarget: false },
];

function getTallyId({ code, daysAgo }: TallyPlan): string {
  return getDemoId(`tally ${code} ${daysAgo}`);
}

/** The counts follow a bell curve around the mean diameter, with some noise. */
function createRows({ code, classStepCm, meanDiameterCm, peakCounts }: TallyPlan): TallyRow[] {
  const rows = Object.entries(peakCounts).flatMap(([species, peakCount]) =>
    listDiameterClasses(classStepCm, 16, 52).map((diameterClassCm): TallyRow => {
      const frequency = Math.exp(-(((diameterClassCm - meanDiameterCm) / DIAMETER_SPREAD_CM) ** 2));
      const count = Math.round(
        peakCount * frequency * (0.8 + 0.4 * getNoise(code, peakCount, diameterClassCm)),
      );
      const heightM = diameterClassCm === meanDiameterCm ? 12 + diameterClassCm / 4 : null;
      return { species, diameterClassCm, heightM, count };
    }),
  );
  return rows.filter(({ count }) => count > 0);
}

export function createDemoTallies(context: SeedContext): Tally[] {
  return TALLY_PLANS.map((plan) => {
    const metadata = createMetadata(context, { ...plan, id: getTallyId(plan) });
    return {
      ...metadata,
      compartmentId: getCompartmentId(plan.code),
      measuredAt: metadata.createdAt,
      classStepCm: plan.classStepCm,
      rows: createRows(plan),
    };
  });
}

export function createDemoTargets(tallies: Tally[]): ProductionTarget[] {
  const sourceIds = TALLY_PLANS.filter(({ isTarget }) => isTarget).map(getTallyId);
  return tallies
    .filter(({ id }) => sourceIds.includes(id))
    .map((tally) => ({
      id: getDemoId(`target ${tally.id}`),
      createdBy: tally.createdBy,
      createdAt: tally.createdAt,
      updatedAt: tally.updatedAt,
      deleted: false,
      ...createTargetFields(tally, VOLUME_PER_TREE_BY_CLASS),
    }));
}
