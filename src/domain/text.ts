const SORT_KEY_DIGIT_COUNT = 20;

/**
 * Returns the key by which stack numbers, compartment codes and pick-list values are compared.
 * Case, surplus spaces and the kind of dash are ignored, and İ, I, ı and i are equal.
 */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[İIı]\u0307?|i\u0307/g, 'i')
    .toLowerCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a key whose code-unit order is the natural order of `text`: A-2 before A-10. */
export function getNaturalSortKey(text: string): string {
  return normalizeText(text).replace(/\d+/g, (digits) =>
    digits.padStart(SORT_KEY_DIGIT_COUNT, '0'),
  );
}

export function compareKeys(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Returns a copy of `items` in the natural order of their text. */
export function sortNaturally<T>(items: Iterable<T>, getText: (item: T) => string): T[] {
  return Array.from(items, (item) => ({ item, key: getNaturalSortKey(getText(item)) }))
    .sort((first, second) => compareKeys(first.key, second.key))
    .map(({ item }) => item);
}

/** Returns the first spelling of each distinct non-empty value, in the order of `values`. */
export function listDistinctValues(values: Iterable<string>): string[] {
  const spellings = new Map<string, string>();
  for (const value of new Set(values)) {
    const key = normalizeText(value);
    if (key !== '' && !spellings.has(key)) spellings.set(key, value);
  }
  return [...spellings.values()];
}
