import { importTestDocument } from '@dev/testing/importTestLayer';
import {
  buildPlacemark,
  buildPolygon,
  buildRing,
  buildSquare,
  LINE,
  POINT,
} from '@dev/testing/kmlBuilders';

const OUTER = buildSquare(32, 40, 0.01);
const HOLE = buildSquare(32.002, 40.002, 0.005);
// Measured with GeographicLib.
const OUTER_AREA_HA = 94.81;
const OUTER_PERIMETER_KM = 3.928;

const importGeometry = (geometry) => importTestDocument(buildPlacemark('112', geometry));
const importFeature = async (geometry) => (await importGeometry(geometry)).features[0];

test('a polygon has its geodesic area and perimeter', async () => {
  const { areaM2, perimeterM } = await importFeature(buildPolygon(OUTER));

  expect(areaM2 / 1e4).toBeCloseTo(OUTER_AREA_HA, 1);
  expect(perimeterM / 1e3).toBeCloseTo(OUTER_PERIMETER_KM, 2);
});

test('a hole is subtracted from the area', async () => {
  const { areaM2 } = await importFeature(buildPolygon(OUTER, HOLE));

  expect(areaM2 / 1e4).toBeCloseTo(OUTER_AREA_HA * 0.75, 1);
});

test('a ring of thousands of positions has the same area as its corners', async () => {
  const southSide = Array.from({ length: 3000 }, (_, index) => `${32 + index / 3e5},40`);

  const { areaM2 } = await importFeature(
    buildPolygon(`${southSide.join(' ')} 32.01,40 32.01,40.01 32,40.01`),
  );

  expect(areaM2 / 1e4).toBeCloseTo(OUTER_AREA_HA, 1);
});

test('a hole that comes before the outer ring is still a hole', async () => {
  const { geometries } = await importFeature(
    `<Polygon><innerBoundaryIs>${buildRing(HOLE)}</innerBoundaryIs><outerBoundaryIs>${buildRing(OUTER)}</outerBoundaryIs></Polygon>`,
  );

  expect(geometries[0].coordinates[0].map((ring) => ring[0].join())).toEqual([
    '32,40',
    '32.002,40.002',
  ]);
});

test('with several outer rings, a hole belongs to the one around it', async () => {
  const outerRings = buildRing(buildSquare(30, 40, 0.01)) + buildRing(OUTER);

  const { geometries } = await importFeature(
    `<Polygon><outerBoundaryIs>${outerRings}</outerBoundaryIs><innerBoundaryIs>${buildRing(HOLE)}</innerBoundaryIs></Polygon>`,
  );

  expect(geometries[0].coordinates.map((rings) => rings.length)).toEqual([1, 2]);
});

test('a mixed geometry counts once, as its highest dimension', async () => {
  const layer = await importGeometry(
    `<MultiGeometry>${POINT}${LINE}${buildPolygon(OUTER)}</MultiGeometry>`,
  );

  expect(layer.featureCounts).toEqual({ polygon: 1, line: 0, point: 0 });
});

test('the tracks of a MultiTrack become lines, without their gaps in position', async () => {
  const track =
    '<gx:Track><gx:coord>32 40 0</gx:coord><gx:coord/><gx:coord>33 41 0</gx:coord></gx:Track>';

  const { geometries } = await importFeature(`<gx:MultiTrack>${track}${track}</gx:MultiTrack>`);

  expect(geometries[0].coordinates.map((line) => line.join(' '))).toEqual([
    '32,40 33,41',
    '32,40 33,41',
  ]);
});

test('a broken part is reported while the rest of the placemark is kept', async () => {
  const layer = await importGeometry(
    `<MultiGeometry>${buildPolygon('32,40 33,41')}${LINE}</MultiGeometry>`,
  );

  expect(layer).toMatchObject({ featureCounts: { line: 1 }, noticeCounts: { tooFewPositions: 1 } });
});

test('everything that the map cannot draw is reported', async () => {
  const { noticeCounts } = await importTestDocument(
    `${buildPlacemark('A')}${buildPlacemark('B', '')}${buildPlacemark('C', '<Model/>')}<ScreenOverlay/><PhotoOverlay>${POINT}</PhotoOverlay><gx:Tour/>`,
  );

  expect(noticeCounts).toEqual({
    noCoordinates: 1,
    Model: 1,
    ScreenOverlay: 1,
    PhotoOverlay: 1,
    Tour: 1,
  });
});

test('a LinearRing outside a polygon is a closed line', async () => {
  const { geometries } = await importFeature(buildRing('32,40 33,40 33,41'));

  expect(geometries[0].coordinates[0].join(' ')).toBe('32,40 33,40 33,41 32,40');
});

test('elements in lower case give the same shape', async () => {
  const placemark = buildPlacemark('112', buildPolygon(OUTER, HOLE));

  const { features } = await importTestDocument(placemark + placemark.toLowerCase());

  expect(features[1].geometries).toEqual(features[0].geometries);
});

test('a geometry outside a placemark is a feature of its own kind', async () => {
  const { featureCounts } = await importTestDocument(buildPolygon(OUTER) + LINE + POINT);

  expect(featureCounts).toEqual({ polygon: 1, line: 1, point: 1 });
});

test('a line continues through several coordinates elements', async () => {
  const { geometries } = await importFeature(
    '<LineString><coordinates>32,40 33,40</coordinates><coordinates>33,41</coordinates></LineString>',
  );

  expect(geometries[0].coordinates[0].join(' ')).toBe('32,40 33,40 33,41');
});

test('the further positions of a point are reported', async () => {
  const layer = await importGeometry(
    '<Point><coordinates>32.1,40.1 33.1,41.1</coordinates></Point>',
  );

  expect(layer).toMatchObject({
    bounds: [32.1, 40.1, 32.1, 40.1],
    noticeCounts: { surplusPositions: 1 },
  });
});
