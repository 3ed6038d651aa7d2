import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { calculatePathLengthM, calculateSignedAreaM2 } from '@/domain/geodesy';

import { createEmptyBounds, extendBounds, getBounds } from '../bounds';
import type { Bounds, LngLat } from '../layerTypes';
import type { Task } from '../timeSlicer';
import { parseCoordinates } from './coordinates';
import { assertPositionCount, MIN_PROJECTED_MAGNITUDE, SLICE_POSITION_COUNT } from './positions';
import type { XmlElement } from './xmlElement';

const MIN_POSITION_COUNTS = { point: 1, line: 2, closedLine: 2, ring: 4 } as const;
/** Children of a placemark that never hold its geometry. */
const NON_GEOMETRY_ELEMENTS = new Set(['ExtendedData', 'Style', 'StyleMap', 'Region', 'LookAt']);

export type GeometryProblem =
  | 'projectedCoordinates'
  | 'coordinatesOutOfRange'
  | 'unreadableCoordinates'
  | 'tooFewPositions'
  | 'surplusPositions'
  | 'Model';

export interface MeasuredPath {
  positions: LngLat[];
  bounds: Bounds;
  lengthM: number;
  /** 0 unless the path is a polygon's ring. */
  areaM2: number;
}

/** The flattened geometry of one placemark. */
export interface PlacemarkGeometry {
  points: MeasuredPath[];
  lines: MeasuredPath[];
  /** Each polygon is its outer ring, followed by its holes. */
  polygons: MeasuredPath[][];
  positionCount: number;
  /** One entry per part that was left out. */
  problems: GeometryProblem[];
}

export function* readGeometry(placemark: XmlElement): Task<PlacemarkGeometry> {
  const geometry: PlacemarkGeometry = {
    points: [],
    lines: [],
    polygons: [],
    positionCount: 0,
    problems: [],
  };
  yield* addParts(geometry, placemark);
  return geometry;
}

/** Descends into any wrapper, since exporters also write `MultiPolygon` and `GeometryCollection`. */
function* addParts(geometry: PlacemarkGeometry, parent: XmlElement): Task {
  for (const element of parent.children) {
    switch (element.name) {
      case 'Point':
        addPoint(geometry, yield* readPath(getCoordinateText(element), 'point'));
        break;
      case 'LineString':
        addPath(geometry, geometry.lines, yield* readPath(getCoordinateText(element), 'line'));
        break;
      case 'LinearRing':
        addPath(
          geometry,
          geometry.lines,
          yield* readPath(getCoordinateText(element), 'closedLine'),
        );
        break;
      case 'Track':
        addPath(geometry, geometry.lines, yield* readPath(element.text, 'line'));
        break;
      case 'Polygon':
        yield* addPolygon(geometry, element);
        break;
      case 'Model':
        geometry.problems.push('Model');
        break;
      default:
        if (element.children.length > 0 && !NON_GEOMETRY_ELEMENTS.has(element.name)) {
          yield* addParts(geometry, element);
        }
    }
  }
}

/** A `Polygon` with several outer rings, which KML forbids, becomes several polygons. */
function* addPolygon(geometry: PlacemarkGeometry, polygon: XmlElement): Task {
  const outerRings: MeasuredPath[] = [];
  const holes: MeasuredPath[] = [];
  const outerBoundaries = polygon.children.filter(({ name }) => name !== 'innerBoundaryIs');
  for (const text of listCoordinateTexts(outerBoundaries)) {
    addPath(geometry, outerRings, yield* readPath(text, 'ring'));
  }
  if (outerRings.length === 0) return;
  const innerBoundaries = polygon.children.filter(({ name }) => name === 'innerBoundaryIs');
  for (const text of listCoordinateTexts(innerBoundaries)) {
    addPath(geometry, holes, yield* readPath(text, 'ring'));
  }

  const polygons = outerRings.map((ring) => [ring]);
  for (const hole of holes) {
    const owner = polygons.length > 1 ? polygons.find(([ring]) => encloses(ring!, hole)) : null;
    (owner ?? polygons[0]!).push(hole);
  }
  for (const rings of polygons) geometry.polygons.push(rings);
}

function encloses(ring: MeasuredPath, hole: MeasuredPath): boolean {
  const coordinates = [ring.positions];
  return booleanPointInPolygon(hole.positions[0]!, { type: 'Polygon', coordinates });
}

function getCoordinateText(element: XmlElement): string {
  return listCoordinateTexts(element.children).join(' ');
}

function listCoordinateTexts(elements: XmlElement[], texts: string[] = []): string[] {
  for (const { name, text, children } of elements) {
    if (name === 'coordinates') texts.push(text);
    else listCoordinateTexts(children, texts);
  }
  return texts;
}

/** `null` stands for an element without any coordinates. */
type PathResult = MeasuredPath | GeometryProblem | null;

function addPath(geometry: PlacemarkGeometry, paths: MeasuredPath[], result: PathResult): void {
  if (typeof result === 'string') {
    geometry.problems.push(result);
  } else if (result !== null) {
    paths.push(result);
    geometry.positionCount += result.positions.length;
    assertPositionCount(geometry.positionCount);
  }
}

function addPoint(geometry: PlacemarkGeometry, result: PathResult): void {
  if (result === null || typeof result === 'string' || result.positions.length === 1) {
    return addPath(geometry, geometry.points, result);
  }
  const positions = result.positions.slice(0, 1);
  addPath(geometry, geometry.points, {
    positions,
    bounds: getBounds(positions),
    lengthM: 0,
    areaM2: 0,
  });
  geometry.problems.push('surplusPositions');
}

function* readPath(text: string, kind: keyof typeof MIN_POSITION_COUNTS): Task<PathResult> {
  yield;
  const positions = yield* parseCoordinates(text, kind === 'point');
  if (positions === null) return 'unreadableCoordinates';
  if (positions.length === 0) return null;
  if (kind === 'ring' || kind === 'closedLine') closeRing(positions);

  const path: MeasuredPath = { positions, bounds: createEmptyBounds(), lengthM: 0, areaM2: 0 };
  for (let start = 0; start < positions.length; start += SLICE_POSITION_COUNT) {
    if (start > 0) yield;
    // Consecutive slices share a position, so that no segment is left out.
    const slice = positions.slice(start, start + SLICE_POSITION_COUNT + 1);
    extendBounds(path.bounds, slice);
    path.lengthM += calculatePathLengthM(slice);
    if (kind === 'ring') path.areaM2 += calculateSignedAreaM2(slice);
  }
  path.areaM2 = Math.abs(path.areaM2);
  const isTooShort = positions.length < MIN_POSITION_COUNTS[kind];
  return findRangeProblem(path.bounds) ?? (isTooShort ? 'tooFewPositions' : path);
}

function closeRing(positions: LngLat[]): void {
  if (positions.length < 3) return;
  const first = positions[0]!;
  const last = positions[positions.length - 1]!;
  if (first[0] !== last[0] || first[1] !== last[1]) positions.push(first);
}

export function findRangeProblem(bounds: Bounds, maxLongitude = 180): GeometryProblem | null {
  const longitude = Math.max(-bounds[0], bounds[2]);
  const latitude = Math.max(-bounds[1], bounds[3]);
  if (longitude <= maxLongitude && latitude <= 90) return null;
  const isProjected = Math.max(longitude, latitude) >= MIN_PROJECTED_MAGNITUDE;
  return isProjected ? 'projectedCoordinates' : 'coordinatesOutOfRange';
}
