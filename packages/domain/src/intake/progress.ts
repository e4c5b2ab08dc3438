import { z } from 'zod';
import { limits } from '../common/limits.ts';

export const INTAKE_STEPS = 5;

/** The wizard's answers as typed. They are flat text, so that two phones' answers merge one by one. */
export type RawAnswers = Record<string, string>;

export const fitsInDraft = (answers: RawAnswers) =>
  Object.keys(answers).length <= limits.draftAnswers;
export const tooManyAnswers = `A draft holds at most ${limits.draftAnswers} answers.`;

export const intakeProgressSchema = z.object({
  step: z.int().min(1).max(INTAKE_STEPS),
  answers: z
    .record(z.string().regex(/^[a-zA-Z]\w{0,59}$/), z.string().max(limits.draftAnswerLength))
    .refine(fitsInDraft, tooManyAnswers)
    .describe('Only the answers that changed. The draft keeps its others.'),
});
export type IntakeProgress = z.infer<typeof intakeProgressSchema>;
