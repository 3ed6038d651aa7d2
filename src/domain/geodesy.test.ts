import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';

import {
  calculateDistanceM,
  calculatePathLengthM,
  calculateSignedAreaM2,
  formatArea,
  formatDistance,
  getCompassDirection,
} from './geodesy';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const MAX_RELATIVE_ERROR = 0.001;

const between = (min, max) => fc.double({ min, max, noNaN: true });
const position = fc.record({ lat: between(-85, 85), lng: between(-180, 180) });
/** From 10 m to 300 km, uniform in the exponent. */
const radiusM = between(1, 5.5).map((exponent) => 10 ** exponent);

/** A closed, star-shaped ring, which may cross the antimeridian. */
const ring = fc
  .tuple(position, radiusM, fc.array(between(0.4, 1), { minLength: 3, maxLength: 30 }))
  .map(([{ lat, lng }, radius, factors]) => {
    const vertices = factors.map((factor, index) => {
      const azimuth = (360 * index) / factors.length;
      const { lon2, lat2 } = Geodesic.WGS84.Direct(lat, lng, azimuth, radius * factor);
      return [lon2, lat2];
    });
    return [...vertices, vertices[0]];
  });

function measureWithGeographicLib(positions) {
  const polygon = Geodesic.WGS84.Polygon(false);
  for (const [lng, lat] of positions.slice(1)) polygon.AddPoint(lat, lng);
  return polygon.Compute(false, true);
}

function expectToAgree(actual, expected) {
  expect(Math.abs(actual / expected - 1)).toBeLessThan(MAX_RELATIVE_ERROR);
}

test('an area is within 0.1% of GeographicLib at any latitude', () => {
  fc.assert(
    fc.property(ring, (positions) => {
      const expectedM2 = Math.abs(measureWithGeographicLib(positions).area);
      expectToAgree(Math.abs(calculateSignedAreaM2(positions)), expectedM2);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a perimeter is within 0.1% of GeographicLib at any latitude', () => {
  fc.assert(
    fc.property(ring, (positions) => {
      expectToAgree(calculatePathLengthM(positions), measureWithGeographicLib(positions).perimeter);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a distance of up to 5,000 km is within 0.1% of GeographicLib', () => {
  fc.assert(
    fc.property(position, between(0, 360), between(1, 5e6), (from, azimuth, distanceM) => {
      const { lat2, lon2 } = Geodesic.WGS84.Direct(from.lat, from.lng, azimuth, distanceM);
      expectToAgree(calculateDistanceM(from, { lat: lat2, lng: lon2 }), distanceM);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [{ lat: 41, lng: 31.99 }, 'north'],
  [{ lat: 40, lng: 32.1 }, 'east'],
  [{ lat: 39.9, lng: 31.87 }, 'south-west'],
])('%j lies %s of 40° N, 32° E', (to, expected) => {
  expect(getCompassDirection({ lat: 40, lng: 32 }, to)).toBe(expected);
});

test.each([
  [420.4, '420 m'],
  [999.6, '1.00 km'],
  [143_210, '143.2 km'],
  [2_410_000, '2,410 km'],
])('a distance of %d m reads %s', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

test.each([
  [640, '640 m²'],
  [3500, '0.35 ha'],
  [238_000, '23.8 ha'],
  [59_120_000, '5,912 ha'],
])('an area of %d m² reads %s', (areaM2, expected) => {
  expect(formatArea(areaM2)).toBe(expected);
});
