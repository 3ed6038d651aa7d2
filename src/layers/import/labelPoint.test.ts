import fc from 'fast-check';

import { importTestDocument } from '@dev/testing/importTestLayer';
import { buildPlacemark, buildPolygon, buildSquare } from '@dev/testing/kmlBuilders';

import { containsPosition } from '../containsPosition';

async function importFeature(geometry) {
  return (await importTestDocument(buildPlacemark('112', geometry))).features[0];
}

/** A winding strip, like a riparian stand: narrow beside its bounding box and far from convex. */
const strip = fc
  .record({
    vertexCount: fc.integer({ min: 2, max: 300 }),
    turnCount: fc.integer({ min: 0, max: 12 }),
    width: fc.constantFrom(1e-5, 1e-4, 1e-3, 1e-2),
  })
  .map(({ vertexCount, turnCount, width }) => {
    const bank = Array.from({ length: vertexCount }, (_, index) => {
      const fraction = index / vertexCount;
      return [32 + 0.05 * fraction, 40 + 0.01 * Math.sin(fraction * turnCount * Math.PI)];
    });
    return [...bank, ...bank.map(([lng, lat]) => [lng, lat + width]).reverse()].join(' ');
  });

test('the label of a winding strip is inside it', async () => {
  await fc.assert(
    fc.asyncProperty(strip, async (coordinates) => {
      const feature = await importFeature(buildPolygon(coordinates));
      expect(containsPosition(feature, feature.anchor)).toBe(true);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('the label of a polygon with a hole is not in the hole', async () => {
  const feature = await importFeature(
    buildPolygon(buildSquare(32, 40, 1), buildSquare(32.1, 40.1, 0.8)),
  );

  expect(containsPosition(feature, feature.anchor)).toBe(true);
});

test('the label of several polygons is in the largest', async () => {
  const polygons = buildPolygon(buildSquare(30, 40, 0.1)) + buildPolygon(buildSquare(32, 40, 1));

  const { anchor } = await importFeature(`<MultiGeometry>${polygons}</MultiGeometry>`);

  expect(anchor).toEqual({ lng: expect.closeTo(32.5), lat: expect.closeTo(40.5) });
});

test('the label of a line is halfway along it', async () => {
  const { anchor } = await importFeature(
    '<LineString><coordinates>30,0 31,0 34,0</coordinates></LineString>',
  );

  expect(anchor).toEqual({ lng: expect.closeTo(32), lat: 0 });
});
