import { string, type StringSchema } from 'yup';

import { parseDecimal } from './decimal';
import { formatNumber } from './format';

export interface DecimalRange {
  /** Inclusive. Without it, the value must be above 0. */
  min?: number;
  max: number;
  unit?: string;
}

/** Returns the message to show if `text` is not a decimal within `range`. */
export function getDecimalError(text: string, range: DecimalRange): string | undefined {
  if (text.trim() === '') return 'Required';
  const value = parseDecimal(text);
  if (value === null) return 'Enter a number, like 1.5';
  const unitSuffix = range.unit ? ` ${range.unit}` : '';
  if (range.min !== undefined && value < range.min) return `At least ${range.min}${unitSuffix}`;
  if (value <= 0) return 'Must be above 0';
  if (value > range.max) return `At most ${range.max}${unitSuffix}`;
  return undefined;
}

export function createDecimalSchema(range: DecimalRange): StringSchema {
  return string().test((text = '', context) => {
    const message = getDecimalError(text, range);
    return message === undefined || context.createError({ message });
  });
}

export function createTextSchema(maxLength: number): StringSchema {
  return string()
    .trim()
    .max(maxLength, `At most ${formatNumber(maxLength)} characters`);
}
