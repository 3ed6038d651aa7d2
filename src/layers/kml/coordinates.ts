import type { LngLat } from '../layerTypes';
import type { Task } from '../timeSlicer';
import { parseNonstandardCoordinates } from './nonstandardCoordinates';
import { assertPositionCount, MIN_PROJECTED_MAGNITUDE, toPosition } from './positions';

const SLICE_CHARACTER_COUNT = 16_384;

/**
 * Parses the text of a `coordinates` element and drops the altitudes. Returns `null` if the text
 * is not a list of positions in one of the spellings that exporters write.
 */
export function* parseCoordinates(text: string, isPoint = false): Task<LngLat[] | null> {
  const positions = yield* parseTuples(text);
  const isReliable =
    positions !== null && (text.includes('.') || !suggestsDecimalCommas(positions, isPoint));
  if (isReliable) return positions;
  return (yield* parseNonstandardCoordinates(text, isPoint)) ?? positions;
}

/** Whether whole-number `positions` look like "32,1534 40,1234", which is 32.1534 and 40.1234. */
function suggestsDecimalCommas(positions: LngLat[], isPoint: boolean): boolean {
  if (isPoint) return positions.length > 1;
  return positions.some(([lng, lat]) => Math.abs(lng) <= 180 && lat >= MIN_PROJECTED_MAGNITUDE);
}

/** Parses the standard spelling: "lng,lat[,altitude]" tuples separated by whitespace. */
function* parseTuples(text: string): Task<LngLat[] | null> {
  const positions: LngLat[] = [];
  let partialTuple = '';
  for (let start = 0; start < text.length; start += SLICE_CHARACTER_COUNT) {
    const end = start + SLICE_CHARACTER_COUNT;
    const tuples = (partialTuple + text.slice(start, end)).split(/\s+/);
    partialTuple = end < text.length ? tuples.pop()! : '';
    if (partialTuple.length > SLICE_CHARACTER_COUNT) return null;
    if (!appendTuples(positions, tuples)) return null;
    assertPositionCount(positions.length);
    if (end < text.length) yield;
  }
  return positions;
}

function appendTuples(positions: LngLat[], tuples: string[]): boolean {
  for (let index = 0; index < tuples.length; index++) {
    if (tuples[index] === '') continue;
    const values = tuples[index]!.split(',');
    const position = values.length <= 3 ? toPosition(values[0], values[1]) : null;
    if (position === null) return false;
    positions.push(position);
  }
  return true;
}
