import { listDistinctValues, normalizeText, sortNaturally } from './text';

test.each([
  ['a-12', ' A-12 '],
  ['İ-1', 'ı-1'],
  ['I-1', 'i-1'],
  ['İ-1', 'İ-1'.toLowerCase()],
  ['A–12', 'A-12'],
  ['Ç 4', 'C\u0327\u00a0 4'],
])('"%s" and "%s" have one key', (first, second) => {
  expect(normalizeText(first)).toBe(normalizeText(second));
});

test('other accented letters stay distinct', () => {
  expect(normalizeText('Ç-1')).not.toBe(normalizeText('C-1'));
});

test('sorts numbers within text by value', () => {
  expect(sortNaturally(['B-1', 'a-10', 'A-2', '9', '11'], String)).toEqual([
    '9',
    '11',
    'A-2',
    'a-10',
    'B-1',
  ]);
});

test('lists the first spelling of each non-empty value', () => {
  expect(listDistinctValues(['Oak', '', 'OAK ', 'Fir'])).toEqual(['Oak', 'Fir']);
});
