import { describe, expect, it } from 'vitest';
import { deskWithDog, TODAY } from '../../test/desk.ts';
import {
  ageOn,
  answersOfProfile,
  answersToEdit,
  changedFields,
  knownValues,
  pinnedTo,
  readProfile,
  sameSourceAnswers,
  saysNothing,
  startingAnswers,
  suggesterOf,
} from '../index.ts';

const NEXT_WEEK = '2026-06-22';
const IN_THREE_MONTHS = '2026-09-15';
const typed = (answers, readOn = TODAY) =>
  readProfile(pinnedTo(TODAY, { name: 'Biscuit', ...answers }), readOn);

describe('profile answers', () => {
  it('are read as people type them, and those not given are left out', () => {
    expect(typed({ name: ' Zoé ', weightLb: '19 kg', microchip: '4c21 07 19ab' })).toEqual({
      profile: { name: 'Zoé', weightLb: 41.9, microchip: '4C210719AB' },
      errors: {},
    });
  });

  it.each([
    ['8 weeks', '8 weeks', '2026-04-20'],
    ['1 1/2 years', '1 1/2 years', '2024-12-15'],
    ['9 years 2 months.', '9 years 2 months.', '2017-04-15'],
    ['senior', 'senior', null],
    ['2-3 years', '2-3 years', null],
    ['1.5-2 years', '1.5-2 years', null],
    ['3/14/24', null, '2024-03-14'],
    ['Mar 14, 2024', null, '2024-03-14'],
    ['yesterday', null, '2026-06-14'],
    ['', null, null],
  ])('take “%s” as an age or birth date that is the same next week', (text, ageText, birthDate) => {
    expect(typed({ ageText: text }, NEXT_WEEK).profile).toMatchObject({ ageText, birthDate });
  });

  it.each([
    ['name', ' ', /Enter the dog's name/],
    ['name', 'x'.repeat(61), /at most 60/],
    ['ageText', '3', /Add a unit/],
    ['ageText', '3/14', /Add the year/],
    ['ageText', '2/30/24', /does not exist/],
    ['ageText', 'March 2024', /month\/day\/year/],
    ['ageText', '1/1/2027', /in the future/],
    ['ageText', '99999999999 years', /Check the number/],
    ['weightLb', '300', /between 0 and 250/],
    ['microchip', '12345', /9, 10 or 15 digits/],
    ['intakeDate', '', /Enter a date/],
    ['intakeDate', 'tomorrow', /in the future/],
  ])('say how to mend %s “%s”', (key, text, message) => {
    expect(typed({ [key]: text }).errors).toEqual({ [key]: expect.stringMatching(message) });
  });

  it('keep the day that the intake was started or “today” was typed', () => {
    for (const answers of [startingAnswers(TODAY), { intakeDate: 'Today' }]) {
      expect(typed(answers, NEXT_WEEK).profile.intakeDate).toBe(TODAY);
    }
  });

  it('make a puppy entered as 8 weeks about 5 months old, three months later', () => {
    const { dog } = deskWithDog(typed({ ageText: '8 weeks' }, IN_THREE_MONTHS).profile);
    expect(ageOn(dog, IN_THREE_MONTHS)).toEqual({ count: 5, unit: 'month', estimated: true });
  });

  it('say nothing until something besides the defaults is given', () => {
    expect(saysNothing({ ...startingAnswers(TODAY), name: ' ' })).toBe(true);
    expect(saysNothing({ ...startingAnswers(TODAY), intakeDate: '6/1/26' })).toBe(false);
  });

  it.each([{ ageText: '8 weeks' }, { ageText: 'senior' }, { birthDate: '2020-02-29' }])(
    'made from a dog with %o read back as that dog',
    (age) => {
      const { dog } = deskWithDog({ ...age, weightLb: 0, sex: 'F', goodWithCats: 'no' });
      const { profile } = readProfile(answersOfProfile(dog), NEXT_WEEK);
      expect(profile).toMatchObject({ ...age, weightLb: 0, sex: 'F', goodWithCats: 'no' });
      expect(dog).toMatchObject(profile);
    },
  );
});

describe('an edit', () => {
  const { dog } = deskWithDog({ ageText: '8 weeks', weightLb: 42, microchip: '4C210719AB' });
  const before = answersToEdit(dog, IN_THREE_MONTHS);
  const changes = (retyped) =>
    changedFields(before, { ...before, ...pinnedTo(IN_THREE_MONTHS, retyped) }, IN_THREE_MONTHS);

  it('shows the age that the dog has grown to', () => {
    expect(before.ageText).toBe('5 months');
  });

  it('sends nothing for the same values in other spellings', () => {
    expect(
      changes({ weightLb: '42 lbs', microchip: '4c21 0719ab', intakeDate: '6/15/26' }),
    ).toEqual({});
  });

  it('sends a cleared field as null, and an age with its birth date', () => {
    expect(changes({ weightLb: '' })).toEqual({ weightLb: null });
    expect(changes({ ageText: '1y' })).toEqual({ ageText: '1y', birthDate: '2025-09-15' });
    expect(changes({ ageText: '4/20/26' })).toEqual({ ageText: null, birthDate: '2026-04-20' });
  });
});

it("another from the same source never takes the dog's own id, nor the date of an old intake", () => {
  const source = { sourceType: 'stray', sourceNotes: 'Route 9', intakeDate: '2026-06-13' };
  const { dog } = deskWithDog({ ...source, shelterId: 'A-1' });
  expect(sameSourceAnswers(dog, TODAY)).toEqual(source);
  expect(sameSourceAnswers(dog, NEXT_WEEK)).toEqual({ ...source, intakeDate: NEXT_WEEK });
});

describe('suggestions', () => {
  const dogs = ['Lab/Hound', 'lab mix', 'Lab mix', 'Lab mix'].map((breed) => ({
    breed,
    color: '',
  }));
  const suggest = suggesterOf(knownValues('breed', dogs));

  it("put the rescue's own values first, the most used in its usual spelling", () => {
    expect(suggest('LAB')).toEqual(['Lab mix', 'Lab/Hound', 'Labrador Retriever', 'Labrador mix']);
  });

  it('match the starts of words, and end once a known value is typed', () => {
    expect(suggest('germ shep')).toEqual(['German Shepherd']);
    expect(['', 'eagle', 'Beagle'].flatMap(suggest)).toEqual([]);
  });
});
