import { normalizeText } from '../text';
import { parseSpokenCode } from './parseSpokenCode';
import { createWordIndex, splitWords } from './words';

/** Homophones of pick-list words, and the ways of saying a quality class. */
const CANONICAL_WORDS = createWordIndex({
  1: 'i one won first',
  2: 'ii two to too second',
  3: 'iii three third',
  beech: 'beach',
  cedar: 'seeder',
  debarked: 'debark',
  fir: 'fur for',
  poplar: 'popular',
  scots: 'scotch scott scotts',
});
const IGNORED_WORDS = new Set(['class', 'compartment', '-', ',']);

/** Returns a key that ignores spacing, plurals and homophones. */
function getSpokenKey(text: string): string {
  return splitWords(text.replace(/\b(1st|2nd|3rd)\b/g, (ordinal) => ordinal.charAt(0)))
    .filter((word) => !IGNORED_WORDS.has(word))
    .map((word) => CANONICAL_WORDS.get(word) ?? word)
    .join(' ')
    .replace(/([a-z]) (?=[a-z])/g, '$1')
    .replace(/([a-z]{3})s$/, '$1');
}

/** Returns the one option that `transcript` names, or `null` if it names none or several. */
export function matchSpokenOption(transcript: string, options: readonly string[]): string | null {
  // Each key is tried only if the stricter ones before it match no option.
  for (const getKey of [normalizeText, getSpokenKey, parseSpokenCode]) {
    const key = getKey(transcript);
    const matches = key ? options.filter((option) => getKey(option) === key) : [];
    if (matches.length > 0) return matches.length === 1 ? (matches[0] ?? null) : null;
  }
  return null;
}
