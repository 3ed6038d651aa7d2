import type { StackVolume } from './records';
import { sumVolumes } from './volume';

export interface VolumeTotals extends StackVolume {
  stackCount: number;
}

/** Sums stacks or shipment lines. `volumeSter` is `null` if all of them are logs. */
export function calculateVolumeTotals(stacks: readonly StackVolume[]): VolumeTotals {
  const hasSterVolume = stacks.some(({ volumeSter }) => volumeSter !== null);
  return {
    stackCount: stacks.length,
    volumeSter: hasSterVolume ? sumVolumes(stacks, ({ volumeSter }) => volumeSter) : null,
    volumeM3: sumVolumes(stacks, ({ volumeM3 }) => volumeM3),
  };
}
