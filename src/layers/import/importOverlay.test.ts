import { calculatePathLengthM } from '@/domain/geodesy';
import { importTestDocument, importTestFile } from '@dev/testing/importTestLayer';
import { buildKml, buildKmz, buildPlacemark } from '@dev/testing/kmlBuilders';

const PNG = new Uint8Array([0x89, 0x50, 0x4e, 0x47, 13, 10, 26, 10]);
const TIFF = new Uint8Array([0x49, 0x49, 0x2a, 0]);

const buildBox = (rotation = 0) =>
  `<LatLonBox><north>61</north><south>60</south><east>12</east><west>10</west><rotation>${rotation}</rotation></LatLonBox>`;
const buildOverlay = (body, href = 'map.png') =>
  `<GroundOverlay><Icon><href>${href}</href></Icon>${body}</GroundOverlay>`;

async function importOverlays(body, image = PNG) {
  return importTestFile(await buildKmz({ 'doc.kml': buildKml(body), 'map.png': image }));
}

test('a box gives the corners clockwise from the top left', async () => {
  const { overlays } = await importOverlays(buildOverlay(buildBox()));

  expect(overlays[0].corners.join(' ')).toBe('10,61 12,61 12,60 10,60');
});

test('a quad gives the corners clockwise from the top left', async () => {
  const quad = '<gx:LatLonQuad><coordinates>10,60 12,60 13,61 11,61</coordinates></gx:LatLonQuad>';

  const { overlays } = await importOverlays(buildOverlay(quad));

  expect(overlays[0].corners.join(' ')).toBe('11,61 13,61 12,60 10,60');
});

test('a rotation of 90 degrees moves the top left corner to the south-west', async () => {
  const { overlays } = await importOverlays(buildOverlay(buildBox(90)));

  expect(overlays[0].corners[0]).toEqual([expect.closeTo(10, 1), expect.closeTo(60, 1)]);
});

test('a rotated image keeps its right angles on the ground', async () => {
  const { overlays } = await importOverlays(buildOverlay(buildBox(30)));

  const [topLeft, topRight, bottomRight, bottomLeft] = overlays[0].corners;
  const diagonalRatio =
    calculatePathLengthM([topLeft, bottomRight]) / calculatePathLengthM([topRight, bottomLeft]);
  expect(diagonalRatio).toBeCloseTo(1, 1);
});

test('a layer of only an overlay has its bounds and opacity', async () => {
  const layer = await importOverlays(buildOverlay(`<color>33ffffff</color>${buildBox()}`));

  expect(layer).toMatchObject({ bounds: [10, 60, 12, 61], overlays: [{ opacity: 0.2 }] });
});

test('overlays are sorted by their draw order', async () => {
  const buildOrdered = (order) =>
    buildOverlay(`<name>${order}</name><drawOrder>${order}</drawOrder>${buildBox()}`);

  const { overlays } = await importOverlays(buildOrdered(2) + buildOrdered(1));

  expect(overlays.map(({ name }) => name)).toEqual(['1', '2']);
});

test('an image in a data URI is imported', async () => {
  const href = `data:image/png;base64,${Buffer.from(PNG).toString('base64')}`;

  const { overlays } = await importTestDocument(buildOverlay(buildBox(), href));

  expect(overlays).toMatchObject([{ fileName: 'overlay-0.png' }]);
});

test('a TIFF image is rejected as unsupported', async () => {
  await expect(importOverlays(buildOverlay(buildBox()), TIFF)).rejects.toMatchObject({
    reason: 'unsupportedOverlayImage',
  });
});

test('a remote image is reported while the shapes are imported', async () => {
  const overlay = buildOverlay(buildBox(), 'https://example.com/map.png');

  const layer = await importOverlays(overlay + buildPlacemark('Landing'));

  expect(layer.noticeCounts).toEqual({ missingImage: 1 });
});

test('overlays past the limit are reported', async () => {
  const layer = await importOverlays(buildOverlay(buildBox()).repeat(102));

  expect(layer.noticeCounts).toEqual({ surplusImage: 2 });
});
