import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { importTestFile } from '@dev/testing/importTestLayer';

import expectations from '../fixtures/expected.json';

const cases = Object.entries(expectations).map(([fileName, expected]) => ({
  fileName,
  ...expected,
}));

function importFixture(fileName) {
  return importTestFile(readFileSync(join(__dirname, '../fixtures', fileName)));
}

function countGeometries(features) {
  const geometries = features.flatMap((feature) => feature.geometries);
  const listParts = (type) =>
    geometries
      .filter((geometry) => geometry.type === type)
      .flatMap(({ coordinates }) => coordinates);
  return {
    pointCount: listParts('MultiPoint').length,
    lineCount: listParts('MultiLineString').length,
    polygonCount: listParts('MultiPolygon').length,
    vertexCount: geometries.flatMap(({ coordinates }) => coordinates.flat(3)).length / 2,
  };
}

test.each(cases.filter(({ rejection }) => !rejection))(
  '$fileName is imported: $kind',
  async ({ fileName, kind, bbox, ...expected }) => {
    const { features } = await importFixture(fileName);

    expect({
      ...countGeometries(features),
      names: features.map(({ name }) => name),
      colors: features.map(({ style }) => style),
    }).toMatchObject(expected);
    expect(mergeFeatureBounds(features)).toEqual(bbox);
  },
);

function mergeFeatureBounds(features) {
  const listSide = (side) => features.map(({ bounds }) => bounds[side]);
  return [0, 1, 2, 3].map((side) => (side < 2 ? Math.min : Math.max)(...listSide(side)));
}

test.each(cases.filter(({ rejection }) => rejection))(
  '$fileName is rejected: $kind',
  async ({ fileName, rejection }) => {
    await expect(importFixture(fileName)).rejects.toMatchObject({ code: rejection });
  },
);

test('the summary names the placemark that was skipped, and why', async () => {
  const { notices } = await importFixture('one_invalid_placemark.kml');

  expect(notices).toMatchObject([
    {
      message: '1 shape skipped: the coordinates are in metres, not longitude and latitude.',
      examples: ['15'],
    },
  ]);
});

test('the summary says that letters of an undeclared code page were unreadable', async () => {
  const { noticeCounts } = await importFixture('undeclared_windows_1254.kml');

  expect(noticeCounts).toEqual({ unreadableLetters: 1 });
});

test('an ArcGIS table becomes attributes, and leaves no description', async () => {
  const { features } = await importFixture('description_table.kml');

  expect(features[0]).toMatchObject({
    description: '',
    attributes: [
      { name: 'STAND_TYPE', value: 'Çkd2' },
      { name: 'AREA_HA', value: '23,8' },
      { name: 'NOTE', value: '' },
    ],
  });
});

test('a bare ampersand stays in the text', async () => {
  const { features } = await importFixture('bare_ampersand.kml');

  expect(features[0].description).toBe('Plot sheet?stand=14&year=2026\u00a0B&W');
});
