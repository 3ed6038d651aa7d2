import { importTestFile } from '@dev/testing/importTestLayer';
import { buildKml, buildKmz, buildPlacemark, LINE } from '@dev/testing/kmlBuilders';

const buildLink = (name, href) =>
  `<NetworkLink><name>${name}</name><Link><href>${href}</href></Link></NetworkLink>`;
const buildNamedKml = (name) => buildKml(buildPlacemark(name));
const importEntries = async (entries) => importTestFile(await buildKmz(entries));
const listNames = ({ features }) => features.map(({ name }) => name);

test('doc.kml is the main file even if another entry comes first', async () => {
  const layer = await importEntries({
    'a.kml': buildNamedKml('A'),
    'doc.kml': buildNamedKml('Main'),
  });

  expect(listNames(layer)).toEqual(['Main']);
});

test('the summary names a KML entry that nothing links to', async () => {
  const layer = await importEntries({
    'doc.kml': buildNamedKml('Main'),
    'b.kml': buildNamedKml('B'),
  });

  expect(layer.notices).toMatchObject([{ code: 'unlinkedFile', examples: ['b.kml'] }]);
});

test('a linked entry becomes a folder named after its link', async () => {
  const layer = await importEntries({
    'doc.kml': buildKml(buildLink('Roads', 'layers/roads.kml')),
    'layers/roads.kml': buildNamedKml('Haul road'),
  });

  expect(layer.features).toMatchObject([{ name: 'Haul road', folderPath: ['Roads'] }]);
});

test('entries that link to each other are imported once', async () => {
  const layer = await importEntries({
    'doc.kml': buildKml(buildPlacemark('A') + buildLink('B', 'b.kml')),
    'b.kml': buildKml(buildPlacemark('B') + buildLink('A', 'doc.kml')),
  });

  expect(listNames(layer)).toEqual(['A', 'B']);
});

test('a KMZ inside a ZIP archive is imported', async () => {
  const layer = await importEntries({
    'plan.kmz': await buildKmz({ 'doc.kml': buildNamedKml('A') }),
  });

  expect(listNames(layer)).toEqual(['A']);
});

test('a remote link is reported, even if an entry has its file name', async () => {
  const layer = await importEntries({
    'doc.kml': buildKml(buildPlacemark('A') + buildLink('Live', 'https://example.com/doc.kml')),
  });

  expect(layer.noticeCounts).toEqual({ remoteLink: 1 });
});

test('a style can be in another entry', async () => {
  const layer = await importEntries({
    'doc.kml': buildKml(buildPlacemark('A', `<styleUrl>styles.kml#road</styleUrl>${LINE}`)),
    'styles.kml': buildKml(
      '<Style id="road"><LineStyle><color>ff0000ff</color></LineStyle></Style>',
    ),
  });

  expect(layer).toMatchObject({ features: [{ style: { stroke: '#ff0000' } }], notices: [] });
});

test('a UTF-16 file gives the same names as a UTF-8 one', async () => {
  const kml = buildNamedKml('Işıklıdağ').replace('UTF-8', 'UTF-16');

  expect(listNames(await importTestFile(Buffer.from(`\uFEFF${kml}`, 'utf16le')))).toEqual([
    'Işıklıdağ',
  ]);
});

test('a declared multi-byte encoding is decoded', async () => {
  const kml = buildNamedKml('\x90\x58').replace('UTF-8', 'Shift_JIS');

  expect(listNames(await importTestFile(Buffer.from(kml, 'latin1')))).toEqual(['森']);
});

test('letters that straddle the chunks of a large archive stay intact', async () => {
  const names = Array.from({ length: 400 }, (_, index) => `${'ğ🌲'.repeat(60)}${index}`);
  const kml = buildKml(names.map((name) => buildPlacemark(name)).join(''));

  expect(listNames(await importEntries({ 'doc.kml': kml }))).toEqual(names);
});

test('a chain of more than 20 links is rejected', async () => {
  const entries = Array.from({ length: 22 }, (_, index) => [
    `${index}.kml`,
    buildKml(buildLink('Next', `${index + 1}.kml`)),
  ]);

  await expect(importEntries(Object.fromEntries(entries))).rejects.toMatchObject({
    reason: 'linkedTooDeeply',
  });
});

test('an entry of only styles is not taken for the main file', async () => {
  const layer = await importEntries({
    'styles.kml': buildKml('<Style id="road"/>'),
    'plan.kml': buildNamedKml('A'),
  });

  expect(listNames(layer)).toEqual(['A']);
});

test('entries that repeat a style id keep their own styles', async () => {
  const buildRoad = (href) => buildPlacemark('Road', `<styleUrl>${href}#road</styleUrl>${LINE}`);
  const buildStyles = (color) =>
    buildKml(`<Style id="road"><LineStyle><color>${color}</color></LineStyle></Style>`);

  const { features } = await importEntries({
    'doc.kml': buildKml(buildRoad('red.kml') + buildRoad('blue.kml')),
    'red.kml': buildStyles('ff0000ff'),
    'blue.kml': buildStyles('ffff0000'),
  });

  expect(features.map(({ style }) => style.stroke)).toEqual(['#ff0000', '#0000ff']);
});

test('a linked entry that is not KML is reported', async () => {
  const layer = await importEntries({
    'doc.kml': buildKml(buildPlacemark('A') + buildLink('Roads', 'roads.kml')),
    'roads.kml': '',
  });

  expect(layer.notices).toMatchObject([{ code: 'unreadableLink', examples: ['Roads'] }]);
});

test('entries whose names differ only in letters of a code page are both found', async () => {
  const kmz = await buildKmz({ 'AAA.kml': buildNamedKml('A'), 'BBB.kml': buildNamedKml('B') });
  const binaryText = Buffer.from(kmz)
    .toString('latin1')
    .replaceAll('AAA.kml', '\x81\x82\x83.kml')
    .replaceAll('BBB.kml', '\x84\x85\x86.kml');

  const layer = await importTestFile(Buffer.from(binaryText, 'latin1'));

  expect(layer.noticeCounts).toEqual({ unlinkedFile: 1 });
});
