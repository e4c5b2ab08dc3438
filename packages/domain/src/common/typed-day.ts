import { z } from 'zod';
import { addSpan, daySchema, futureDayMessage, type Day } from './day.ts';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const NAME = '(?<month>[a-z]{3,})';
const DAY = '(?<day>\\d{1,2})';
const YEAR = '(?<year>\\d{4}|\\d{2})';
const SPELLINGS = [
  `(?<year>\\d{4}) (?<month>\\d{1,2}) ${DAY}`,
  `(?<month>\\d{1,2}) ${DAY}(?: ${YEAR})?`,
  '(?<year>20\\d{2})(?<month>\\d{2})(?<day>\\d{2})',
  `(?<month>\\d{2})(?<day>\\d{2})${YEAR}`,
  `${NAME} ?${DAY}(?: ${YEAR})?`,
  `${DAY} ?${NAME}(?: ?${YEAR})?`,
].map((spelling) => new RegExp(`^${spelling}$`));

export type DayReading = { day: Day } | { error: string };

/** Reads a date as people in the United States write it: numbers are month first. */
export function readTypedDay(typed: string, today: Day): DayReading {
  const text = typed
    .toLowerCase()
    .replace(/(\d)(st|nd|rd|th)\b/g, '$1')
    .replace(/[\s,./‐-―-]+/g, ' ')
    .trim()
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]* /, '');
  if (text === 'today') return { day: today };
  if (text === 'yesterday') return { day: addSpan(today, { days: -1 }) };
  if (text === 'tomorrow') return { day: addSpan(today, { days: 1 }) };

  const parts = SPELLINGS.map((spelling) => spelling.exec(text)?.groups).find(Boolean);
  const { year, month: monthText = '?', day = '' } = parts ?? {};
  const month = Number(monthText) || MONTHS.findIndex((name) => name.startsWith(monthText)) + 1;
  if (!month) return { error: 'Write the date as month/day/year, such as 3/14/2026.' };
  if (month > 12) return { error: 'Put the month first, such as 3/14/2026.' };
  if (!year) return { error: 'Add the year, such as 3/14/2026.' };

  const twoDigits = (part: string | number) => String(part).padStart(2, '0');
  const read = daySchema.safeParse(
    `${year.padStart(4, '20')}-${twoDigits(month)}-${twoDigits(day)}`,
  );
  return read.success
    ? { day: read.data }
    : { error: z.flattenError(read.error).formErrors.join(' ') };
}

/** The longest real wait is a rabies shot's three years. A mistyped year would silence an alert. */
const YEARS_AHEAD = 5;

export interface TypedDayOptions {
  allowFuture?: boolean;
}

/** A form's date field that may be left empty. */
export const optionalTypedDay = (today: Day, { allowFuture }: TypedDayOptions = {}) =>
  z.string().transform((typed, context): Day | null => {
    if (!typed.trim()) return null;
    const read = readTypedDay(typed, today);
    const [latest, tooLate] = allowFuture
      ? [
          addSpan(today, { years: YEARS_AHEAD }),
          `That is over ${YEARS_AHEAD} years away. Check the year.`,
        ]
      : [today, futureDayMessage];
    if ('day' in read && read.day <= latest) return read.day;
    context.addIssue('error' in read ? read.error : tooLate);
    return z.NEVER;
  });

/** A form's date field that must be filled in. */
export const typedDay = (today: Day, options?: TypedDayOptions) =>
  optionalTypedDay(today, options).pipe(daySchema);
