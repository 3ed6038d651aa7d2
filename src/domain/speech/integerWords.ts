import { createWordIndex } from './words';

/** Includes the homophones that recognizers return for a lone digit. */
const NUMERALS_BY_WORD = createWordIndex({
  0: 'zero nought naught',
  1: 'one won',
  2: 'two to too',
  3: 'three',
  4: 'four for fore',
  5: 'five',
  6: 'six',
  7: 'seven',
  8: 'eight ate',
  9: 'nine',
  10: 'ten',
  11: 'eleven',
  12: 'twelve',
  13: 'thirteen',
  14: 'fourteen',
  15: 'fifteen',
  16: 'sixteen',
  17: 'seventeen',
  18: 'eighteen',
  19: 'nineteen',
  20: 'twenty',
  30: 'thirty',
  40: 'forty fourty',
  50: 'fifty',
  60: 'sixty',
  70: 'seventy',
  80: 'eighty',
  90: 'ninety',
});

const SCALES = [
  { word: 'thousand', value: 1000 },
  { word: 'hundred', value: 100 },
];
const INTEGER_PATTERN = /^\d{1,9}$/;

function getNumeral(word: string): string | undefined {
  return INTEGER_PATTERN.test(word) ? word : NUMERALS_BY_WORD.get(word);
}

export function isIntegerWord(word: string): boolean {
  return getNumeral(word) !== undefined || SCALES.some((scale) => scale.word === word);
}

/** Returns the digit that `word` names within a sequence of digits, where "oh" is zero. */
export function getDigit(word: string): string | undefined {
  const numeral = word === 'oh' ? '0' : getNumeral(word);
  return numeral?.length === 1 ? numeral : undefined;
}

function parseUnscaledInteger(words: readonly string[]): number | null {
  const [first, second] = words.map(getNumeral);
  if (first === undefined) return null;
  if (words.length === 1) return Number(first);
  // "30 2" is two numerals; a recognizer that heard thirty-two writes "32".
  const isCompound =
    words.length === 2 &&
    /^[2-9]0$/.test(first) &&
    /^[1-9]$/.test(second ?? '') &&
    !words.every((word) => INTEGER_PATTERN.test(word));
  return isCompound ? Number(first) + Number(second) : null;
}

/** Parses exactly one whole number, such as "32" or "a hundred and twenty". */
export function parseIntegerWords(words: readonly string[]): number | null {
  const scale = SCALES.find(({ word }) => words.includes(word));
  if (!scale) return parseUnscaledInteger(words);

  const scaleIndex = words.indexOf(scale.word);
  const leadingWords = words.slice(0, scaleIndex);
  const trailingWords = words.slice(scaleIndex + 1);
  const isImplicitOne = ['', 'a'].includes(leadingWords.join(' '));
  const multiplier = isImplicitOne ? 1 : parseIntegerWords(leadingWords);
  if (!multiplier || multiplier >= scale.value) return null;
  if (trailingWords.length === 0) return multiplier * scale.value;

  const remainder = parseIntegerWords(trailingWords.slice(trailingWords[0] === 'and' ? 1 : 0));
  return remainder && remainder < scale.value ? multiplier * scale.value + remainder : null;
}

/** Parses digits that keep their leading zeros: "oh five", "one one two", "twenty five", "007". */
export function parseDigitWords(words: readonly string[]): string | null {
  const [first, ...others] = words;
  if (first === undefined) return null;
  if (others.length === 0 && INTEGER_PATTERN.test(first)) return first;

  const digits = words.map(getDigit);
  if (digits.every((digit) => digit !== undefined)) return digits.join('');
  if (digits[0] !== '0') return parseIntegerWords(words)?.toString() ?? null;

  const digitsAfterZero = parseDigitWords(others);
  return digitsAfterZero === null ? null : `0${digitsAfterZero}`;
}
