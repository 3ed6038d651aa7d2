import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { parseSpokenNumber } from './parseSpokenNumber';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 500 };
const ONES = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

function readReferenceCases() {
  const csv = readFileSync(join(__dirname, 'fixtures/spoken_numbers.csv'), 'utf8');
  const [, ...lines] = csv.trim().split(/\r?\n/);
  return lines.map((line) => {
    const [, transcript, expected] = /^"?(.*?)"?,([^,]*)$/.exec(line);
    return [transcript, expected === '' ? null : Number(expected)];
  });
}

function spellInteger(value) {
  if (value < 20) return ONES[value];
  if (value < 100) {
    return [TENS[Math.floor(value / 10) - 2], value % 10 && ONES[value % 10]]
      .filter(Boolean)
      .join('-');
  }
  const hundreds = `${ONES[Math.floor(value / 100)]} hundred`;
  return value % 100 === 0 ? hundreds : `${hundreds} and ${spellInteger(value % 100)}`;
}

test.each(readReferenceCases())('reference: %j is %p', (transcript, expected) => {
  expect(parseSpokenNumber(transcript)).toBe(expected);
});

test.each([
  ['Two point five.', 2.5],
  ['two-point-five', 2.5],
  ['2-point-5', 2.5],
  ['two .5', 2.5],
  ['two dot five', 2.5],
  ['um, 2.5', 2.5],
  ['2.5m', 2.5],
  ['2.50 metres', 2.5],
  ['2½', 2.5],
  ['2-1/2', 2.5],
  ['2 and 1/2', 2.5],
  ['2 and a 1/2', 2.5],
  ['two points five', 2.5],
  ['two and one half', 2.5],
  ['two and a half metres', 2.5],
  ['two metres and a half', 2.5],
  ['half a metre', 0.5],
  ['a half', 0.5],
  ['one half', 0.5],
  ['a metre', 1],
  ['one and a quarter', 1.25],
  ['one and three quarters', 1.75],
  ['three quarters of a metre', 0.75],
  ['.8', 0.8],
  ['oh point eight', 0.8],
  ['nought point eight', 0.8],
  ['0,125', 0.125],
  ['1 point 05', 1.05],
  ['one point o five', 1.05],
  ['one point two five', 1.25],
  ['one point zero twenty five', 1.025],
  ['won point ate', 1.8],
  ['thirty to', 32],
  ['thirty 2', 32],
  ['30 cm', 30],
  ['a hundred', 100],
  ['hundred five', 105],
  ['one thousand two hundred and five', 1205],
  ['zero', 0],
])('%j is %p', (transcript, expected) => {
  expect(parseSpokenNumber(transcript)).toBe(expected);
});

test.each([
  '',
  'oh',
  'point',
  'metres',
  'two point',
  'minus two',
  '-2',
  '2-5',
  '2:30',
  '30 2',
  '2, 5',
  '2.5 3',
  '2.5.1',
  '1,250',
  '1e3',
  '2/3',
  'one twenty',
  'twenty thirty',
  'twenty twelve',
  'twenty to thirty',
  'two or three',
  'two and',
  'hundred hundred',
  'one hundred and',
  'two point five and a half',
  'twenty one half',
  'twenty three quarters',
  'two metres fifty',
  'six feet',
  "4'",
  "6'2",
  '6’2”',
  '2²',
  'not two',
  'constructor',
])('%j is not exactly one number', (transcript) => {
  expect(parseSpokenNumber(transcript)).toBeNull();
});

test.each([
  ['twenty centimetres', 'm', 0.2],
  ['115 cm', 'm', 1.15],
  ['point two nine metres', 'cm', 29],
  ['thirty', 'cm', 30],
])('%j in a field of %s is %p', (transcript, unit, expected) => {
  expect(parseSpokenNumber(transcript, unit)).toBe(expected);
});

test('every spelled decimal parses to its value', () => {
  const digits = fc.array(fc.nat(9), { minLength: 1, maxLength: 3 });
  const separator = fc.constantFrom('point', 'comma');
  fc.assert(
    fc.property(fc.nat(999), separator, digits, (whole, separatorWord, decimals) => {
      const words = [spellInteger(whole), separatorWord, ...decimals.map(spellInteger)];
      expect(parseSpokenNumber(words.join(' '))).toBe(Number(`${whole}.${decimals.join('')}`));
    }),
    PROPERTY_OPTIONS,
  );
});

test('two numerals never merge into one number', () => {
  fc.assert(
    fc.property(fc.nat(300), fc.nat(300), (first, second) => {
      expect(parseSpokenNumber(`${first} ${second}`)).toBeNull();
    }),
    PROPERTY_OPTIONS,
  );
});

test('any text gives null or a finite non-negative number', () => {
  const word = fc.constantFrom(
    ...ONES,
    ...TENS,
    'point',
    'and',
    'a',
    'half',
    'hundred',
    'm',
    '2,5',
  );
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(word).map((words) => words.join(' ')),
  );
  fc.assert(
    fc.property(text, (transcript) => {
      const value = parseSpokenNumber(transcript, 'm');
      expect(value === null || (Number.isFinite(value) && value >= 0)).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});
