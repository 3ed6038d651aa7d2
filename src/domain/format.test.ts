import { formatVolume } from './format';

test.each([
  [0, '0.000'],
  [999.5, '999.500'],
  [1284.65, '1,284.650'],
  [1234567.891, '1,234,567.891'],
  [null, '—'],
])('formats the volume %p as %s', (volume, expected) => {
  expect(formatVolume(volume)).toBe(expected);
});
