import { dateOf, type Day, type Instant } from '@dogear/domain';
import { format } from 'date-fns/format';
import { memoize } from 'es-toolkit/function';

/** `Jan 7, 2027`, which date fields also read back. */
export const spellDay = memoize((day: Day) => format(dateOf(day), 'MMM d, yyyy'));

export const spellInstant = (instant: Instant) => format(instant, 'MMM d, yyyy, h:mm a');
