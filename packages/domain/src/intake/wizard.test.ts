import { describe, expect, it } from 'vitest';
import { Desk, DOG, TODAY } from '../../test/desk.ts';
import { id } from '../../test/values.ts';
import {
  addsToFile,
  answersOfFinish,
  historyTap,
  withDatesFollowing,
  isChipRepeated,
  littermateIntakes,
  readIntake,
  readLittermates,
  startingAnswers,
  stepAsking,
} from '../index.ts';

const withName = (answers) => ({ ...startingAnswers(TODAY), name: 'Biscuit', ...answers });
const read = (answers) => readIntake(DOG, withName(answers), TODAY);

function finished(answers, desk = new Desk()) {
  const { profile, records, errors } = read(answers);
  expect(errors).toEqual({});
  desk.send('finishIntake', { ...profile, records });
  return desk;
}

const treated = { heartworm: 'inTreatment', plan: 'threeInjections' };
const everything = {
  breed: 'Beagle',
  ageText: '8 weeks',
  microchip: '985112008498826',
  shelterId: 'A-1',
  sourceType: 'shelter pull',
  DHPP: 'yes',
  DHPPDate: '6/10/26',
  Rabies: 'yes',
  ...treated,
  treatment: 'doxyStarted',
  treatmentDate: '6/1/26',
  spayNeuter: 'no',
  preventative: 'yes',
  preventativeName: 'Bravecto',
  preventativeDate: TODAY,
  wormer: 'yes',
  wormerDate: TODAY,
  medicalNotes: 'Limps',
};

describe('the medical history', () => {
  it('becomes records with suggested due dates, and none for a date unknown', () => {
    expect(finished(everything).file.records).toMatchObject([
      { name: 'DHPP', date: '2026-06-10', nextDue: '2026-07-01' },
      { name: 'Rabies', date: TODAY, dateUnknown: true, nextDue: null },
      { type: 'hwTest', result: 'positive' },
      { type: 'doxy', step: 'doxyStarted', nextDue: '2026-06-29' },
      { type: 'note', name: 'Not spayed or neutered at intake' },
      { name: 'Bravecto', nextDue: '2026-09-07' },
      { type: 'wormer', nextDue: '2026-06-29' },
      { type: 'note', notes: 'Limps' },
    ]);
  });

  it('makes one set of records when it is finished twice', () => {
    expect(finished(everything, finished(everything)).file.records).toHaveLength(8);
  });

  it('ignores what was typed under a choice that was taken back', () => {
    const undone = { RabiesDate: 'soon', heartworm: 'notTested', plan: 'slowKill' };
    const { records, errors } = read({ ...undone, treatment: 'moxidectin' });
    expect([records, errors]).toEqual([[], {}]);
  });

  it.each([
    { heartworm: 'positive', heartwormDate: TODAY },
    { heartworm: 'positive' },
    { heartworm: 'inTreatment' },
    treated,
    { ...treated, treatment: 'moxidectin', treatmentDate: TODAY },
  ])('alerts at once for %o', (answers) => {
    expect(finished(answers).alerts()).toMatchObject([{ task: 'positive', level: 'overdue' }]);
  });

  it('asks only for the next step of a treatment that fell behind before the intake', () => {
    const desk = finished({ ...treated, treatment: 'injection1', treatmentDate: '5/1/26' });
    expect(desk.alerts()).toMatchObject([{ task: 'injection2', dueDate: '2026-05-31' }]);
  });

  it('never guesses the day of a treatment step', () => {
    const { errors } = read({ ...treated, treatment: 'injection1' });
    expect(Object.keys(errors)).toEqual(['treatmentDate']);
  });

  const tap = (answers, slot, choice) => ({
    ...withName(answers),
    ...historyTap(withName(answers), slot, choice),
  });

  it("offers the intake's date with a tap, except for what lies long before it", () => {
    expect(tap({}, 'Rabies', 'yes').RabiesDate).toBe(TODAY);
    expect(tap({ RabiesDate: '1/2/26' }, 'Rabies', 'yes').RabiesDate).toBe('1/2/26');
    expect(tap({}, 'spayNeuter', 'yes').spayNeuterDate).toBe('');
    expect(tap(tap({}, 'heartworm', 'positive'), 'heartworm', 'inTreatment').heartwormDate).toBe(
      '',
    );
  });

  it('moves the dates that it offered with a corrected intake date, and no others', () => {
    const slots = ['Rabies', 'DHPP', 'Bordetella', 'spayNeuter'];
    const tapped = slots.reduce((answers, slot) => tap(answers, slot, 'yes'), {});
    const retyped = ['', '3', '3/1', '3/1/2', '3/1/26'].reduce(
      (answers, intakeDate) => ({
        ...answers,
        ...withDatesFollowing(answers, { intakeDate }, TODAY),
      }),
      { ...tapped, DHPPDate: '1/2/26', BordetellaDate: '' },
    );
    expect(read(retyped).history).toMatchObject({
      Rabies: { date: '2026-03-01', nextDue: '2027-03-01' },
      DHPP: { date: '2026-01-02' },
      Bordetella: { dateUnknown: true },
      spayNeuter: { dateUnknown: true },
    });
  });
});

