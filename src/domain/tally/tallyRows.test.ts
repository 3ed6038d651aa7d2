import { LIMITS } from '../limits';
import { getRow, setRow } from './tallyRows';

const PINE_ROW = { species: 'Pine', diameterClassCm: 30, heightM: null, count: 4 };

test('finds a row whatever the case of its species', () => {
  expect(getRow([PINE_ROW], { species: 'PINE', diameterClassCm: 30 })).toBe(PINE_ROW);
});

test('keeps one row per species and class', () => {
  expect(setRow([PINE_ROW], { ...PINE_ROW, count: 5 })).toEqual([{ ...PINE_ROW, count: 5 }]);
});

test('removes a row with no trees', () => {
  expect(setRow([PINE_ROW], { ...PINE_ROW, count: 0 })).toEqual([]);
});

test('keeps the height of a row with no trees', () => {
  const row = { ...PINE_ROW, count: 0, heightM: 21 };
  expect(setRow([PINE_ROW], row)).toEqual([row]);
});

test('refuses a count above the limit', () => {
  expect(() => setRow([], { ...PINE_ROW, count: LIMITS.maxTreesPerRow + 1 })).toThrow('99,999');
});

test('refuses a new row in a full tally', () => {
  const rows = Array.from({ length: LIMITS.maxRowsPerTally }, (_, index) => ({
    ...PINE_ROW,
    species: `Species ${index}`,
  }));
  expect(() => setRow(rows, PINE_ROW)).toThrow('2,000 rows');
});
