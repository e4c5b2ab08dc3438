import { derivedId, type Day, type Sex } from '@dogear/domain';
import { sumBy } from 'es-toolkit/math';
import type { Entry, Profile } from '../sample/calls.ts';
import { seededDice } from '../sample/dice.ts';
import { samplePerson } from '../sample/people.ts';
import { sampleBackground } from '../sample/profiles.ts';
import {
  daysBefore,
  firstVisit,
  heartwormCourse,
  heartwormTest,
  monthlyDoses,
  type Course,
} from '../sample/records.ts';
import { Story } from '../sample/story.ts';
import { builds, coats, type Look } from './pictures/looks.ts';

const breeds = {
  'Labrador Retriever': builds.retriever,
  'Lab mix': builds.retriever,
  'Pit Bull mix': builds.bully,
  'Boxer mix': builds.bully,
  'German Shepherd': builds.shepherd,
  'Cattle Dog': builds.shepherd,
  'Siberian Husky': builds.shepherd,
  Beagle: builds.hound,
  Coonhound: builds.hound,
  Dachshund: builds.hound,
  Chihuahua: builds.toy,
  'Corgi mix': builds.toy,
  'Border Collie': builds.collie,
  'Rat Terrier': builds.collie,
  'Terrier mix': builds.terrier,
  'Poodle mix': builds.woolly,
  'Great Pyrenees': builds.woolly,
};

export type Identity = [
  name: string,
  sex: Sex,
  breed: keyof typeof breeds,
  coat: keyof typeof coats,
  ageOnArrival: string,
  weightLb: number,
];

interface Particulars {
  /** A treatment under way. Without it or `tests`, the dog tested negative on arrival. */
  course?: Omit<Course, 'nextDue'> & { dueInDays: number };
  tests?: Entry[];
  lastPreventativeDaysAgo?: number;
  /** In place of the usual first visit and monthly preventative. */
  care?: Entry[];
  moreRecords?: Entry[];
  profile?: Partial<Profile>;
}

export const demoId = (name: string) => derivedId('demo', name);

/** Makes the demo's dogs, and remembers what each one looks like. */
export function createCast(today: Day) {
  const dice = seededDice(1);
  const looks = new Map<string, Look>();

  function arrives(daysAgo: number, identity: Identity, particulars: Particulars = {}): Story {
    const [name, sex, breed, coatName, ageText, weightLb] = identity;
    const id = demoId(name);
    const coat = coats[coatName];
    const arrived = daysBefore(today, daysAgo);
    const { course, lastPreventativeDaysAgo = Math.min(daysAgo, 9) } = particulars;
    const doses = Math.min(6, 1 + Math.floor((daysAgo - lastPreventativeDaysAgo) / 31));
    const {
      tests = course
        ? heartwormCourse(id, { ...course, nextDue: daysBefore(today, -course.dueInDays) })
        : [heartwormTest('negative', arrived)],
      care = [
        ...firstVisit(arrived, dice.digits(5)),
        ...monthlyDoses('Heartgard', daysBefore(today, lastPreventativeDaysAgo), doses),
      ],
      moreRecords = [],
    } = particulars;

    const seed = sumBy([...name], (letter) => letter.charCodeAt(0) ** 2);
    looks.set(id, { build: breeds[breed], coat, puppy: ageText.endsWith('weeks'), seed });
    const who = { name, sex, breed, ageText, weightLb, color: coat.color, sharedToNetwork: true };
    const profile = { ...sampleBackground(dice), ...who, ...particulars.profile };
    return new Story({ id, today, daysAgo, profile, records: [...tests, ...care, ...moreRecords] });
  }

  return {
    looks,
    arrives,
    someone: () => samplePerson(dice),
    ago: (days: number) => daysBefore(today, days),
  };
}

export type Cast = ReturnType<typeof createCast>;
