import { matchSpokenOption } from './matchSpokenOption';
import { parseMeasurementWords } from './measurement';
import { splitWords } from './words';

type TallyCommand =
  /** A `null` species means the selected one. */
  | { type: 'countTree'; species: string | null; diameterCm: number }
  | { type: 'selectSpecies'; species: string }
  | { type: 'undo' }
  | { type: 'stop' };

const UNDO_PATTERN = /^(undo|un do|undue)( that| last)?$/;
const STOP_PATTERN = /^stop( listening)?$/;

/** Parses "pine thirty-two", "thirty", "pine", "undo" or "stop". */
export function parseTallyCommand(
  transcript: string,
  speciesOptions: readonly string[],
): TallyCommand | null {
  const words = splitWords(transcript);
  const phrase = words.join(' ');
  if (UNDO_PATTERN.test(phrase)) return { type: 'undo' };
  if (STOP_PATTERN.test(phrase)) return { type: 'stop' };

  for (let diameterIndex = 0; diameterIndex < words.length; diameterIndex += 1) {
    const diameterCm = parseMeasurementWords(words.slice(diameterIndex), 'cm');
    if (diameterCm === null) continue;
    if (diameterIndex === 0) return { type: 'countTree', species: null, diameterCm };
    const species = matchSpokenOption(words.slice(0, diameterIndex).join(' '), speciesOptions);
    if (species !== null) return { type: 'countTree', species, diameterCm };
  }
  const species = matchSpokenOption(phrase, speciesOptions);
  return species === null ? null : { type: 'selectSpecies', species };
}
