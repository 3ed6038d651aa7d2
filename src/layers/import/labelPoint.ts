import polylabel from 'polylabel';

import { calculatePathLengthM } from '@/domain/geodesy';

import { getExtent } from '../bounds';
import type { MeasuredPath, PlacemarkGeometry } from '../kml/geometry';
import type { LngLat } from '../layerTypes';

/** The search runs on an outline with about this many positions per ring. */
const OUTLINE_POSITION_COUNT = 24;
const MAX_OUTLINE_RING_COUNT = 12;
const SEARCH_PRECISION_RATIO = 1 / 10;
const MAX_MEASURED_POSITION_COUNT = 256;

/** Returns a position inside the largest polygon, halfway along the longest line, or on a point. */
export function findLabelPoint({ polygons, lines, points }: PlacemarkGeometry): LngLat {
  if (polygons.length > 0) {
    return findInteriorPoint(
      polygons.reduce((best, rings) => (rings[0]!.areaM2 > best[0]!.areaM2 ? rings : best)),
    );
  }
  if (lines.length > 0) {
    return findMidpoint(lines.reduce((best, line) => (line.lengthM > best.lengthM ? line : best)));
  }
  return points[0]!.positions[0]!;
}

/** polylabel is slow on Hermes, so it gets a coarse outline and the full rings check its result. */
function findInteriorPoint(rings: MeasuredPath[]): LngLat {
  const { bounds, positions } = rings[0]!;
  const extent = getExtent(bounds);
  if (extent === 0) return positions[0]!;

  const outline = rings
    .slice(0, MAX_OUTLINE_RING_COUNT)
    .map((ring) => samplePositions(ring.positions, OUTLINE_POSITION_COUNT));
  const pole = polylabel(outline, extent * SEARCH_PRECISION_RATIO);
  const isInsideOutline = pole.distance > 0;
  const lng = pole[0]!;
  const lat = isInsideOutline ? pole[1]! : (bounds[1] + bounds[3]) / 2;

  const spans = listInteriorSpans(rings, lat);
  if (spans.length === 0) return positions[0]!;
  if (isInsideOutline && spans.some(([west, east]) => west < lng && lng < east)) {
    return [lng, lat];
  }
  const [west, east] = spans.reduce((best, span) =>
    span[1] - span[0] > best[1] - best[0] ? span : best,
  );
  return [(west + east) / 2, lat];
}

/** Returns the longitude ranges in which the parallel at `lat` is inside the polygon. */
function listInteriorSpans(rings: MeasuredPath[], lat: number): [west: number, east: number][] {
  const crossings: number[] = [];
  for (const { positions } of rings) {
    for (let index = 1; index < positions.length; index++) {
      const start = positions[index - 1]!;
      const end = positions[index]!;
      if (start[1] > lat === end[1] > lat) continue;
      crossings.push(start[0] + ((lat - start[1]) / (end[1] - start[1])) * (end[0] - start[0]));
    }
  }
  crossings.sort((first, second) => first - second);
  const spans: [number, number][] = [];
  for (let index = 1; index < crossings.length; index += 2) {
    spans.push([crossings[index - 1]!, crossings[index]!]);
  }
  return spans;
}

function findMidpoint({ positions, lengthM }: MeasuredPath): LngLat {
  // On a long track, the middle position is close enough and needs no measuring.
  if (positions.length > MAX_MEASURED_POSITION_COUNT) return positions[positions.length >> 1]!;
  let remainingM = lengthM / 2;
  for (let index = 1; index < positions.length; index++) {
    const start = positions[index - 1]!;
    const end = positions[index]!;
    const segmentM = calculatePathLengthM([start, end]);
    if (segmentM > remainingM) {
      const fraction = remainingM / segmentM;
      return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
    }
    remainingM -= segmentM;
  }
  return positions[0]!;
}

function samplePositions(positions: LngLat[], sampleCount: number): LngLat[] {
  const step = Math.ceil(positions.length / sampleCount);
  const samples: LngLat[] = [];
  for (let index = 0; index < positions.length; index += step) samples.push(positions[index]!);
  return samples;
}
