import { createTimeSlicer } from '../timeSlicer';
import { FeatureWriter } from './featureWriter';

const POINT = { positions: [[32, 40]], bounds: [32, 40, 32, 40], lengthM: 0, areaM2: 0 };
const FEATURE = {
  name: 'Landing',
  kind: 'point',
  geometry: { points: [POINT], lines: [], polygons: [] },
  attributes: [],
  description: '',
  folder: 0,
  style: 0,
};

/** Writes one feature, as if `featureCount` others had been written before it. */
async function writeFeatureAfter(featureCount) {
  const writer = await FeatureWriter.open(async () => ({}));
  writer.featureCount = featureCount;
  await createTimeSlicer().runTask(writer.writeFeature(FEATURE));
  return writer;
}

test('feature number 250,000 is written', async () => {
  expect((await writeFeatureAfter(249_999)).featureCount).toBe(250_000);
});

test('feature number 250,001 rejects the file', async () => {
  await expect(writeFeatureAfter(250_000)).rejects.toMatchObject({ reason: 'tooManyFeatures' });
});
