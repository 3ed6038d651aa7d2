import { IMPORT_LIMITS } from '../importLimits';
import { ImportRejection } from '../importRejection';
import type { LngLat } from '../layerTypes';

/** Positions are rounded to 8 decimals, about a millimetre. */
const PRECISION = 1e8;
/** Long lists of positions are processed in slices of this size, with a `yield` between them. */
export const SLICE_POSITION_COUNT = 1024;
/** Values this far from the origin are metres or feet, not misplaced degrees. */
export const MIN_PROJECTED_MAGNITUDE = 1000;

export function toPosition(
  lngText: string | undefined,
  latText: string | undefined,
): LngLat | null {
  if (!lngText || !latText) return null;
  const lng = Math.round(+lngText * PRECISION) / PRECISION;
  const lat = Math.round(+latText * PRECISION) / PRECISION;
  return Number.isFinite(lng + lat) ? [lng, lat] : null;
}

export function assertPositionCount(positionCount: number): void {
  if (positionCount > IMPORT_LIMITS.maxPlacemarkPositions) {
    throw new ImportRejection('placemarkTooLarge');
  }
}
