import {
  ageOn,
  type Aged,
  type Day,
  type DogFilter,
  type DogSummary,
  type Sex,
  type Standing,
} from '@dogear/domain';
import { t } from '@/lib/i18n';
import { spellDay } from './dates';

/** Facts on one line, with dots between those that are known. */
export const dotted = (...facts: (string | null | undefined | false)[]) =>
  facts.filter(Boolean).join(' · ');

export function spellAge(dog: Aged, today: Day): string | null {
  const age = ageOn(dog, today);
  if (!age) return dog.ageText;
  const value = t(`dogs.age.${age.unit}`, { count: age.count });
  return age.estimated ? t('dogs.about', { value }) : value;
}

export function spellBirthDate(dog: Aged) {
  if (!dog.birthDate) return null;
  const value = spellDay(dog.birthDate);
  return ageOn(dog, dog.birthDate)?.estimated ? t('dogs.about', { value }) : value;
}

export const spellWeight = (weightLb: number | null) =>
  weightLb === null ? null : t('dogs.pounds', { weight: weightLb });

export const spellSex = (sex: Sex) => (sex === 'unknown' ? null : t(`dogs.sex.${sex}`));

export const shownStatus = (dog: Standing): DogFilter => (dog.closed ? 'Closed' : dog.status);

export const dogFacts = (dog: Aged & { breed: string; sex: Sex }, today: Day) =>
  dotted(dog.breed, spellSex(dog.sex), spellAge(dog, today));

/** The line under a dog's name in a list. */
export function dogSubtitle(dog: DogSummary, today: Day): string {
  if (dog.closed) return dotted(t(`dogs.closure.${dog.closed.kind}`), spellDay(dog.closed.date));
  if (dog.adoptedDate) {
    const day = spellDay(dog.adoptedDate);
    return dog.adopterName
      ? t('dogs.adoptedBy', { name: dog.adopterName, day })
      : t('dogs.adoptedOn', { day });
  }
  return dogFacts(dog, today) || t('dogs.takenIn', { day: spellDay(dog.intakeDate) });
}
