import { getPresetRange, setRangeEnd } from './reportFilter';

test.each([
  ['today', '2027-01-10', '2027-01-10', '2027-01-10'],
  ['thisWeek', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['lastMonth', '2027-01-10', '2026-12-01', '2026-12-31'],
  ['thisYear', '2027-06-15', '2027-01-01', '2027-12-31'],
])('%s on %s is %s to %s', (preset, today, firstDay, lastDay) => {
  expect(getPresetRange(preset, today)).toEqual({ firstDay, lastDay });
});

describe('setRangeEnd', () => {
  const range = { firstDay: '2027-01-10', lastDay: '2027-01-20' };

  test('keeps the other end', () => {
    expect(setRangeEnd(range, 'firstDay', '2027-01-05')).toEqual({
      firstDay: '2027-01-05',
      lastDay: '2027-01-20',
    });
  });

  test('moves the other end if the two would cross', () => {
    expect(setRangeEnd(range, 'lastDay', '2027-01-05')).toEqual({
      firstDay: '2027-01-05',
      lastDay: '2027-01-05',
    });
  });
});
