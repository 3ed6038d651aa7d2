import { getCellOrigin } from './compartmentCells';
import type { GridPoint } from './grid';

const SMOOTHING_PASSES = 4;
const BOUNDARY_MARGIN = 0.1;
const ROADSIDE_OFFSET = 0.035;

export interface Road {
  name: string;
  roadClass: 'main' | 'skid';
  path: GridPoint[];
}

function interpolate(from: GridPoint, to: GridPoint, fraction: number): GridPoint {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

/** Chaikin's corner cutting. The end points stay where they are. */
function smoothPath(path: GridPoint[], passCount = SMOOTHING_PASSES): GridPoint[] {
  if (passCount === 0) return path;
  const cutPoints = path.flatMap((point, index) => {
    const next = path[index + 1];
    return next ? [interpolate(point, next, 0.25), interpolate(point, next, 0.75)] : [point];
  });
  return smoothPath([...path.slice(0, 1), ...cutPoints], passCount - 1);
}

// A branch starts midway between two points of its parent, which the smoothed path passes through.
// prettier-ignore
export const ROADS: Road[] = [
  {
    name: 'Aladağ road',
    roadClass: 'main',
    path: smoothPath([[-1.5, 5.2], [-0.3, 5], [0.4, 4.5], [0.7, 3.5], [1.3, 2.7], [2.2, 2.6], [2.8, 2.2], [2.6, 1.4], [3.6, 1.4], [4.3, 0.6], [5.3, 0.4], [6.5, 0.7]]),
  },
  {
    name: 'Sarıalan road',
    roadClass: 'main',
    path: smoothPath([[2.5, 2.4], [2.7, 3.1], [2.3, 3.8], [3.3, 4.3], [3.8, 4.9], [3.4, 5.7], [2.5, 6.3], [2.8, 7.3], [3.5, 8.3], [3.3, 9.5]]),
  },
  { name: 'S-1', roadClass: 'skid', path: smoothPath([[0.55, 4], [1.5, 4.3], [1.4, 5.4], [0.5, 6.1], [0.8, 7.3]]) },
  { name: 'S-2', roadClass: 'skid', path: smoothPath([[3.1, 1.4], [3.6, 2.2], [4.5, 2.6], [4.3, 3.7]]) },
  { name: 'S-3', roadClass: 'skid', path: smoothPath([[1, 3.1], [0.5, 2.3], [1.4, 1.4], [0.7, 0.5]]) },
  { name: 'S-4', roadClass: 'skid', path: smoothPath([[3.6, 5.3], [4.5, 5.7], [4.3, 6.7], [4.6, 7.4]]) },
];

function isWellInsideCell([x, y]: GridPoint, code: number): boolean {
  const [left, top] = getCellOrigin(code);
  return [x - left, y - top].every(
    (offset) => offset > BOUNDARY_MARGIN && offset < 1 - BOUNDARY_MARGIN,
  );
}

/** @param fraction From 0 to below 1, along the roads inside compartment `code`. */
export function getRoadsidePoint(code: number, fraction: number): GridPoint {
  const roadPoints = ROADS.flatMap(({ path }) => path).filter((point) =>
    isWellInsideCell(point, code),
  );
  const index = Math.floor(fraction * roadPoints.length);
  const roadPoint = roadPoints[index];
  if (!roadPoint) throw new Error(`No road crosses compartment ${code}.`);
  const offset = index % 2 === 0 ? ROADSIDE_OFFSET : -ROADSIDE_OFFSET;
  return [roadPoint[0] + offset, roadPoint[1] + offset];
}
