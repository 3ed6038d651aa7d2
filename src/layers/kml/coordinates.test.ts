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

test('a point with decimal commas is not cut to whole degrees', async () => {
  expect(await parseText('32,15,40,12,0', true)).toEqual([[32.15, 40.12]]);
});

test.each([
  '32.1,40.1 NaN,NaN',
  '32.1',
  '32.1,40.1,0 32.2 32.3,40.3,0 32.4,40.4,0',
  '32,1;40,1',
  'E32,N40',
])('"%s" is unreadable rather than misread', async (text) => {
  expect(await parseText(text)).toBeNull();
});
