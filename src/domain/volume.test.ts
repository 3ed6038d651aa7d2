import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  calculateCylinderVolume,
  calculateStackedVolume,
  getVolumeInUnit,
  sumVolumes,
} from './volume';

function readReferenceRows(fileName) {
  const [, ...lines] = readFileSync(join(__dirname, 'fixtures', fileName), 'utf8')
    .trim()
    .split('\n');
  return lines.map((line) => line.split(',').map(Number));
}

test.each(readReferenceRows('cylinder_volumes.csv'))(
  'a log of %d m × %d cm is %d m³',
  (lengthM, diameterCm, expected) => {
    expect(calculateCylinderVolume({ lengthM, diameterCm })).toBe(expected);
  },
);

test.each(readReferenceRows('stacked_volumes.csv'))(
  'a stack of %d × %d × %d m at %d is %d ster and %d m³',
  (lengthM, widthM, heightM, m3PerSter, volumeSter, volumeM3) => {
    expect(calculateStackedVolume({ lengthM, widthM, heightM, m3PerSter })).toEqual({
      volumeSter,
      volumeM3,
    });
  },
);

test('stacked volumes equal integer arithmetic with half-up rounding', () => {
  const centimetres = fc.integer({ min: 1, max: 1000 });
  const property = fc.property(
    centimetres,
    centimetres,
    centimetres,
    fc.integer({ min: 1, max: 100 }),
    (length, width, height, percent) => {
      const sterThousandths = Math.floor((length * width * height + 500) / 1000);
      const m3Thousandths = Math.floor((sterThousandths * percent + 50) / 100);
      const stack = {
        lengthM: length / 100,
        widthM: width / 100,
        heightM: height / 100,
        m3PerSter: percent / 100,
      };
      expect(calculateStackedVolume(stack)).toEqual({
        volumeSter: sterThousandths / 1000,
        volumeM3: m3Thousandths / 1000,
      });
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('a sum has no floating-point error', () => {
  expect(sumVolumes(Array(20_000).fill(0.283), Number)).toBe(5660);
});

test('logs are given in m³ when ster is preferred', () => {
  expect(getVolumeInUnit({ volumeSter: null, volumeM3: 2 }, 'ster')).toEqual({
    volume: 2,
    unitLabel: 'm³',
  });
});
