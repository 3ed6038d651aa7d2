import { getBounds, getExtent } from '../bounds';
import type { LngLat } from '../layerTypes';
import type { Task } from '../timeSlicer';
import { MIN_PROJECTED_MAGNITUDE, SLICE_POSITION_COUNT, toPosition } from './positions';

/** Every value of the text is held in memory as a string, so its length is bounded. */
const MAX_TEXT_LENGTH = 4_000_000;
/** Without tuple boundaries, two values this close to the previous position are the next one. */
const MAX_STEP_DEGREES = 1;
/** Other inferred tuples are trusted only this close to the first one. */
const MAX_INFERRED_DISTANCE_DEGREES = 10;
/** More digits than a latitude in whole degrees has. */
const DECIMAL_DIGITS = /^\d{4,}$/;

interface ValueList {
  values: string[];
  /** The same values, grouped where commas join them. */
  tuples: string[][];
}

type Reading = Task<LngLat[] | null>;

/** Parses the spellings that KML forbids and exporters write. Returns `null` if none applies. */
export function* parseNonstandardCoordinates(text: string, isPoint: boolean): Reading {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const { values, tuples } = yield* splitValues(text);
  const positions = yield* readDecimalCommas(tuples, isPoint);
  if (positions !== null) return positions;
  // In "32,1;40,1", the commas may separate values or decimals.
  if (text.includes(';') && !text.includes('.')) return null;
  return (
    (yield* readTuples(tuples, 3, Infinity)) ??
    (yield* readValueList(values, isPoint)) ??
    // The fourth value is a measure along the line.
    (yield* readTuples(tuples, 4, MAX_INFERRED_DISTANCE_DEGREES))
  );
}

function* splitValues(text: string): Task<ValueList> {
  const list: ValueList = { values: [], tuples: [] };
  const valuePattern = /[\s;]*([^\s,;]*)\s*(,?)/y;
  let tuple: string[] | null = null;
  for (;;) {
    const match = valuePattern.exec(text)!;
    const value = match[1]!.replace('\u2212', '-');
    const hasComma = match[2] === ',';
    if (value === '' && !hasComma) return list;
    if (tuple === null) list.tuples.push((tuple = []));
    tuple.push(value);
    if (!hasComma) tuple = null;
    if (list.values.push(value) % SLICE_POSITION_COUNT === 0) yield;
  }
}

function readTuples(tuples: string[][], maxTupleSize: number, maxDistance: number): Reading {
  return collectPositions(tuples.length, maxDistance, (index) => {
    const tuple = tuples[index]!;
    return tuple.length <= maxTupleSize ? toPosition(tuple[0], tuple[1]) : null;
  });
}

/** Reads "32,15,40,12,0" or "32,15 40,12 0", which a European locale makes of 32.15 and 40.12. */
function* readDecimalCommas(tuples: string[][], isPoint: boolean): Reading {
  const positions =
    (yield* collectPositions(tuples.length, MAX_INFERRED_DISTANCE_DEGREES, (index) => {
      const tuple = tuples[index]!;
      if (tuple.length < 4 || tuple.length > 6) return null;
      return toPosition(`${tuple[0]}.${tuple[1]}`, `${tuple[2]}.${tuple[3]}`);
    })) ?? (yield* readSeparateDecimals(tuples, isPoint));
  return positions !== null && (isPoint || positions.length > 1) ? positions : null;
}

function* readSeparateDecimals(tuples: string[][], isPoint: boolean): Reading {
  const hasDecimals = isPoint
    ? tuples[0]?.length === 2 && tuples[1]?.length === 2
    : tuples.slice(0, SLICE_POSITION_COUNT).some((tuple) => DECIMAL_DIGITS.test(tuple[1] ?? ''));
  if (!hasDecimals) return null;
  const values: string[] = [];
  for (const tuple of tuples) {
    if (tuple.length > 2) return null;
    if (values.push(tuple.join('.')) % SLICE_POSITION_COUNT === 0) yield;
  }
  return yield* readValueList(values, isPoint);
}

/** Reads values that are all separated alike, so that nothing marks where a tuple ends. */
function* readValueList(values: string[], isPoint: boolean): Reading {
  if (isPoint) return yield* collectPositions(1, Infinity, () => toPosition(values[0], values[1]));
  const positions = (yield* readZeroAltitudeTriples(values)) ?? (yield* readNearbyPairs(values));
  if (positions !== null) return positions;

  const pairs = yield* readUniformTuples(values, 2);
  const triples = yield* readUniformTuples(values, 3);
  if (pairs === null || triples === null) return pairs ?? triples;
  return getExtent(getBounds(pairs)) <= getExtent(getBounds(triples)) ? pairs : triples;
}

function readZeroAltitudeTriples(values: string[]): Reading {
  return collectPositions(values.length / 3, Infinity, (index) =>
    Number(values[3 * index + 2]) === 0
      ? toPosition(values[3 * index], values[3 * index + 1])
      : null,
  );
}

/** Follows the shape from position to position, each of which may have an altitude. */
function* readNearbyPairs(values: string[]): Reading {
  const positions: LngLat[] = [];
  let isAltitudeAllowed = false;
  for (let index = 0; index < values.length;) {
    const position = toPosition(values[index], values[index + 1]);
    const previous = positions[positions.length - 1];
    if (position !== null && isWithinDistance(position, previous ?? position, MAX_STEP_DEGREES)) {
      if (positions.push(position) % SLICE_POSITION_COUNT === 0) yield;
      index += 2;
      isAltitudeAllowed = true;
    } else if (isAltitudeAllowed && isAltitude(Number(values[index]), previous!)) {
      index += 1;
      isAltitudeAllowed = false;
    } else {
      return null;
    }
  }
  return positions;
}

/** A value close to a coordinate of `previous` is more likely half of a broken position. */
function isAltitude(value: number, previous: LngLat): boolean {
  return previous.every((coordinate) => Math.abs(value - coordinate) > MAX_STEP_DEGREES);
}

function readUniformTuples(values: string[], tupleSize: number): Reading {
  return collectPositions(values.length / tupleSize, MAX_INFERRED_DISTANCE_DEGREES, (index) =>
    toPosition(values[index * tupleSize], values[index * tupleSize + 1]),
  );
}

/** Returns `null` if `count` is fractional, or a position is missing or too far from the first. */
function* collectPositions(
  count: number,
  maxDistance: number,
  getPosition: (index: number) => LngLat | null,
): Reading {
  if (!Number.isInteger(count)) return null;
  const positions: LngLat[] = [];
  for (let index = 0; index < count; index++) {
    const position = getPosition(index);
    if (position === null) return null;
    if (!isWithinDistance(position, positions[0] ?? position, maxDistance)) return null;
    if (positions.push(position) % SLICE_POSITION_COUNT === 0) yield;
  }
  return positions;
}

/** Projected positions always pass, so that they are reported as projected and not as unreadable. */
function isWithinDistance(position: LngLat, other: LngLat, maxDegrees: number): boolean {
  const { abs, max, min } = Math;
  return (
    max(abs(position[0] - other[0]), abs(position[1] - other[1])) <= maxDegrees ||
    min(abs(position[0]), abs(position[1])) >= MIN_PROJECTED_MAGNITUDE
  );
}
