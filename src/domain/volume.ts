import Big from 'big.js';

import type { StackVolume } from './records';

const VOLUME_DECIMALS = 3;
const THOUSANDTHS_PER_UNIT = 1000;
/** π/4 ÷ 100², which converts the square of a diameter in centimetres to an area in m². */
const AREA_M2_PER_SQUARED_CM = new Big('0.000078539816339744830961566');

export type VolumeUnit = 'm3' | 'ster';

export function roundVolume(volume: Big): number {
  return volume.round(VOLUME_DECIMALS, Big.roundHalfUp).toNumber();
}

export function calculateCylinderVolume(piece: { lengthM: number; diameterCm: number }): number {
  const squaredDiameter = new Big(piece.diameterCm).pow(2);
  return roundVolume(AREA_M2_PER_SQUARED_CM.times(squaredDiameter).times(piece.lengthM));
}

/** Rounds ster first, so that `volumeSter` × `m3PerSter` on a calculator gives `volumeM3`. */
export function calculateStackedVolume(stack: {
  lengthM: number;
  widthM: number;
  heightM: number;
  m3PerSter: number;
}): { volumeSter: number; volumeM3: number } {
  const volumeSter = roundVolume(new Big(stack.lengthM).times(stack.widthM).times(stack.heightM));
  return { volumeSter, volumeM3: roundVolume(new Big(volumeSter).times(stack.m3PerSter)) };
}

/** Returns the exact sum of volumes that have at most 3 decimals. A `null` volume is skipped. */
export function sumVolumes<T>(items: Iterable<T>, getVolume: (item: T) => number | null): number {
  let thousandths = 0;
  for (const item of items) {
    thousandths += Math.round((getVolume(item) ?? 0) * THOUSANDTHS_PER_UNIT);
  }
  return thousandths / THOUSANDTHS_PER_UNIT;
}

/** Logs have no ster volume, so they are given in m³ whatever `unit` is. */
export function getVolumeInUnit(
  { volumeSter, volumeM3 }: StackVolume,
  unit: VolumeUnit,
): { volume: number; unitLabel: string } {
  return unit === 'ster' && volumeSter !== null
    ? { volume: volumeSter, unitLabel: 'ster' }
    : { volume: volumeM3, unitLabel: 'm³' };
}
