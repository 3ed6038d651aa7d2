import { parseMeasurementWords, type LengthUnit } from './speech/measurement';
import { splitWords } from './speech/words';

/**
 * Returns the one non-negative number in an English transcript, or `null` if the transcript is
 * ambiguous or holds anything else.
 * @param targetUnit If given, a number spoken in another unit is converted to it.
 */
export function parseSpokenNumber(transcript: string, targetUnit?: LengthUnit): number | null {
  return parseMeasurementWords(splitWords(transcript), targetUnit);
}
