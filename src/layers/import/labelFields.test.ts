import { importTestDocument } from '@dev/testing/importTestLayer';
import { buildExtendedData, buildPlacemark, POINT } from '@dev/testing/kmlBuilders';

/** Imports three placemarks, and returns the title of the default label field. */
async function findDefaultLabel(getName, getAttributes) {
  const placemarks = [1, 2, 3].map((number) =>
    buildPlacemark(getName(number), buildExtendedData(getAttributes(number)) + POINT),
  );
  const { labelFields, defaultLabelKey } = await importTestDocument(placemarks.join(''));
  return labelFields.find(({ key }) => key === defaultLabelKey)?.title;
}

const getAttributes = (number) => ({ fid: number, AREA: number * 1.5, BÖLME_NO: 110 + number });

test('distinct names are the default label', async () => {
  expect(await findDefaultLabel((number) => `Stand ${number}`, getAttributes)).toBe('Name');
});

test.each([
  ['missing', () => ''],
  ['all equal', () => '0'],
  ['generated', (number) => `kml_${number}`],
])('the compartment field is the default label where names are %s', async (_, getName) => {
  expect(await findDefaultLabel(getName, getAttributes)).toBe('BÖLME_NO');
});

test('a layer with only GIS bookkeeping fields starts without labels', async () => {
  expect(
    await findDefaultLabel(
      () => '',
      (number) => ({ OBJECTID: number }),
    ),
  ).toBeUndefined();
});
