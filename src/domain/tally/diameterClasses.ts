import { LIMITS } from '../limits';
import type { Tally } from '../records';

export type ClassStepCm = Tally['classStepCm'];

export const CLASS_STEPS_CM: readonly ClassStepCm[] = [2, 4];
export const DEFAULT_CLASS_STEP_CM: ClassStepCm = 2;

/** Returns the nearest multiple of `classStepCm`, rounding half up. */
export function getDiameterClass(diameterCm: number, classStepCm: ClassStepCm): number {
  return Math.round(diameterCm / classStepCm) * classStepCm;
}

/** Returns the classes of all diameters from `minDiameterCm` to `maxDiameterCm`, ascending. */
export function listDiameterClasses(
  classStepCm: ClassStepCm,
  minDiameterCm: number = LIMITS.minDiameterCm,
  maxDiameterCm: number = LIMITS.maxDiameterCm,
): number[] {
  const firstClassCm = getDiameterClass(minDiameterCm, classStepCm);
  const lastClassCm = getDiameterClass(maxDiameterCm, classStepCm);
  const classCount = (lastClassCm - firstClassCm) / classStepCm + 1;
  return Array.from({ length: classCount }, (_, index) => firstClassCm + index * classStepCm);
}
