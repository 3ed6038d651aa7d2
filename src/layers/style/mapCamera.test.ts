import * as fc from 'fast-check';

import { CLOSE_ZOOM, fitCamera, getMetresPerPoint, getPositionBounds } from './mapCamera';

const VIEWPORT = { width: 360, height: 580, coveredTop: 24, coveredBottom: 340 };

/** Projects with the textbook Mercator formula. */
function getScreenPoint({ center, zoom }, lng, lat) {
  const scale = (512 * 2 ** zoom) / (2 * Math.PI);
  const getNorthing = (degrees) => Math.log(Math.tan(Math.PI / 4 + (degrees * Math.PI) / 360));
  return {
    x: VIEWPORT.width / 2 + (scale * (lng - center.lng) * Math.PI) / 180,
    y: VIEWPORT.height / 2 - scale * (getNorthing(lat) - getNorthing(center.lat)),
  };
}

test('fitted bounds lie in the part of the map that no panel covers', () => {
  const createRange = (min, max) => fc.double({ min, max, noNaN: true });
  const ranges = [
    createRange(-170, 160),
    createRange(-60, 60),
    createRange(0, 9),
    createRange(0, 9),
  ];
  fc.assert(
    fc.property(...ranges, (west, south, width, height) => {
      const camera = fitCamera([west, south, west + width, south + height], VIEWPORT);
      const topLeft = getScreenPoint(camera, west, south + height);
      const bottomRight = getScreenPoint(camera, west + width, south);
      expect(topLeft.x).toBeGreaterThan(0);
      expect(topLeft.y).toBeGreaterThan(VIEWPORT.coveredTop);
      expect(bottomRight.x).toBeLessThan(VIEWPORT.width);
      expect(bottomRight.y).toBeLessThan(VIEWPORT.height - VIEWPORT.coveredBottom);
    }),
    { seed: 1 },
  );
});

test('a single point is shown at the close zoom', () => {
  expect(fitCamera([31.6, 40.6, 31.6, 40.6], VIEWPORT).zoom).toBe(CLOSE_ZOOM);
});

test('the whole world gives a finite camera', () => {
  const { center, zoom } = fitCamera([-180, -90, 180, 90], VIEWPORT);
  expect([center.lat, center.lng, zoom].every(Number.isFinite)).toBe(true);
});

test('a point covers 78,271 m at zoom 0 on the equator, and half of that at 60°', () => {
  expect(getMetresPerPoint(0, 0)).toBeCloseTo(78_271.5, 0);
  expect(getMetresPerPoint(60, 0)).toBeCloseTo(39_135.8, 0);
});

test('bounds ignore records without a position', () => {
  expect(getPositionBounds([null, { lat: 2, lng: 1 }, { lat: -4, lng: 3 }])).toEqual([1, -4, 3, 2]);
  expect(getPositionBounds([null])).toBeNull();
});
