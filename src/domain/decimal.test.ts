import { parseDecimal } from './decimal';

test.each([
  ['1.5', 1.5],
  ['1,5', 1.5],
  [' 1,50 ', 1.5],
  [',8', 0.8],
  ['2.', 2],
  ['04', 4],
])('parses "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', '.', '1.2.3', '1,234.5', '1 5', '-1', '1e2', '0x10', '2m', 'Infinity'])(
  'rejects "%s"',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);
