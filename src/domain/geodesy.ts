import { bearing } from '@turf/bearing';
import type { Position as GeoPosition } from 'geojson';

import { formatNumber } from './format';
import type { Coordinates } from './records';

// Measurements use the WGS 84 ellipsoid. A sphere, as in Turf, is off by up to 0.9% in area.
const EQUATORIAL_RADIUS_M = 6_378_137;
const ECCENTRICITY_SQUARED = 0.00669437999014;
/** The radius of the sphere that has the ellipsoid's surface area. */
const AUTHALIC_RADIUS_M = 6_371_007.181;
/** The first coefficient of the series from geodetic to authalic latitude. */
const AUTHALIC_COEFFICIENT = 0.002239209;
const RADIANS_PER_DEGREE = Math.PI / 180;
const SQUARE_METRES_PER_HECTARE = 10_000;

const COMPASS_DIRECTIONS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
] as const;

type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

export function toGeoPosition({ lat, lng }: Coordinates): GeoPosition {
  return [lng, lat];
}

/** Returns the length of `path`: each segment is the arc over its chord through the ellipsoid. */
export function calculatePathLengthM(path: readonly GeoPosition[]): number {
  const { sin, cos, sqrt, asin, min } = Math;
  const diameterM = 2 * AUTHALIC_RADIUS_M;
  let lengthM = 0;
  let previousX = 0;
  let previousY = 0;
  let previousZ = 0;
  for (let index = 0; index < path.length; index++) {
    const longitude = path[index]![0]! * RADIANS_PER_DEGREE;
    const latitude = path[index]![1]! * RADIANS_PER_DEGREE;
    const sine = sin(latitude);
    const normalRadiusM = EQUATORIAL_RADIUS_M / sqrt(1 - ECCENTRICITY_SQUARED * sine * sine);
    const axisDistanceM = normalRadiusM * cos(latitude);
    const x = axisDistanceM * cos(longitude);
    const y = axisDistanceM * sin(longitude);
    const z = normalRadiusM * (1 - ECCENTRICITY_SQUARED) * sine;
    if (index > 0) {
      const deltaX = x - previousX;
      const deltaY = y - previousY;
      const deltaZ = z - previousZ;
      const chordM = sqrt(deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ);
      lengthM += diameterM * asin(min(1, chordM / diameterM));
    }
    previousX = x;
    previousY = y;
    previousZ = z;
  }
  return lengthM;
}

/**
 * Returns the signed area between `path` and the equator, as a spherical excess on the authalic
 * sphere. It adds up over consecutive paths, and for a closed ring its magnitude is the ring's area.
 */
export function calculateSignedAreaM2(path: readonly GeoPosition[]): number {
  const { sin, tan, atan } = Math;
  let excess = 0;
  let previousLongitude = 0;
  let previousTangent = 0;
  for (let index = 0; index < path.length; index++) {
    const longitude = path[index]![0]! * RADIANS_PER_DEGREE;
    const latitude = path[index]![1]! * RADIANS_PER_DEGREE;
    const tangent = tan((latitude - AUTHALIC_COEFFICIENT * sin(2 * latitude)) / 2);
    if (index > 0) {
      const latitudeTerm = (previousTangent + tangent) / (1 + previousTangent * tangent);
      excess += 2 * atan(tan((longitude - previousLongitude) / 2) * latitudeTerm);
    }
    previousLongitude = longitude;
    previousTangent = tangent;
  }
  return excess * AUTHALIC_RADIUS_M * AUTHALIC_RADIUS_M;
}

export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  return calculatePathLengthM([toGeoPosition(from), toGeoPosition(to)]);
}

/** Returns the direction in which `to` lies when seen from `from`. */
export function getCompassDirection(from: Coordinates, to: Coordinates): CompassDirection {
  const azimuth = bearing(toGeoPosition(from), toGeoPosition(to)) + 360;
  return COMPASS_DIRECTIONS[Math.round(azimuth / 45) % COMPASS_DIRECTIONS.length]!;
}

/** Formats as "420 m", "1.98 km", "143.2 km" or "2,410 km". */
export function formatDistance(distanceM: number): string {
  if (Math.round(distanceM) < 1000) return `${formatNumber(distanceM)} m`;
  return `${formatMeasurement(distanceM / 1000)} km`;
}

/** Formats as "640 m²", "0.35 ha", "23.8 ha" or "5,912 ha". */
export function formatArea(areaM2: number): string {
  if (Math.round(areaM2) < 1000) return `${formatNumber(areaM2)} m²`;
  return `${formatMeasurement(areaM2 / SQUARE_METRES_PER_HECTARE)} ha`;
}

function formatMeasurement(value: number): string {
  if (value < 9.995) return formatNumber(value, 2);
  return formatNumber(value, value < 999.95 ? 1 : 0);
}
