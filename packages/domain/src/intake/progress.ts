import { z } from 'zod';
import { limits } from '../common/limits.ts';

export const INTAKE_STEPS = 5;

/** The wizard's answers as typed. They are flat text, so that two phones' answers merge one by one. */
export type RawAnswers = Record<string, string>;

export const fitsInDraft = (answers: RawAnswers) =>
  Object.keys(answers).length <= limits.draftAnswers;
export const tooManyAnswers = `A draft holds at most ${limits.draftAnswers} answers.`;

const answerKeySchema = z.string().regex(/^[a-zA-Z]\w{0,59}$/);
const answersSchema = z
  .record(answerKeySchema, z.string().max(limits.draftAnswerLength))
  .refine(fitsInDraft, tooManyAnswers);

export const intakeProgressSchema = z.object({
  step: z.int().min(1).max(INTAKE_STEPS),
  answers: answersSchema.describe('Only the answers that changed. The draft keeps its others.'),
});
export type IntakeProgress = z.infer<typeof intakeProgressSchema>;

export const seenDraftSchema = z.object({
  answers: answersSchema.describe('The answers that this finish was read from.'),
  changed: z
    .array(answerKeySchema)
    .max(limits.draftAnswers, tooManyAnswers)
    .describe('Those of them that its author changed without saving them to the draft.'),
});
export type SeenDraft = z.infer<typeof seenDraftSchema>;
