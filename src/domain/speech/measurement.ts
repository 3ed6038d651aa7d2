import Big from 'big.js';

import { parseNumberWords } from './numberWords';
import { createWordIndex } from './words';

export type LengthUnit = 'm' | 'cm';

const CENTIMETRES_PER_UNIT: Record<LengthUnit, number> = { m: 100, cm: 1 };
const UNITS_BY_WORD = createWordIndex({
  m: 'm meter meters metre metres',
  cm: 'cm cms centimeter centimeters centimetre centimetres',
});

/**
 * Parses a number that may name its unit, as in "four metres" or "two metres and a half".
 * @param targetUnit The unit to convert to. Without it, the number is returned as spoken.
 */
export function parseMeasurementWords(
  words: readonly string[],
  targetUnit?: LengthUnit,
): number | null {
  const unitIndex = words.findIndex((word) => UNITS_BY_WORD.has(word));
  const spokenUnit = UNITS_BY_WORD.get(words[unitIndex] ?? '');
  if (spokenUnit === undefined) return parseNumberWords(words);

  const trailingWords = words.slice(unitIndex + 1);
  if (!['', 'and a half'].includes(trailingWords.join(' '))) return null;
  const leadingWords = words.slice(0, unitIndex);
  const numberWords = leadingWords.join(' ') === 'a' ? ['one'] : leadingWords;
  const value = parseNumberWords([...numberWords, ...trailingWords]);
  if (value === null || targetUnit === undefined) return value;
  return convertLength(value, spokenUnit === 'm' ? 'm' : 'cm', targetUnit);
}

function convertLength(value: number, sourceUnit: LengthUnit, targetUnit: LengthUnit): number {
  return new Big(value)
    .times(CENTIMETRES_PER_UNIT[sourceUnit])
    .div(CENTIMETRES_PER_UNIT[targetUnit])
    .toNumber();
}
