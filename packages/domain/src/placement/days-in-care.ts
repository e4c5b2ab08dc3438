import { daysBetween, type Day } from '../common/day.ts';
import type { DogFile } from '../dogs/dog-file.ts';
import { closureKinds } from '../dogs/dog.ts';

/** Days with the rescue or its fosters since intake. Time adopted, or with the file closed, is left out. */
export function daysInCare({ dog, history }: DogFile, today: Day): number {
  let total = 0;
  let since: Day | null = dog.intakeDate;
  let closed = false;
  const stayUntil = (day: Day) => (since ? Math.max(0, daysBetween(since, day)) : 0);
  // A dog whose adoption was undone as a mistake never left.
  const wasMistake = (position: number) =>
    history.slice(position).find(({ to }) => to !== 'Adopted')?.reason === 'mistake';

  for (const [position, { reason, to, date }] of history.entries()) {
    if (reason === 'reopened') closed = false;
    else closed ||= closureKinds.some((kind) => kind === reason);
    const away = closed || (to === 'Adopted' && !wasMistake(position));
    if (away) total += stayUntil(date);
    since = away ? null : (since ?? date);
  }
  return total + stayUntil(today);
}
