import type { Tally } from '../records';
import { compareKeys } from '../text';

/** Orders tallies from the latest to the earliest, equally on every device. */
export function compareTalliesByRecency(first: Tally, second: Tally): number {
  return second.measuredAt - first.measuredAt || compareKeys(first.id, second.id);
}
