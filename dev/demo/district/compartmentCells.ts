import { getNoise } from '../noise';
import { COLUMN_COUNT, type GridPoint, listSteps, ROW_COUNT } from './grid';

const FIRST_CODE = 101;
/** A power of two, so that neighbours compute identical points on their common edge. */
const VERTICES_PER_EDGE = 8;
const MAX_VERTEX_OFFSET = 0.028;

export const COMPARTMENT_CODES = listSteps(
  FIRST_CODE,
  FIRST_CODE + COLUMN_COUNT * ROW_COUNT - 1,
  1,
);

/** Returns the north-west corner of the compartment's grid cell. */
export function getCellOrigin(code: number): GridPoint {
  const cellIndex = code - FIRST_CODE;
  return [cellIndex % COLUMN_COUNT, Math.floor(cellIndex / COLUMN_COUNT)];
}

function offsetVertex([x, y]: GridPoint): GridPoint {
  return [
    x + (2 * getNoise(x, y) - 1) * MAX_VERTEX_OFFSET,
    y + (2 * getNoise(y, x, 1) - 1) * MAX_VERTEX_OFFSET,
  ];
}

/** Returns a closed, counter-clockwise ring. */
export function getCompartmentBoundary(code: number): GridPoint[] {
  const [left, top] = getCellOrigin(code);
  const fractions = listSteps(0, 1, 1 / VERTICES_PER_EDGE).slice(0, -1);
  const ring: GridPoint[] = [
    ...fractions.map((fraction): GridPoint => [left, top + fraction]),
    ...fractions.map((fraction): GridPoint => [left + fraction, top + 1]),
    ...fractions.map((fraction): GridPoint => [left + 1, top + 1 - fraction]),
    ...fractions.map((fraction): GridPoint => [left + 1 - fraction, top]),
    [left, top],
  ];
  return ring.map(offsetVertex);
}
