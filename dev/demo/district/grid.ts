import type { Coordinates } from '@/domain/records';

/** Measured in compartments from the district's north-west corner, eastwards and southwards. */
export type GridPoint = readonly [x: number, y: number];

export const COLUMN_COUNT = 5;
export const ROW_COUNT = 8;

const NORTH_WEST_CORNER: Coordinates = { lat: 40.621, lng: 31.5795 };
/** About 480 m each way. */
const CELL_SIZE_DEGREES: Coordinates = { lat: 0.0043, lng: 0.0057 };

/** Bends the grid smoothly, so that no two compartments have the same shape. */
export function toCoordinates([x, y]: GridPoint): Coordinates {
  const bentX = x + 0.16 * Math.sin(1.1 * y + 0.9 * x) + 0.08 * Math.sin(2.3 * y - 1.7 * x + 1);
  const bentY = y + 0.15 * Math.sin(1.3 * x - 0.7 * y + 2) + 0.07 * Math.sin(2.1 * x + 1.9 * y);
  return {
    lat: Number((NORTH_WEST_CORNER.lat - bentY * CELL_SIZE_DEGREES.lat).toFixed(6)),
    lng: Number((NORTH_WEST_CORNER.lng + bentX * CELL_SIZE_DEGREES.lng).toFixed(6)),
  };
}

/** Returns `start`, `start + step` and so on, up to and including `end`. */
export function listSteps(start: number, end: number, step: number): number[] {
  const stepCount = Math.round((end - start) / step);
  return Array.from({ length: stepCount + 1 }, (_, index) => start + index * step);
}
