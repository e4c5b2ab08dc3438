import { memoize } from 'es-toolkit/function';
import { pick } from 'es-toolkit/object';
import { z } from 'zod';
import { dayOf, daysBetween, daySchema, type Day } from '../common/day.ts';
import { isBlank } from '../common/last-write.ts';
import { limits } from '../common/limits.ts';
import { plainText } from '../common/text.ts';
import { readTypedDay, typedDay } from '../common/typed-day.ts';
import { ageOn, ageTextSchema, estimateBirthDate, type Aged } from '../dogs/age.ts';
import { missingDogName, profileFields, type ProfilePatch } from '../dogs/dog-inputs.ts';
import { forEveryTrait, traits, type Dog } from '../dogs/dog.ts';
import { answerReader } from './answers.ts';
import type { RawAnswers } from './progress.ts';

/** The profile's answers, in the order that the wizard and Edit ask for them. */
export const profileQuestions = {
  identity: ['name', 'breed', 'sex', 'ageText', 'weightLb', 'color', 'microchip'],
  source: ['intakeDate', 'sourceType', 'shelterId', 'sourceNotes'],
  medical: [],
  behavior: [...traits, 'behaviorNotes'],
  photos: ['firstPhotoId'],
} as const;

/** The fields that are each read from the answer of the same name, on any day. */
const plainFields = {
  ...pick(profileFields, [
    'breed',
    'weightLb',
    'color',
    'microchip',
    'shelterId',
    'sourceNotes',
    'behaviorNotes',
  ]),
  name: plainText(limits.dogName),
  sex: profileFields.sex.catch('unknown'),
  sourceType: profileFields.sourceType.catch(null),
  ...forEveryTrait(profileFields.houseTrained.catch('unknown')),
  firstPhotoId: profileFields.firstPhotoId.catch(null),
};

const MEANT_AS_DATE = /\b(19|20)\d\d\b|^\s*\d+(\/\d+|([./-]\d+){2})\s*$/;

// Every keystroke reads the answers, and making a schema costs more than using it.
const pastDay = memoize((today: Day) => typedDay(today));

/** One answer takes an age or a birth date, whichever the user has. */
function ageSchema({ ageText = '', bornAbout }: RawAnswers, today: Day): z.ZodType<Aged> {
  if ('day' in readTypedDay(ageText, today) || MEANT_AS_DATE.test(ageText)) {
    return pastDay(today).transform((birthDate) => ({ birthDate, ageText: null }));
  }
  return ageTextSchema.transform((age) => {
    const estimate = estimateBirthDate(age ?? '', today);
    return {
      ageText: age,
      birthDate: estimate && (daySchema.safeParse(bornAbout).data ?? estimate),
    };
  });
}

/** The fields that are answered and valid. Unanswered ones are left out, so that they overwrite nothing. */
export function readProfile(answers: RawAnswers, today: Day) {
  const { read, errors } = answerReader(answers);
  const profile: ProfilePatch = {};
  if (!answers.name?.trim()) errors.name = missingDogName;
  const schemas = {
    ...plainFields,
    ageText: ageSchema(answers, today),
    intakeDate: pastDay(today),
  };
  for (const key of Object.values(profileQuestions).flat()) {
    const value = key in answers ? read<unknown>(key, schemas[key]) : undefined;
    if (value !== undefined) Object.assign(profile, key === 'ageText' ? value : { [key]: value });
  }
  return { profile, errors };
}

/** The fields of a profile that these answers gave. Age and birth date always travel together. */
export const fieldsFrom = (profile: ProfilePatch, keys: string[]): ProfilePatch =>
  pick(
    profile,
    keys.flatMap((key) =>
      key === 'ageText' || key === 'birthDate' ? ['ageText', 'birthDate'] : key,
    ) as (keyof ProfilePatch)[],
  );

function answersOfAge({ ageText = null, birthDate = null }: ProfilePatch): RawAnswers {
  return birthDate && ageText && ageOn({ ageText, birthDate }, birthDate)?.estimated
    ? { ageText, bornAbout: birthDate }
    : { ageText: birthDate ?? ageText ?? '', bornAbout: '' };
}

/** The answers that read back as this profile. */
export function answersOfProfile(profile: ProfilePatch): RawAnswers {
  const answers = 'ageText' in profile || 'birthDate' in profile ? answersOfAge(profile) : {};
  for (const [field, value] of Object.entries(profile)) {
    if (field in plainFields || field === 'intakeDate') {
      answers[field] = isBlank(value) ? '' : String(value);
    }
  }
  return answers;
}

/** A dog as Edit shows it: an estimated age is the one that it has grown to. */
export function answersToEdit(dog: Dog, today: Day): RawAnswers {
  const age = ageOn(dog, today);
  if (!age?.estimated) return answersOfProfile(dog);
  const ageText = `${age.count} ${age.unit}${age.count === 1 ? '' : 's'}`;
  return answersOfProfile({ ...dog, ageText });
}

/** What an edit really changed. The same value in another spelling is no change. */
export function changedFields(before: RawAnswers, after: RawAnswers, today: Day): ProfilePatch {
  const was = readProfile(before, today).profile;
  const now = readProfile(after, today).profile;
  const fields = Object.keys(now) as (keyof ProfilePatch)[];
  return fieldsFrom(
    now,
    fields.filter((field) => now[field] !== was[field]),
  );
}

/** Step 2 for the next dog. The date carries over only from a dog just entered, as on a group pull. */
export function sameSourceAnswers(dog: Dog, today: Day): RawAnswers {
  const justEntered = daysBetween(dayOf(new Date(dog.createdAt)), today) <= 1;
  return answersOfProfile({
    ...pick(dog, ['sourceType', 'sourceNotes']),
    intakeDate: justEntered ? dog.intakeDate : today,
  });
}
