import { readProfile, type Aged } from '@dogear/domain';
import { useAnswer } from './use-answer';
import { useToday } from './use-today';

/** What the answer sheet's age or birth date reads as. */
export function useTypedAge(): Aged {
  const answers = { ageText: useAnswer('ageText'), bornAbout: useAnswer('bornAbout') };
  const { ageText = null, birthDate = null } = readProfile(answers, useToday()).profile;
  return { ageText, birthDate };
}
