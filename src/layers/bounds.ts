import type { Coordinates } from '@/domain/records';

import type { Bounds, LngLat } from './layerTypes';

/** Returns bounds that contain nothing until they are extended. */
export function createEmptyBounds(): Bounds {
  return [Infinity, Infinity, -Infinity, -Infinity];
}

export function extendBounds(bounds: Bounds, positions: readonly LngLat[]): Bounds {
  for (let index = 0; index < positions.length; index++) {
    const lng = positions[index]![0];
    const lat = positions[index]![1];
    if (lng < bounds[0]) bounds[0] = lng;
    if (lat < bounds[1]) bounds[1] = lat;
    if (lng > bounds[2]) bounds[2] = lng;
    if (lat > bounds[3]) bounds[3] = lat;
  }
  return bounds;
}

export function getBounds(positions: readonly LngLat[]): Bounds {
  return extendBounds(createEmptyBounds(), positions);
}

export function mergeBounds(bounds: Bounds, other: Bounds): void {
  extendBounds(bounds, [
    [other[0], other[1]],
    [other[2], other[3]],
  ]);
}

export function isWithinBounds({ lat, lng }: Coordinates, bounds: Bounds): boolean {
  return lng >= bounds[0] && lat >= bounds[1] && lng <= bounds[2] && lat <= bounds[3];
}

/** Returns the longer side of `bounds`, in degrees. */
export function getExtent(bounds: Bounds): number {
  return Math.max(bounds[2] - bounds[0], bounds[3] - bounds[1]);
}
