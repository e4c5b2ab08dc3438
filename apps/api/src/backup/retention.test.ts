import { addDays, format } from 'date-fns';
import { expect, test } from 'vitest';
import { expiredAmong } from './retention.ts';

const FIRST_NIGHT = new Date(2026, 0, 1, 3);
const backupOn = (takenAt, reason = 'daily') => ({
  name: format(takenAt, 'MM-dd'),
  takenAt,
  reason,
});

function afterNights(nights, others = []) {
  let kept = others;
  for (let night = 0; night < nights; night++) {
    const now = addDays(FIRST_NIGHT, night);
    kept = [backupOn(now), ...kept];
    const expired = expiredAmong(kept, now);
    kept = kept.filter((backup) => !expired.includes(backup));
  }
  return kept;
}

test('nightly backups settle at the last seven days and the four Sundays before them', () => {
  expect(afterNights(90).map(({ name }) => name)).toEqual([
    ...['03-31', '03-30', '03-29', '03-28', '03-27', '03-26', '03-25'],
    ...['03-22', '03-15', '03-08', '03-01'],
  ]);
});

test('a server that was off for a year keeps its history', () => {
  const now = addDays(FIRST_NIGHT, 455);
  const expired = expiredAmong([backupOn(now), ...afterNights(90)], now);
  expect(expired.map(({ name }) => name)).toEqual(['03-25']);
});

test('a manual backup lasts four weeks, and one kept aside lasts until it is deleted', () => {
  const others = ['manual', 'before-restore', 'before-upgrade'];
  const left = (nights) =>
    afterNights(
      nights,
      others.map((reason) => backupOn(FIRST_NIGHT, reason)),
    )
      .map(({ reason }) => reason)
      .filter((reason) => reason !== 'daily');
  expect(left(29)).toEqual(others);
  expect(left(30)).toEqual(['before-restore', 'before-upgrade']);
});
