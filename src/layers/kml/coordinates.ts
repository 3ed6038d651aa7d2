import { getBounds, getExtent } from '../bounds';
import { IMPORT_LIMITS } from '../importLimits';
import { ImportRejection } from '../importRejection';
import type { LngLat } from '../layerTypes';
import type { Task } from '../timeSlicer';

/** Positions are rounded to 8 decimals, about a millimetre. */
const PRECISION = 1e8;
const SLICE_CHARACTER_COUNT = 16_384;
/** Other spellings than the standard one are read in one step, so their length is bounded. */
const MAX_NONSTANDARD_LENGTH = 4_000_000;
/** A list of numbers without tuple boundaries is trusted only if it makes a shape this small. */
const MAX_INFERRED_EXTENT_DEGREES = 10;

/**
 * Parses the text of a `coordinates` element and drops the altitudes. Returns `null` if the text
 * is not a list of positions in one of the spellings that exporters write.
 */
export function* parseCoordinates(text: string, isPoint = false): Task<LngLat[] | null> {
  const positions = yield* parseTuples(text);
  if (positions !== null) return positions;
  if (text.length > MAX_NONSTANDARD_LENGTH) return null;

  // A semicolon separates values only where commas cannot be decimal separators.
  const separatedText = text.includes('.') ? text.replace(/;/g, ' ') : text;
  const compactText = splitOnWhitespace(separatedText.replace(/\u2212/g, '-'))
    .join(' ')
    .replace(/ ?, ?/g, ',');
  return (
    (yield* parseTuples(compactText)) ??
    parseDecimalCommaTuples(compactText, isPoint) ??
    parseNumberList(compactText, isPoint)
  );
}

export function assertPositionCount(positionCount: number): void {
  if (positionCount > IMPORT_LIMITS.maxPlacemarkPositions) {
    throw new ImportRejection('placemarkTooLarge');
  }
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

/** Parses "32,15,40,12,0", which is 32.15, 40.12 as written by a program in a European locale. */
function parseDecimalCommaTuples(text: string, isPoint: boolean): LngLat[] | null {
  if (text.includes('.')) return null;
  const tuples = text.split(' ').map((tuple) => tuple.split(','));
  if (tuples.length === 1 && !isPoint) return null;
  const positions = tuples.map((values) =>
    values.length >= 4 && values.length <= 6
      ? toPosition(`${values[0]}.${values[1]}`, `${values[2]}.${values[3]}`)
      : null,
  );
  return keepIfCompact(positions);
}

/** Parses numbers that are all separated alike, as pairs or triples, whichever is more compact. */
function parseNumberList(text: string, isPoint: boolean): LngLat[] | null {
  const values = text.split(/[ ,]/).filter((value) => value !== '');
  if (isPoint) return keepIfCompact([toPosition(values[0], values[1])]);

  const candidates = [2, 3]
    .filter((tupleSize) => values.length % tupleSize === 0)
    .map((tupleSize) =>
      keepIfCompact(
        Array.from({ length: values.length / tupleSize }, (_, index) =>
          toPosition(values[index * tupleSize], values[index * tupleSize + 1]),
        ),
      ),
    )
    .filter((positions) => positions !== null);
  candidates.sort((first, second) => getExtent(getBounds(first)) - getExtent(getBounds(second)));
  return candidates[0] ?? null;
}

function keepIfCompact(positions: (LngLat | null)[]): LngLat[] | null {
  if (!positions.every((position) => position !== null)) return null;
  return getExtent(getBounds(positions)) <= MAX_INFERRED_EXTENT_DEGREES ? positions : null;
}

function toPosition(lngText: string | undefined, latText: string | undefined): LngLat | null {
  if (!lngText || !latText) return null;
  const lng = Math.round(+lngText * PRECISION) / PRECISION;
  const lat = Math.round(+latText * PRECISION) / PRECISION;
  return Number.isFinite(lng + lat) ? [lng, lat] : null;
}

function splitOnWhitespace(text: string): string[] {
  return text.trim().split(/\s+/);
}
