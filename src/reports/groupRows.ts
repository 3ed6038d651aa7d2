import { normalizeText, sortNaturally } from '@/domain/text';

import type { RowGroup } from './reportTable';

/** Groups `rows` in natural order. Spellings that differ only in case or spacing share a group. */
export function groupRows<Row>(
  rows: readonly Row[],
  getTitle: (row: Row) => string,
): RowGroup<Row>[] {
  const groupsByKey = new Map<string, RowGroup<Row>>();
  // Normalizing is slow on Hermes, so each spelling is normalized once.
  const groupsBySpelling = new Map<string, RowGroup<Row>>();
  for (const row of rows) {
    const title = getTitle(row);
    let group = groupsBySpelling.get(title);
    if (!group) {
      const key = normalizeText(title);
      group = groupsByKey.get(key) ?? { title, rows: [] };
      // The least spelling is the title, so that it does not depend on the order of `rows`.
      if (title < group.title) group.title = title;
      groupsByKey.set(key, group);
      groupsBySpelling.set(title, group);
    }
    group.rows.push(row);
  }
  return sortNaturally(groupsByKey.values(), ({ title }) => title);
}