it('lists faults in the order that the wizard asks for their answers', () => {
  const long = 'x'.repeat(10_001);
  const wrong = [
    'name',
    'breed',
    'ageText',
    'microchip',
    'intakeDate',
    'sourceNotes',
    'medicalNotes',
    'behaviorNotes',
  ];
  const { errors } = read(Object.fromEntries(wrong.map((key) => [key, long])));
  expect(Object.keys(errors)).toEqual(wrong);
  expect(wrong.map(stepAsking)).toEqual([1, 1, 1, 1, 2, 2, 3, 4]);
});

it('reopens a refused finish with answers that finish the same way', () => {
  const { profile, records } = read(everything);
  const answers = answersOfFinish(DOG, { ...profile, records });
  expect(readIntake(DOG, answers, '2026-07-01')).toMatchObject({ profile, records });
});

it("knows whether a draft holds something that the finished dog's file lacks", () => {
  const answers = { breed: 'Lab', heartworm: 'negative' };
  const { file } = finished(answers);
  const adds = (more) => addsToFile(file, withName({ ...answers, ...more }), TODAY);
  expect([{}, { breed: 'Boxer' }].map(adds)).toEqual([false, false]);
  expect([{ color: 'Red' }, { Rabies: 'yes' }, { heartworm: 'positive' }].every(adds)).toBe(true);
});

describe('littermates', () => {
  const { file } = finished(everything);
  const rows = { name_0: 'Ash', sex_0: 'M', weightLb_0: '3 lb 4 oz', sex_1: 'F', name_2: 'Elm' };
  const intakes = littermateIntakes(file, rows, id('batch'));

  it('share breed, birth date, source, vaccines and wormer, and nothing of one dog alone', () => {
    const desk = new Desk();
    desk.send('finishIntake', intakes[0].body);
    expect(desk.dog).toMatchObject({
      name: 'Ash',
      sex: 'M',
      weightLb: 3.25,
      breed: 'Beagle',
      birthDate: file.dog.birthDate,
      sourceType: 'shelter pull',
      shelterId: '',
      microchip: null,
    });
    expect(desk.file.records).toMatchObject([
      { name: 'DHPP', nextDue: '2026-07-01' },
      { name: 'Rabies', dateUnknown: true },
      { type: 'wormer' },
    ]);
  });

  it('get no reminder that was ended for the first dog', () => {
    const desk = finished(everything);
    const wormer = desk.file.records.find(({ type }) => type === 'wormer');
    desk.addRecord('stop', { type: 'note', followsRecordId: wormer.id });
    const [{ body }] = littermateIntakes(desk.file, rows, id('batch'));
    expect(wormer.nextDue).not.toBeNull();
    expect(body.records.at(-1)).toMatchObject({ type: 'wormer', nextDue: null });
  });

  it('are noticed to share a microchip, however it was typed', () => {
    const chips = { microchip_0: '985 112 008 498 826', microchip_2: '985112008498826' };
    expect(isChipRepeated(chips, '985112008498826')).toBe(true);
    expect(isChipRepeated({ ...chips, microchip_2: '' }, '985112008498826')).toBe(false);
  });

  it('skip empty rows, and have the same ids when saved again', () => {
    expect(intakes.map(({ body }) => body.name)).toEqual(['Ash', 'Elm']);
    expect(littermateIntakes(file, rows, id('batch'))).toEqual(intakes);
    expect(littermateIntakes(file, rows, id('later'))[0].dogId).not.toBe(intakes[0].dogId);
  });

  it('need a name in any row that has something typed', () => {
    const { errors } = readLittermates({ microchip_3: '12345' });
    expect(Object.keys(errors)).toEqual(['name_3', 'microchip_3']);
  });
});
