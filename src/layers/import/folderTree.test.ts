import { importTestDocument } from '@dev/testing/importTestLayer';
import { buildFolder, buildPlacemark, POINT } from '@dev/testing/kmlBuilders';

const HIDDEN = '<visibility>0</visibility>';
const PLACEMARK = buildPlacemark('Plot');
const HIDDEN_PLACEMARK = buildPlacemark('Plot', HIDDEN + POINT);

test('a folder counts the features of its subfolders', async () => {
  const body = buildFolder('North', PLACEMARK + buildFolder('Plots', PLACEMARK.repeat(2)));

  expect((await importTestDocument(body)).folders).toMatchObject([
    { name: 'North', parent: -1, itemCount: 3 },
    { name: 'Plots', parent: 0, itemCount: 2 },
  ]);
});

test('an empty folder is left out', async () => {
  expect((await importTestDocument(buildFolder('Empty', '') + PLACEMARK)).folders).toEqual([]);
});

test('a hidden folder starts switched off, and the summary says so', async () => {
  const layer = await importTestDocument(buildFolder('Old', HIDDEN + HIDDEN_PLACEMARK) + PLACEMARK);

  expect(layer).toMatchObject({
    folders: [{ name: 'Old', isInitiallyVisible: false }],
    noticeCounts: { hiddenItems: 1 },
  });
});

test('a hidden placemark in a visible folder gets a folder that is switched off', async () => {
  const { folders } = await importTestDocument(buildFolder('Plots', PLACEMARK + HIDDEN_PLACEMARK));

  expect(folders[1]).toMatchObject({
    name: 'Hidden in the file',
    parent: 0,
    isInitiallyVisible: false,
  });
});

test('a file in which everything is hidden is shown', async () => {
  const { folders } = await importTestDocument(
    HIDDEN + buildFolder('Plots', HIDDEN + HIDDEN_PLACEMARK),
  );

  expect(folders).toMatchObject([{ name: 'Plots', isInitiallyVisible: true }]);
});
