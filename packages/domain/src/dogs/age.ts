import { differenceInMonths } from 'date-fns/differenceInMonths';
import { withDecimalHalf } from '../common/amount.ts';
import { addSpan, dateOf, daysBetween, type Day } from '../common/day.ts';
import { limits } from '../common/limits.ts';
import { optionalText } from '../common/text.ts';
import type { Dog } from './dog.ts';

// Shelters' own records hold ages of over 30, and those dogs must still go in.
const OLDEST_YEARS = 40;
const DAYS_PER_MONTH = 30;
const WEEKS_SHOWN_AS_WEEKS = 16;

const AGE_PART =
  /(\d+(?:[.,]\d+)?|\.\d+)[\s-]*(years?|yrs?|y[/.]?o|y|months?|mths?|mons?|mos?|m|weeks?|wks?|w|days?|d)(?![a-z])/g;
const FILLER = /-?\b(about|around|approx|approximately|est|and|old)\b|[\s~.,&]/g;
const COUNTS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

const inFigures = (typed: string) =>
  withDecimalHalf(typed.toLowerCase()).replace(/[a-z]+/g, (word) =>
    String(COUNTS.indexOf(word === 'a' ? 'one' : word) + 1 || word),
  );

/** The length of an age such as `9 years 2 months.`, or null for other text such as `senior`. */
function readAgeSpan(typed: string): { months: number; days: number } | null {
  const text = inFigures(typed);
  const parts = [...text.matchAll(AGE_PART)];
  if (parts.length === 0 || text.replace(AGE_PART, ' ').replace(FILLER, '') !== '') return null;

  const total = (initial: string) =>
    parts
      .filter(([, , unit]) => unit?.startsWith(initial))
      .reduce((sum, [, amount = '']) => sum + Number(amount.replace(',', '.')), 0);
  const months = total('y') * 12 + total('m');
  const days = (months % 1) * DAYS_PER_MONTH + total('w') * 7 + total('d');
  return { months: Math.floor(months), days: Math.round(days) };
}

export const ageTextSchema = optionalText(limits.shortText).superRefine((typed, context) => {
  if (typed === null) return;
  const span = readAgeSpan(typed);
  if (/^\d+$/.test(inFigures(typed).replace(FILLER, ''))) {
    context.addIssue(`Add a unit: ${typed} weeks, ${typed} months or ${typed} years.`);
  } else if (span && span.months + span.days / DAYS_PER_MONTH > OLDEST_YEARS * 12) {
    context.addIssue(`That is over ${OLDEST_YEARS} years. Check the number and its unit.`);
  }
});

/** The birth date that an age implies, counted back from the day it was typed. */
export function estimateBirthDate(ageText: string, typedOn: Day): Day | null {
  const span = readAgeSpan(ageText);
  return span && addSpan(typedOn, { months: -span.months, days: -span.days });
}

export interface Aged {
  birthDate: Day | null;
  ageText: string | null;
}

const isEstimate = (ageText: string | null) => ageText !== null && readAgeSpan(ageText) !== null;

/**
 * Keeps the two in step through an edit of `before`: a typed age sets the birth date, a real birth
 * date retires the age, and an estimate goes when the age that it came from does.
 */
export function alignAge<Fields extends Partial<Aged>>(
  fields: Fields,
  typedOn: Day,
  before?: Aged,
): Fields {
  const { birthDate, ageText } = fields;
  if (birthDate) return { ageText: null, ...fields };
  if (birthDate === undefined && ageText === undefined) return fields;

  const oldEstimate = before && isEstimate(before.ageText) ? before.birthDate : null;
  if (oldEstimate && ageText === before?.ageText) return { ...fields, birthDate: oldEstimate };
  const estimate = ageText && estimateBirthDate(ageText, typedOn);
  if (estimate) return { ...fields, birthDate: estimate };
  return oldEstimate ? { ageText: null, ...fields, birthDate: null } : fields;
}

export interface Age {
  count: number;
  unit: 'day' | 'week' | 'month' | 'year';
  /** The birth date was counted back from a typed age, so the age is shown as "about". */
  estimated: boolean;
}

/** A dog's age in the unit that people would say it in, or null with no birth date. */
export function ageOn(
  { birthDate, ageText, closed }: Aged & Partial<Pick<Dog, 'closed'>>,
  on: Day,
): Age | null {
  if (!birthDate) return null;
  const today = closed?.kind === 'died' ? closed.date : on;
  const estimated = isEstimate(ageText);
  const days = Math.max(0, daysBetween(birthDate, today));
  if (days < 14) return { count: days, unit: 'day', estimated };
  const weeks = Math.floor(days / 7);
  if (weeks <= WEEKS_SHOWN_AS_WEEKS) return { count: weeks, unit: 'week', estimated };

  // An estimate rounds to the nearest month; a known birthday counts whole ones.
  const countedTo = estimated ? addSpan(today, { days: DAYS_PER_MONTH / 2 }) : today;
  const months = differenceInMonths(dateOf(countedTo), dateOf(birthDate));
  return months < 24
    ? { count: months, unit: 'month', estimated }
    : { count: Math.floor(months / 12), unit: 'year', estimated };
}
