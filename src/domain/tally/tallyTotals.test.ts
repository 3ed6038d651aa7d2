import fc from 'fast-check';

import { sumVolumes } from '../volume';
import { calculateDiameterDistribution, summarizeBySpecies, summarizeRows } from './tallyTotals';

function createRow(species, diameterClassCm, count) {
  return { species, diameterClassCm, heightM: null, count };
}

test('multiplies each count by the per-tree volume of its class', () => {
  const rows = [createRow('Pine', 30, 10), createRow('Fir', 32, 3)];
  expect(summarizeRows(rows, { 30: 0.6, 32: 0.7 })).toEqual({
    treeCount: 13,
    volumeM3: 8.1,
    excludedTreeCount: 0,
  });
});

test('leaves trees with no factor out of the volume, and counts them', () => {
  const rows = [createRow('Pine', 30, 10), createRow('Pine', 34, 2)];
  expect(summarizeRows(rows, { 30: 0.6 })).toEqual({
    treeCount: 12,
    volumeM3: 6,
    excludedTreeCount: 2,
  });
});

test('rounds a row half up in decimal arithmetic', () => {
  expect(summarizeRows([createRow('Pine', 8, 5)], { 8: 0.0245 }).volumeM3).toBe(0.123);
});

test('the species volumes add up to the total', () => {
  const row = fc
    .tuple(fc.constantFrom('Pine', 'pine', 'Fir'), fc.constantFrom(8, 30, 34), fc.nat(999))
    .map((values) => createRow(...values));
  const treeVolumes = { 8: 0.0245, 30: 0.617 };
  fc.assert(
    fc.property(fc.array(row), (rows) => {
      const speciesTotals = summarizeBySpecies(rows, treeVolumes);
      expect(sumVolumes(speciesTotals, ({ volumeM3 }) => volumeM3)).toBe(
        summarizeRows(rows, treeVolumes).volumeM3,
      );
    }),
    { seed: 5 },
  );
});

test('the distribution adds up species and includes empty classes between counted ones', () => {
  const rows = [createRow('Pine', 36, 1), createRow('Pine', 28, 2), createRow('Fir', 28, 3)];
  expect(calculateDiameterDistribution({ rows, classStepCm: 4 })).toEqual([
    { diameterClassCm: 28, treeCount: 5 },
    { diameterClassCm: 32, treeCount: 0 },
    { diameterClassCm: 36, treeCount: 1 },
  ]);
});
