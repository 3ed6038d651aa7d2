import { createEntryLookup } from './entryLookup';

const findEntryPath = createEntryLookup([
  'plan/doc.kml',
  'plan/files/Stand Map.png',
  'plan/files/slope 30%.png',
  'plan/files/b\uFFFDlme.jpg',
  'shared/legend.png',
  'north/roads.kml',
  'south/roads.kml',
]);

test.each([
  ['files/Stand Map.png', 'plan/files/Stand Map.png'],
  ['files/Stand%20Map.png', 'plan/files/Stand Map.png'],
  ['.\\FILES\\stand map.PNG', 'plan/files/Stand Map.png'],
  ['files/slope 30%.png', 'plan/files/slope 30%.png'],
  ['files/bölme.jpg', 'plan/files/b\uFFFDlme.jpg'],
  ['../shared/legend.png', 'shared/legend.png'],
  ['south/roads.kml#main', 'south/roads.kml'],
  ['C:\\Maps\\legend.png', 'shared/legend.png'],
])('%s names the entry %s', (href, expected) => {
  expect(findEntryPath('plan/doc.kml', href)).toBe(expected);
});

test('a file name that two entries share matches neither', () => {
  expect(findEntryPath('plan/doc.kml', 'C:\\Maps\\roads.kml')).toBeUndefined();
});

test('a link to a missing file does not match the entry that holds it', () => {
  expect(findEntryPath('plan/doc.kml', '../east/doc.kml')).toBeUndefined();
});

test('a missing file does not match another name in a non-Latin script', () => {
  expect(createEntryLookup(['doc.kml', 'логотип.png'])('doc.kml', 'карта.png')).toBeUndefined();
});
