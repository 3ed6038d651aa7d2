import fc from 'fast-check';

import { createTimeSlicer } from '../timeSlicer';
import { parseCoordinates } from './coordinates';

const parseText = (text, isPoint = false) =>
  createTimeSlicer().runTask(parseCoordinates(text, isPoint));

/** Positions within a few kilometres of each other, away from the equator and the diagonal. */
const path = fc
  .record({
    origin: fc.constantFrom([32, 40], [-122, 47], [147, -36], [8, 61]),
    offsets: fc.array(fc.tuple(fc.nat(50_000), fc.nat(50_000)), { minLength: 2, maxLength: 30 }),
  })
  .map(({ origin, offsets }) =>
    offsets.map((offset) => offset.map((value, axis) => (origin[axis] + value / 1e6).toFixed(6))),
  );

const SPELLINGS = {
  standard: (tuples) => tuples.map((tuple) => tuple.join(',')).join(' '),
  'lines and tabs': (tuples) => `\r\n\t${tuples.map((tuple) => tuple.join(',')).join('\r\n\t')}\n`,
  'spaces after commas': (tuples) => tuples.map((tuple) => tuple.join(', ')).join(' '),
  'spaces around commas': (tuples) => tuples.map((tuple) => tuple.join(' , ')).join('\n'),
  'a comma after each tuple': (tuples) => tuples.map((tuple) => `${tuple.join(',')},`).join(' '),
  'commas only': (tuples) => tuples.flat().join(','),
  'spaces only': (tuples) => tuples.flat().join(' '),
  'well-known text': (tuples) => tuples.map((tuple) => tuple.join(' ')).join(', '),
  semicolons: (tuples) => tuples.map((tuple) => tuple.join(',')).join(';'),
  'decimal commas': (tuples) => SPELLINGS.standard(tuples).replaceAll('.', ','),
  'decimal commas and spaces': (tuples) => tuples.flat().join(' ').replaceAll('.', ','),
  'decimal commas and semicolons': (tuples) => tuples.flat().join(';').replaceAll('.', ','),
  'commas only, with some altitudes missing': (tuples) =>
    tuples.flatMap((tuple, index) => tuple.slice(0, 2 + (index % 2))).join(','),
  'typographic minus': (tuples) => SPELLINGS.standard(tuples).replaceAll('-', '\u2212'),
  exponents: (tuples) =>
    SPELLINGS.standard(tuples.map((tuple) => tuple.map((value) => Number(value).toExponential()))),
};

test.each(Object.keys(SPELLINGS))(
  'the spelling "%s" gives the same positions',
  async (spelling) => {
    await fc.assert(
      fc.asyncProperty(
        path,
        fc.constantFrom([], ['0'], ['1250.5']),
        async (positions, altitude) => {
          const text = SPELLINGS[spelling](positions.map((position) => [...position, ...altitude]));
          expect(await parseText(text)).toEqual(positions.map((position) => position.map(Number)));
        },
      ),
      { seed: 1, numRuns: 60 },
    );
  },
);

test('a long text loses no position where it is sliced', async () => {
  const positions = Array.from({ length: 5000 }, (_, index) => [(32e4 + index) / 1e4, 40.5]);

  expect(await parseText(positions.join(' '))).toEqual(positions);
});

test.each(['32,15,40,12,0', '32,15,40,12,0.0', '32,15 40,12', '32,15, 40,12', '32,15;40,12;0'])(
  'the point "%s" is not cut to whole degrees',
  async (text) => {
    expect(await parseText(text, true)).toEqual([[32.15, 40.12]]);
  },
);

test.each(['32.1,,0', ',40.1,0'])(
  'the altitude of the point "%s" is not a coordinate',
  async (text) => {
    expect(await parseText(text, true)).toBeNull();
  },
);

test.each([
  ['whole degrees', '32, 40 33, 40 33, 41 32, 40', '32,40 33,40 33,41 32,40'],
  ['a fourth value', '32.1,40.1,0,5 32.2,40.2,0,6', '32.1,40.1 32.2,40.2'],
  ['empty altitudes', '32.1,40.1,,32.2,40.2,', '32.1,40.1 32.2,40.2'],
  ['distant positions', '10.5,50.1,0,32.2,40.2,0', '10.5,50.1 32.2,40.2'],
  [
    'similar longitudes and latitudes',
    '39.2,39.1,39,39.3,39.2,39.5',
    '39.2,39.1 39,39.3 39.2,39.5',
  ],
  [
    'metres',
    '500123.4,4440123.6,900,500223.4,4440223.6,910',
    '500123.4,4440123.6 500223.4,4440223.6',
  ],
])('a line with %s keeps its positions', async (_, text, expected) => {
  expect((await parseText(text)).join(' ')).toBe(expected);
});

test('a long text without tuple boundaries is read in many steps', () => {
  const text = Array.from({ length: 20_000 }, (_, index) => `${32 + index / 1e5},40.5,900`).join();

  expect([...parseCoordinates(text)].length).toBeGreaterThan(50);
});

test.each([
  '32.1,40.1 NaN,NaN',
  '32.1',
  '32.1,40.1,0 32.2 32.3,40.3,0 32.4,40.4,0',
  '32.1,40.1 32.2,40.2 32.3',
  '32,1;40,1',
  '32,40;33,40;33,41;32,40',
  'E32,N40',
])('"%s" is unreadable rather than misread', async (text) => {
  expect(await parseText(text)).toBeNull();
});
