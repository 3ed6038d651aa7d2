import { hasAmbiguousNumber } from './numberWords';
import { splitWords } from './words';

interface Interpretation<T> {
  /** The transcript that gave `value`, or the most likely one if `value` is `null`. */
  transcript: string;
  value: T | null;
}

/**
 * Parses a recognizer's alternatives, the most likely first. The others count only if the first
 * holds a misheard word, and only if all of them that parse agree. They never settle an ambiguous
 * number: "two five" stays unparsed even if "25" is an alternative. Nor may they have fewer words:
 * "larch 32" does not become "32".
 */
export function interpretTranscripts<T>(
  [best, ...others]: readonly [string, ...string[]],
  parseTranscript: (transcript: string) => T | null,
): Interpretation<T> {
  const bestInterpretation = { transcript: best, value: parseTranscript(best) };
  const bestWords = splitWords(best);
  if (bestInterpretation.value !== null || hasAmbiguousNumber(bestWords)) return bestInterpretation;

  const candidates = others
    .filter((transcript) => splitWords(transcript).length >= bestWords.length)
    .map((transcript) => ({ transcript, value: parseTranscript(transcript) }))
    .filter(({ value }) => value !== null);
  const distinctValues = new Set(candidates.map(({ value }) => JSON.stringify(value)));
  return distinctValues.size === 1 && candidates[0] ? candidates[0] : bestInterpretation;
}
