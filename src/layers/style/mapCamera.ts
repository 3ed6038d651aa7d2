import type { Coordinates } from '@/domain/records';
import type { Bounds } from '@/layers/layerTypes';
import type { MapCamera } from '@/services/mapView';

/** The width of the Web Mercator world at zoom 0, in points. */
const WORLD_SIZE = 512;
const EQUATOR_LENGTH_M = 40_075_016.686;
const MAX_LATITUDE = 85.051;
const RADIANS_PER_DEGREE = Math.PI / 180;
const FIT_MARGIN = 32;
const MIN_FIT_SIZE = 48;

/** The zoom at which a single position is shown: about 400 m across a phone. */
export const CLOSE_ZOOM = 16;

/** The size of a map view and how much of its height other UI covers, in points. */
export interface Viewport {
  width: number;
  height: number;
  coveredTop: number;
  coveredBottom: number;
}

/** Returns the Web Mercator y of `lat`: 0 at the north edge and 1 at the south edge. */
function projectLatitude(lat: number): number {
  const latitude = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE;
  return 0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI);
}

function unprojectLatitude(y: number): number {
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

export function getMetresPerPoint(lat: number, zoom: number): number {
  return (EQUATOR_LENGTH_M * Math.cos(lat * RADIANS_PER_DEGREE)) / (WORLD_SIZE * 2 ** zoom);
}

/** Returns the camera that shows `target` in the middle of the uncovered part of `viewport`. */
export function centerCamera(target: Coordinates, zoom: number, viewport: Viewport): MapCamera {
  const offset = (viewport.coveredBottom - viewport.coveredTop) / 2;
  const y = projectLatitude(target.lat) + offset / (WORLD_SIZE * 2 ** zoom);
  return { center: { lat: unprojectLatitude(y), lng: target.lng }, zoom };
}

/** Returns the zoom, up to `CLOSE_ZOOM`, at which `bounds` fill `width` or `height` points. */
export function getFittingZoom(
  [west, south, east, north]: Bounds,
  width: number,
  height: number,
): number {
  const boundsHeight = projectLatitude(south) - projectLatitude(north);
  const worldSize = Math.min(width / ((east - west) / 360), height / boundsHeight);
  return Math.max(0, Math.min(Math.log2(worldSize / WORLD_SIZE), CLOSE_ZOOM));
}

/** Returns the camera that fits `bounds` into the uncovered part of `viewport`. */
export function fitCamera(bounds: Bounds, viewport: Viewport): MapCamera {
  const [west, south, east, north] = bounds;
  const uncoveredHeight = viewport.height - viewport.coveredTop - viewport.coveredBottom;
  const height = Math.max(uncoveredHeight - 2 * FIT_MARGIN, MIN_FIT_SIZE);
  const width = Math.max(viewport.width - 2 * FIT_MARGIN, MIN_FIT_SIZE);
  const middleY = (projectLatitude(north) + projectLatitude(south)) / 2;
  const center = { lat: unprojectLatitude(middleY), lng: (west + east) / 2 };
  return centerCamera(center, getFittingZoom(bounds, width, height), viewport);
}

/** Returns the bounds of the non-null `positions`, or `null` if there are none. */
export function getPositionBounds(positions: readonly (Coordinates | null)[]): Bounds | null {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const position of positions) {
    if (!position) continue;
    bounds[0] = Math.min(bounds[0], position.lng);
    bounds[1] = Math.min(bounds[1], position.lat);
    bounds[2] = Math.max(bounds[2], position.lng);
    bounds[3] = Math.max(bounds[3], position.lat);
  }
  return bounds[0] === Infinity ? null : bounds;
}
