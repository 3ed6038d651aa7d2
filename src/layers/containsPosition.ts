import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { toGeoPosition } from '@/domain/geodesy';
import type { Coordinates } from '@/domain/records';

import type { LayerFeature } from './layerTypes';

/** Returns whether `coordinates` is inside or on the boundary of a polygon of `feature`. */
export function containsPosition(
  { bounds, geometries }: Pick<LayerFeature, 'bounds' | 'geometries'>,
  coordinates: Coordinates,
): boolean {
  const { lat, lng } = coordinates;
  if (lng < bounds[0] || lat < bounds[1] || lng > bounds[2] || lat > bounds[3]) return false;
  const point = toGeoPosition(coordinates);
  return geometries.some(
    (geometry) => geometry.type === 'MultiPolygon' && booleanPointInPolygon(point, geometry),
  );
}
