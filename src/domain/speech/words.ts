import { normalizeText } from '../text';

/** Normalization turns these into digits, which must not extend the preceding numeral. */
const NUMERIC_GLYPH = /[¼½¾²³]/g;
const SENTENCE_PUNCTUATION = /^["“\s]+|[.,!?"”\s]+$/g;
const LEADING_FILLER = /^(um|uh|erm?),? /;
/** A numeral with its separators, a run of letters, or any other single character. */
const WORD_PATTERN = /\d+(?:[.,/]\d+)*|[a-z\u00df-\u04ff]+|\S/g;

/** Splits a transcript into lower-case words, numerals and symbols. */
export function splitWords(transcript: string): string[] {
  const text = normalizeText(transcript.replace(NUMERIC_GLYPH, ' $&'))
    .replace(/\u2044/g, '/')
    .replace(SENTENCE_PUNCTUATION, '')
    .replace(LEADING_FILLER, '')
    // An apostrophe after a digit stays, because it is the symbol for feet in 6'2.
    .replace(/([a-z])['’]/g, '$1')
    // A hyphen inside "thirty-two", "2-point-5" or "2-1/2" only joins the parts.
    .replace(/([a-z])-(?=[a-z])|(point)-|-(?=point)/g, '$1$2 ')
    .replace(/(\d)-(?=\d\/\d)/g, '$1 ')
    .replace(/(^|\s)\.(?=\d)/g, ' point ');
  return text.match(WORD_PATTERN) ?? [];
}

/** Indexes spellings by value: `{ 2: 'two to' }` maps both "two" and "to" to `'2'`. */
export function createWordIndex(spellings: Record<string, string>): ReadonlyMap<string, string> {
  return new Map(
    Object.entries(spellings).flatMap(([value, words]) =>
      words.split(' ').map((word) => [word, value] as const),
    ),
  );
}
