import { parseDecimal } from '../decimal';
import { isIntegerWord, parseDigitWords, parseIntegerWords } from './integerWords';

const DECIMAL_SEPARATORS = new Set(['point', 'points', 'comma', 'dot', 'decimal']);
/** English recognizers write "one thousand two hundred" as "1,200", which also reads as 1.2. */
const THOUSANDS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;
const FRACTION_VALUES = new Map([
  ['half', 0.5],
  ['a half', 0.5],
  ['one half', 0.5],
  ['1/2', 0.5],
  ['a 1/2', 0.5],
  ['quarter', 0.25],
  ['a quarter', 0.25],
  ['one quarter', 0.25],
  ['1/4', 0.25],
  ['three quarters', 0.75],
  ['3/4', 0.75],
]);
/** "two and a half" or "2 1/2". Without "and", "twenty one half" could be 20.5 or 21.5. */
const MIXED_NUMBER_PATTERNS = [/^(.+) and (.+)$/, /^(.+) (\d\/\d)$/];

function parseFractionWords(words: readonly string[]): number | null {
  // "half a metre" and "three quarters of a metre" arrive here without their unit.
  const text = words.join(' ').replace(/( of)? a$/, '');
  const match = MIXED_NUMBER_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  const [, wholeText = '0', fractionText = text] = match ?? [];
  const whole = parseIntegerWords(wholeText.split(' '));
  const fraction = FRACTION_VALUES.get(fractionText);
  return whole === null || fraction === undefined ? null : whole + fraction;
}

function parseDecimalWords(words: readonly string[], separatorIndex: number): number | null {
  // The letter "o" is how recognizers often spell a spoken "oh".
  const digitWords = words.map((word) => (word === 'o' ? 'oh' : word));
  const wholeWords = digitWords.slice(0, separatorIndex);
  const whole = ['', 'oh'].includes(wholeWords.join(' ')) ? 0 : parseIntegerWords(wholeWords);
  const decimals = parseDigitWords(digitWords.slice(separatorIndex + 1));
  return whole === null || decimals === null ? null : Number(`${whole}.${decimals}`);
}

/** Returns the number if `words` are exactly one non-negative number, and otherwise `null`. */
export function parseNumberWords(words: readonly string[]): number | null {
  const [first = ''] = words;
  if (words.length === 1 && /^\d{1,9}[.,]\d+$/.test(first)) {
    return THOUSANDS_PATTERN.test(first) ? null : parseDecimal(first);
  }
  const separatorIndex = words.findIndex((word) => DECIMAL_SEPARATORS.has(word));
  if (separatorIndex >= 0) return parseDecimalWords(words, separatorIndex);
  return parseIntegerWords(words) ?? parseFractionWords(words);
}

function isNumberWord(word: string): boolean {
  return /^\d/.test(word) || isIntegerWord(word) || DECIMAL_SEPARATORS.has(word);
}

/** Returns whether `words` hold number words that do not form one number, as "two five" does. */
export function hasAmbiguousNumber(words: readonly string[]): boolean {
  const numberWords = words.filter(isNumberWord);
  return numberWords.length > 0 && parseNumberWords(numberWords) === null;
}
