import Big from 'big.js';

import { PRODUCT_TYPES, type ProductType, type Stack } from '../records';
import { getStackStatus, type StackAssignments, type StackStatus } from '../shipments';
import { sumVolumes } from '../volume';
import { calculateVolumeTotals, type VolumeTotals } from '../volumeTotals';

export interface ProductionProgress {
  /** Production ÷ target. It exceeds 1 above the target. */
  ratio: number;
  /** Rounded down, so that 100 means the target is reached. */
  percent: number;
  /** Negative above the target. */
  remainingM3: number;
}

interface ProductionBreakdown {
  /** Only products that have stacks. */
  byProduct: (VolumeTotals & { productType: ProductType })[];
  byStatus: Record<StackStatus, VolumeTotals>;
}

export function calculateProgress(producedM3: number, targetM3: number): ProductionProgress {
  const remainingM3 = sumVolumes([targetM3, -producedM3], (volumeM3) => volumeM3);
  if (targetM3 === 0) return { ratio: 1, percent: 100, remainingM3 };
  const percent = new Big(producedM3).times(100).div(targetM3).round(0, Big.roundDown).toNumber();
  return { ratio: producedM3 / targetM3, percent, remainingM3 };
}

export function calculateBreakdown(
  stacks: readonly Stack[],
  assignments: StackAssignments,
): ProductionBreakdown {
  const calculateStatusTotals = (status: StackStatus): VolumeTotals =>
    calculateVolumeTotals(stacks.filter(({ id }) => getStackStatus(id, assignments) === status));
  return {
    byProduct: PRODUCT_TYPES.map((productType) => ({
      productType,
      ...calculateVolumeTotals(stacks.filter((stack) => stack.productType === productType)),
    })).filter(({ stackCount }) => stackCount > 0),
    byStatus: {
      inStock: calculateStatusTotals('inStock'),
      shipped: calculateStatusTotals('shipped'),
    },
  };
}
