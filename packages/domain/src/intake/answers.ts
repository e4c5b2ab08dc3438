import type { z } from 'zod';
import type { Day } from '../common/day.ts';
import type { FieldErrors } from '../common/refusal.ts';
import { readTypedDay } from '../common/typed-day.ts';
import { ageTextSchema, estimateBirthDate } from '../dogs/age.ts';
import type { RawAnswers } from './progress.ts';

/** Reads answers one by one. One that its schema refuses reads as undefined, and is named in `errors`. */
export function answerReader(answers: RawAnswers) {
  const errors: FieldErrors = {};
  function read<Value>(key: string, schema: z.ZodType<Value>): Value | undefined {
    const { data, error } = schema.safeParse(answers[key] ?? '');
    if (error?.issues[0]) errors[key] = error.issues[0].message;
    return data;
  }
  return { read, errors };
}

/** The choice that an answer names, or null where none is made. */
export const chosenFrom = <Choice extends string>(choices: readonly Choice[], answer?: string) =>
  choices.find((choice) => choice === answer) ?? null;

/** Ties an age, or a word like `yesterday`, to the day it is typed, so that it means the same next week. */
export function pinnedTo(today: Day, changed: RawAnswers): RawAnswers {
  const pinned = { ...changed };
  for (const [key, typed] of Object.entries(changed)) {
    if (key !== 'ageText' && !key.endsWith('Date')) continue;
    const date = readTypedDay(typed, today);
    if ('day' in date && !/\d/.test(typed)) pinned[key] = date.day;
  }
  if (changed.ageText !== undefined) {
    const age = ageTextSchema.safeParse(changed.ageText).data;
    pinned.bornAbout = estimateBirthDate(age ?? '', today) ?? '';
  }
  return pinned;
}

/** What an intake says before anything is typed. */
export const startingAnswers = (today: Day): RawAnswers => ({
  startedOn: today,
  intakeDate: today,
});

export const saysNothing = (answers: RawAnswers) =>
  Object.values(answers).every((answer) => !answer.trim() || answer === answers.startedOn);
