import { buildStack } from '@dev/testing/recordBuilders';

import { getStackFormValues } from './stackFormValues';
import { getApplicableFactors, measureStack } from './stackMeasurement';

const TEAM_FACTORS = { firewood: 0.65, pulpwood: 0.7, mineProp: 0.7, industrialOther: 0.7 };
const savedStack = buildStack({ m3PerSter: 0.5 });
const savedValues = getStackFormValues(savedStack, '5');

test("a changed product type takes the team's factor", () => {
  const factors = getApplicableFactors(TEAM_FACTORS, savedStack);

  expect(measureStack({ ...savedValues, productType: 'pulpwood' }, factors).m3PerSter).toBe(0.7);
});

test('a log stack is the sum of its rounded pieces', () => {
  const pieces = Array(9).fill({ lengthM: 4, midDiameterCm: 30, volumeM3: 0.283 });
  const values = {
    ...savedValues,
    productType: 'log',
    pieces,
    pieceLengthM: '4',
    pieceDiameterCm: '30',
  };

  expect(measureStack(values, TEAM_FACTORS)).toMatchObject({
    volumeM3: 2.83,
    volumeSter: null,
    lengthM: null,
  });
});

test('a dimension past its limit gives no volume', () => {
  expect(measureStack({ ...savedValues, heightM: '15' }, TEAM_FACTORS)).toBeNull();
});
