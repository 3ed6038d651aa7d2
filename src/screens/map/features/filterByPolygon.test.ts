import * as fc from 'fast-check';

import { containsPosition } from '@/layers/containsPosition';

import { filterByPolygon } from './filterByPolygon';

const vertexArbitrary = fc.tuple(fc.nat(10), fc.nat(10));
const ringArbitrary = fc
  .uniqueArray(vertexArbitrary, { minLength: 3, maxLength: 8, selector: ([, lat]) => lat })
  .map((vertices) => [...vertices, vertices[0]]);
const polygonsArbitrary = fc.array(fc.array(ringArbitrary, { minLength: 1, maxLength: 2 }), {
  minLength: 1,
  maxLength: 3,
});

// The latitudes meet vertices exactly, and no record lies on an edge, as no edge is horizontal.
const RECORDS = Array.from({ length: 23 * 12 }, (_, index) => ({
  position: { lat: (index % 23) / 2 - 0.5, lng: Math.floor(index / 23) - Math.SQRT1_2 },
}));

test('it agrees with the single-point test, for holes and overlapping parts too', () => {
  fc.assert(
    fc.property(polygonsArbitrary, (coordinates) => {
      const feature = {
        bounds: [0, 0, 10, 10],
        geometries: [{ type: 'MultiPolygon', coordinates }],
      };
      const expected = RECORDS.filter(({ position }) => containsPosition(feature, position));
      expect(new Set(filterByPolygon(RECORDS, feature))).toEqual(new Set(expected));
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('a record without a position is inside nothing', () => {
  const ring = [
    [0, 0],
    [1, 0],
    [0, 1],
    [0, 0],
  ];
  const geometries = [{ type: 'MultiPolygon', coordinates: [[ring]] }];
  expect(filterByPolygon([{ position: null }], { bounds: [0, 0, 1, 1], geometries })).toEqual([]);
});
