import { importTestDocument, importTestFile } from '@dev/testing/importTestLayer';
import { buildKml, buildKmz, buildPlacemark, POINT } from '@dev/testing/kmlBuilders';

import { BYTES_PER_MB } from '../importLimits';
import { importLayer } from './importLayer';

const KML = buildKml(buildPlacemark('Landing'));
const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';

/** Returns a KMZ of `KML` with a field of its central directory header overwritten. */
async function buildKmzWithHeaderField(offset, value) {
  const kmz = Buffer.from(await buildKmz({ 'doc.kml': KML }));
  kmz.writeUInt32LE(value, kmz.indexOf(CENTRAL_HEADER_SIGNATURE) + offset);
  return kmz;
}

function expectRejection(importing, reason) {
  return expect(importing).rejects.toMatchObject({ reason });
}

test('a file over 20 MB is rejected before it is opened', async () => {
  const file = { name: 'plan.kml', size: 20 * BYTES_PER_MB + 1, openReader: jest.fn() };

  await expectRejection(importLayer({ file, files: {}, outputDirectory: 'layer' }), 'fileTooLarge');
  expect(file.openReader).not.toHaveBeenCalled();
});

test('an archive that declares more than 200 MB is rejected', async () => {
  const uncompressedSizeOffset = 24;
  const kmz = await buildKmzWithHeaderField(uncompressedSizeOffset, 201 * BYTES_PER_MB);

  await expectRejection(importTestFile(kmz), 'contentTooLarge');
});

test('an archive with a password is rejected as such', async () => {
  const flagsOffset = 8;
  const encryptedAndDeflated = 0x0008_0001;
  const kmz = await buildKmzWithHeaderField(flagsOffset, encryptedAndDeflated);

  await expectRejection(importTestFile(kmz), 'encrypted');
});

test('an archive compressed with Deflate64 is rejected as such', async () => {
  const flagsOffset = 8;
  const deflate64 = 0x0009_0000;
  const kmz = await buildKmzWithHeaderField(flagsOffset, deflate64);

  await expectRejection(importTestFile(kmz), 'unsupportedCompression');
});

test('a changed digit in an archive is caught by the checksum', async () => {
  const kmz = Buffer.from(await buildKmz({ 'doc.kml': KML }, 'STORE'));
  kmz.write('33.1', kmz.indexOf('32.1'));

  await expectRejection(importTestFile(kmz), 'damaged');
});

test('a KMZ that is cut off anywhere is rejected as damaged', async () => {
  const kmz = await buildKmz({ 'doc.kml': KML });

  for (let length = 2; length < kmz.length; length += 7) {
    await expectRejection(importTestFile(kmz.subarray(0, length)), 'damaged');
  }
});

test('a KML that is cut off anywhere is rejected', async () => {
  for (let length = 0; length < KML.length; length += 5) {
    await expect(importTestFile(KML.slice(0, length))).rejects.toMatchObject({
      code: 'invalidFormat',
    });
  }
});

test('folders nested past 100 levels are rejected', async () => {
  const body = '<Folder>'.repeat(101) + buildPlacemark('Landing') + '</Folder>'.repeat(101);

  await expectRejection(importTestDocument(body), 'nestedTooDeeply');
});

test('unclosed line breaks in a description do not count as nesting', async () => {
  const description = `<description>${'line<br>'.repeat(200)}</description>`;

  const { features } = await importTestDocument(buildPlacemark('Landing', description + POINT));

  expect(features[0].description.split('\n')).toHaveLength(200);
});

test.each([
  ['an empty file', '', 'empty'],
  ['GeoJSON', '{"type":"FeatureCollection","features":[]}', 'notKml'],
  ['GPX', '<?xml version="1.0"?><gpx><wpt lat="40" lon="32"/></gpx>', 'gpxFile'],
  ['a sign-in page', '<!DOCTYPE html><HTML><body>Sign in</body></HTML>', 'webPage'],
  ['an empty document', buildKml(''), 'noShapes'],
  ['latitude before longitude', KML.replace('32.1,40.1', '47.6,-122.3'), 'coordinatesOutOfRange'],
  ['degrees and minutes', KML.replace('32.1,40.1', "32°06'E,40°06'N"), 'unreadableShapes'],
  [
    'a link to a file that was not sent',
    buildKml('<NetworkLink><Link><href>roads.kml</href></Link></NetworkLink>'),
    'missingLinkedFiles',
  ],
])('%s is rejected with its own message', async (_, content, reason) => {
  await expectRejection(importTestFile(content), reason);
});

test.each([
  ['stands.shp', 'shapefileArchive'],
  ['report.pdf', 'archiveWithoutKml'],
])('an archive of %s is rejected with its own message', async (entryName, reason) => {
  await expectRejection(importTestFile(await buildKmz({ [entryName]: 'content' })), reason);
});
