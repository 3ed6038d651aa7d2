import type { Position as GeoPosition } from 'geojson';

import type { Coordinates } from '@/domain/records';
import type { LayerFeature } from '@/layers/layerTypes';

/** Returns the index of the first of `sortedPoints` whose latitude is at least `lat`. */
function findFirstIndex(sortedPoints: readonly Coordinates[], lat: number): number {
  let low = 0;
  let high = sortedPoints.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedPoints[middle]!.lat < lat) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the indices of the points that have an odd number of edges of `rings` to their east. */
function findEnclosedIndices(
  sortedPoints: readonly Coordinates[],
  rings: GeoPosition[][],
): Set<number> {
  const indices = new Set<number>();
  for (const ring of rings) {
    for (let vertex = 1; vertex < ring.length; vertex++) {
      const startLng = ring[vertex - 1]![0]!;
      const startLat = ring[vertex - 1]![1]!;
      const endLat = ring[vertex]![1]!;
      const slope = (ring[vertex]![0]! - startLng) / (endLat - startLat);
      const northLat = Math.max(startLat, endLat);
      let index = findFirstIndex(sortedPoints, Math.min(startLat, endLat));
      for (; index < sortedPoints.length && sortedPoints[index]!.lat < northLat; index++) {
        const { lat, lng } = sortedPoints[index]!;
        const isEdgeEast = lng < startLng + slope * (lat - startLat);
        if (isEdgeEast && !indices.delete(index)) indices.add(index);
      }
    }
  }
  return indices;
}

/**
 * Returns the records inside the polygons of `feature`, in no fixed order. Each edge visits only
 * the records at its latitudes, where `containsPosition` would visit every edge for every record.
 */
export function filterByPolygon<Item extends { position: Coordinates | null }>(
  records: readonly Item[],
  { bounds: [west, south, east, north], geometries }: Pick<LayerFeature, 'bounds' | 'geometries'>,
): Item[] {
  const candidates = records
    .filter(({ position }) => {
      if (!position) return false;
      const { lat, lng } = position;
      return lng >= west && lng <= east && lat >= south && lat <= north;
    })
    .sort((first, second) => first.position!.lat - second.position!.lat);
  const points = candidates.map(({ position }) => position!);
  const polygons = geometries.flatMap((geometry) =>
    geometry.type === 'MultiPolygon' ? geometry.coordinates : [],
  );
  const indices = new Set(polygons.flatMap((rings) => [...findEnclosedIndices(points, rings)]));
  return candidates.filter((_, index) => indices.has(index));
}
