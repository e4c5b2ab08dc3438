import type { Day } from '../common/day.ts';
import type { FieldErrors } from '../common/refusal.ts';
import type { ProfilePatch } from '../dogs/dog-inputs.ts';
import type { RecordEntry } from '../medical/record-inputs.ts';
import { chosenFrom } from './answers.ts';
import { answersOfHistory, readHistory } from './history-answers.ts';
import { answersOfProfile, profileQuestions, readProfile } from './profile-answers.ts';
import type { RawAnswers } from './progress.ts';

export const intakeSteps = ['identity', 'source', 'medical', 'behavior', 'photos'] as const;
export type IntakeStep = (typeof intakeSteps)[number];

/** The number of the step that asks for an answer. */
export function stepAsking(key: string): number {
  const step = intakeSteps.find((name) => chosenFrom(profileQuestions[name], key)) ?? 'medical';
  return intakeSteps.indexOf(step) + 1;
}

const inStepOrder = (errors: FieldErrors): FieldErrors =>
  Object.fromEntries(Object.entries(errors).sort(([a], [b]) => stepAsking(a) - stepAsking(b)));

/** The dog and the records that a draft's answers describe, and what is wrong with any of them. */
export function readIntake(dogId: string, answers: RawAnswers, today: Day) {
  const { profile, errors } = readProfile(answers, today);
  const { intakeDate = today, birthDate = null } = profile;
  const medical = readHistory(answers, { id: dogId, intakeDate, birthDate }, today);
  return {
    profile,
    history: medical.history,
    records: Object.values(medical.history),
    errors: inStepOrder({ ...errors, ...medical.errors }),
  };
}
export type IntakeReading = ReturnType<typeof readIntake>;

/** The answers behind a finish that the server refused, so that it can be mended in the wizard. */
export const answersOfFinish = (
  dogId: string,
  { records = [], ...profile }: ProfilePatch & { records?: RecordEntry[] },
): RawAnswers => ({ ...answersOfProfile(profile), ...answersOfHistory(dogId, records) });
