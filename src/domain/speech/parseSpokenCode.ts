import { getDigit, isIntegerWord, parseDigitWords } from './integerWords';
import { createWordIndex, splitWords } from './words';

/** Letter names as recognizers spell them, and the NATO alphabet. */
const LETTERS_BY_WORD = createWordIndex({
  A: 'ay alpha alfa',
  B: 'be bee bravo',
  C: 'see sea charlie',
  D: 'dee delta',
  E: 'echo',
  F: 'ef foxtrot',
  G: 'gee golf',
  H: 'aitch hotel',
  I: 'eye india',
  J: 'jay juliet',
  K: 'kay kilo',
  L: 'el lima',
  M: 'em mike',
  N: 'en november',
  O: 'oscar',
  P: 'pea pee papa',
  Q: 'cue queue quebec',
  R: 'are romeo',
  S: 'sierra',
  T: 'tea tee tango',
  U: 'you uniform',
  V: 'vee victor',
  W: 'whiskey',
  X: 'ex xray',
  Y: 'why yankee',
  Z: 'zed zee zulu',
});
const SEPARATORS_BY_WORD = createWordIndex({ '-': '- dash hyphen minus', '/': '/ slash stroke' });
/** Recognizers write spelled letters, such as "AB", in upper case. */
const INITIALISM_PATTERN = /\b[A-Z]{2,4}(?![A-Za-z])/g;
const CODE_PATTERN = /^(?=.*\d)[A-Z\d]+([-/][A-Z\d]+)*$/;
const FIELD_NAME_PATTERN = /^\s*(stack number|stack|number)\s/i;
/** Recognizers punctuate the pause after a letter, as in "A. 12". */
const LETTER_PUNCTUATION_PATTERN = /([a-z])[.,](?=\s)/gi;
/** "a hundred and five" is 105 or A-105, and "A o five" is AO-5 or A-05. */
const AMBIGUOUS_PHRASE_PATTERN = /\ba (hundred|thousand)\b| o\b/;

/** Splits a transcript into the words of the code. An "o" between two numbers is a zero. */
function splitCodeWords(transcript: string): string[] {
  const words = splitWords(
    transcript
      .replace(FIELD_NAME_PATTERN, '')
      .replace(LETTER_PUNCTUATION_PATTERN, '$1')
      .replace(/\//g, ' / '),
  );
  const isNumberAt = (index: number): boolean => isIntegerWord(words[index] ?? '');
  return words.map((word, index) =>
    word === 'o' && isNumberAt(index - 1) && isNumberAt(index + 1) ? 'oh' : word,
  );
}

function isDigitsWord(word: string, previousWord: string | undefined): boolean {
  if (word === 'and') return previousWord === 'hundred' || previousWord === 'thousand';
  return isIntegerWord(word) || getDigit(word) !== undefined;
}

/** Groups adjacent number words, and leaves every other word in a group of its own. */
function groupWords(words: readonly string[]): { isNumber: boolean; words: string[] }[] {
  const groups: { isNumber: boolean; words: string[] }[] = [];
  words.forEach((word, index) => {
    const isNumber = isDigitsWord(word, words[index - 1]);
    const lastGroup = groups.at(-1);
    if (isNumber && lastGroup?.isNumber) lastGroup.words.push(word);
    else groups.push({ isNumber, words: [word] });
  });
  return groups;
}

function parseCodeWord(word: string, initialisms: readonly string[]): string | null {
  const letters = word.toUpperCase();
  const isSpelled = /^[A-Z]$/.test(letters) || initialisms.includes(letters);
  return SEPARATORS_BY_WORD.get(word) ?? LETTERS_BY_WORD.get(word) ?? (isSpelled ? letters : null);
}

/** Parses a stack number: "A twelve", "A dash twelve" and "a12" all give "A-12". */
export function parseSpokenCode(transcript: string): string | null {
  const words = splitCodeWords(transcript);
  if (AMBIGUOUS_PHRASE_PATTERN.test(words.join(' '))) return null;

  const initialisms = transcript.match(INITIALISM_PATTERN) ?? [];
  const parts = groupWords(words).map((group) =>
    group.isNumber
      ? parseDigitWords(group.words)
      : parseCodeWord(group.words.join(''), initialisms),
  );
  if (parts.includes(null)) return null;
  const code = parts.join('').replace(/([A-Z])(\d)/g, '$1-$2');
  return CODE_PATTERN.test(code) ? code : null;
}
