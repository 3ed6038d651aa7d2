import { COLUMN_COUNT, type GridPoint, listSteps, ROW_COUNT } from './grid';

/** The terrain extends this many cells beyond the compartments. */
const MARGIN = 1.5;
const SAMPLE_STEP = 1 / 16;
const CONTOUR_SPACING = 0.25;
const CONTOUR_INTERVAL_M = 20;
const HIGHEST_CONTOUR_M = 1800;
const VALLEY_DEPTH = 0.55;
const VALLEY_WIDTH = 0.4;

/** The slope falls southwards, and each stream runs down a valley of its own. */
const VALLEYS = [
  { name: 'Karadere', getX: (y: number) => 2 - 0.08 * y + 0.22 * Math.sin(1.4 * y) },
  { name: 'Soğuksu', getX: (y: number) => 3.7 + 0.1 * y + 0.25 * Math.sin(1.1 * y + 2) },
];

export function listStreams(): { name: string; path: GridPoint[] }[] {
  return VALLEYS.map(({ name, getX }) => ({
    name,
    path: listSteps(-MARGIN, ROW_COUNT + MARGIN, SAMPLE_STEP).map((y) => [
      getX(y) + 0.02 * Math.sin(13 * y),
      y,
    ]),
  }));
}

function getContourPoint(x: number, baseY: number): GridPoint {
  const upstreamBend = VALLEYS.reduce((bend, { getX }) => {
    const distance = (x - getX(baseY - VALLEY_DEPTH)) / VALLEY_WIDTH;
    return bend + VALLEY_DEPTH / (1 + distance ** 2);
  }, 0);
  const undulation = 0.28 * Math.sin(1.2 * x + 1.3 * baseY) + 0.06 * Math.sin(4.3 * x - 2 * baseY);
  return [x, baseY - upstreamBend + undulation];
}

export function listContours(): { elevationM: number; path: GridPoint[] }[] {
  return listSteps(-MARGIN, ROW_COUNT + MARGIN, CONTOUR_SPACING).map((baseY, index) => ({
    elevationM: HIGHEST_CONTOUR_M - index * CONTOUR_INTERVAL_M,
    path: listSteps(-MARGIN, COLUMN_COUNT + MARGIN, SAMPLE_STEP).map((x) =>
      getContourPoint(x, baseY),
    ),
  }));
}
