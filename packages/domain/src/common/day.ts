import { add } from 'date-fns/add';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** A calendar day, `YYYY-MM-DD`. Days compare correctly as text. */
export type Day = string;
/** A moment in UTC, as `toISOString` writes it. Instants compare correctly as text. */
export type Instant = string;

export interface Span {
  years?: number;
  months?: number;
  weeks?: number;
  days?: number;
}

const EARLIEST_DAY = '1980-01-01';
const FARTHEST_DAY = '2100-01-01';
const FASTEST_ZONE_MS = 14 * 60 * 60 * 1000;

export const futureDayMessage = 'This date is in the future. Choose today or earlier.';

/** The day that a moment falls on in this device's time zone. */
export const dayOf = (moment: Date): Day => formatISO(moment, { representation: 'date' });

/** The start of a day in this device's time zone, for calendars and formatters. */
export const dateOf = (day: Day): Date => parseISO(day);

export const utcDayOf = (instant: Instant): Day => instant.slice(0, 10);

/** The latest day that has begun anywhere on earth. */
export const latestDayOnEarth = (now: Instant): Day =>
  utcDayOf(new Date(Date.parse(now) + FASTEST_ZONE_MS).toISOString());

export const addSpan = (day: Day, span: Span): Day => dayOf(add(dateOf(day), span));

export const daysBetween = (from: Day, to: Day): number =>
  differenceInCalendarDays(dateOf(to), dateOf(from));

export const daySchema = z
  .string({ error: 'Enter a date.' })
  .trim()
  .regex(/^\d{4}-\d{2}-\d{2}$/, { error: 'Write the date as YYYY-MM-DD.', abort: true })
  .refine((day) => isValid(dateOf(day)), {
    error: 'That day does not exist. Check the month and the day.',
    abort: true,
  })
  .refine((day) => day >= EARLIEST_DAY && day < FARTHEST_DAY, 'Check the year of this date.')
  .meta({ format: 'date' });

export const instantSchema = z.iso
  .datetime({ offset: true, error: 'Give an ISO instant, such as 2027-01-07T18:30:00Z.' })
  .transform((instant) => new Date(instant).toISOString());
