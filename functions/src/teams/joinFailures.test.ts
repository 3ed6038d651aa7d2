import { listRecentFailures } from './joinFailures';

const HOUR_MS = 3_600_000;

test('a failure counts until exactly one hour has passed', () => {
  expect(listRecentFailures([0, 1], HOUR_MS)).toEqual([1]);
});
