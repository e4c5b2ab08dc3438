import { futureDayMessage, type Day } from '../common/day.ts';
import { invalidFields } from '../common/refusal.ts';

const PAST_ONLY = new Set(['date', 'birthDate', 'intakeDate', 'applicationDate', 'adoptedDate']);
const NESTED = /^(leavingAdopted|records|\d+)$/;

function futurePaths(body: object, latestDay: Day): string[] {
  return Object.entries(body).flatMap(([field, value]: [string, unknown]) => {
    if (typeof value === 'string') return PAST_ONLY.has(field) && value > latestDay ? [field] : [];
    if (!value || !NESTED.test(field)) return [];
    return futurePaths(value, latestDay).map((path) => `${field}.${path}`);
  });
}

/** No date in a dog's file may be in the future, except a due date. */
export function refuseFutureDays(body: object, latestDay: Day): void {
  const paths = futurePaths(body, latestDay);
  if (paths.length > 0) {
    throw invalidFields(Object.fromEntries(paths.map((path) => [path, futureDayMessage])));
  }
}
