import { parseSpokenCode } from './parseSpokenCode';

test.each([
  ['A twelve', 'A-12'],
  ['A dash twelve', 'A-12'],
  ['a 12', 'A-12'],
  ['A12', 'A-12'],
  ['A-12.', 'A-12'],
  ['A - 12', 'A-12'],
  ['A. 12', 'A-12'],
  ['A, 12', 'A-12'],
  ['Stack number A12', 'A-12'],
  ['A one o five', 'A-105'],
  ['O five', 'O-5'],
  ['alpha twelve', 'A-12'],
  ['be seven', 'B-7'],
  ['AB 12', 'AB-12'],
  ['A B twenty-one', 'AB-21'],
  ['A oh seven', 'A-07'],
  ['A 007', 'A-007'],
  ['A twelve B', 'A-12B'],
  ['A one hundred and five', 'A-105'],
  ['one one two', '112'],
  ['twelve dash three', '12-3'],
  ['12/3', '12/3'],
])('%j is %s', (transcript, expected) => {
  expect(parseSpokenCode(transcript)).toBe(expected);
});

test.each(['', 'hello there', 'see you', 'hey twelve', 'A 12 13', 'A dash', 'dash 12', '2.5'])(
  '%j is not a code',
  (transcript) => {
    expect(parseSpokenCode(transcript)).toBeNull();
  },
);

test.each(['a hundred and five', 'A o five', 'one o'])('%j is ambiguous', (transcript) => {
  expect(parseSpokenCode(transcript)).toBeNull();
});
