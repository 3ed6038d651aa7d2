import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { toGeoPosition } from '@/domain/geodesy';
import type { Coordinates } from '@/domain/records';

import { isWithinBounds } from './bounds';
import type { LayerFeature } from './layerTypes';

/** Returns whether `coordinates` is inside or on the boundary of a polygon of `feature`. */
export function containsPosition(
  { bounds, geometries }: Pick<LayerFeature, 'bounds' | 'geometries'>,
  coordinates: Coordinates,
): boolean {
  if (!isWithinBounds(coordinates, bounds)) return false;
  const point = toGeoPosition(coordinates);
  return geometries.some(
    (geometry) => geometry.type === 'MultiPolygon' && booleanPointInPolygon(point, geometry),
  );
}
