import { beforeEach, describe, expect, it } from 'vitest';
import { deskWithRecords, TODAY, type Desk } from '../../test/desk.ts';
import { openEditor } from '../../test/record-editor.ts';
import { id } from '../../test/values.ts';
import { openSteps } from './heartworm.ts';
import { answerableSteps, firstStepFor, recordAfter, retestAfter } from './next-record.ts';
import { withAnswer, withPlan, withStep } from './record-form-changes.ts';
import type { TreatmentPlan, TreatmentStep } from './record.ts';
import { exerciseRestriction, treatmentTimeline } from './timeline.ts';
import { unscheduledDogs } from './unscheduled.ts';

let desk: Desk;
beforeEach(() => {
  desk = deskWithRecords({ positive: { type: 'hwTest', result: 'positive', date: '2025-01-01' } });
});

const open = () => openSteps(desk.file.records)[0]!;
const dues = () => desk.summary.heartwormDues.map(({ task, dueDate }) => `${task} ${dueDate}`);
const restOn = (day: string) => exerciseRestriction(desk.file.records, day);

function planForm(plan: TreatmentPlan, step: TreatmentStep, day = '2025-01-01') {
  const editor = openEditor(desk, firstStepFor(desk.file.records), day);
  const form = { ...withStep(withPlan(editor.form, plan, []), step), doseMg: '200' };
  return (name: string) => editor.saveAs(name, form);
}
const start = (...plan: Parameters<typeof planForm>) => planForm(...plan)(`start ${plan}`);
const done = (day: string, typed = {}) =>
  openEditor(desk, recordAfter(open()), day).saveAs(day, typed);

it('walks three injections from the day each step was given, and never offers a dose', () => {
  start('threeInjections', 'doxyStarted');
  const seen = ['2025-01-29', '2025-03-05', '2025-04-04', '2025-04-05'].map((day) => {
    done(day);
    return [dues().join(), open().doseMg];
  });
  expect(seen).toEqual([
    ['injection1 2025-03-02', null],
    ['injection2 2025-04-04', null],
    ['injection3 2025-04-05', null],
    ['retest 2026-01-05', null],
  ]);
  done('2026-01-05', { result: 'negative' });
  expect([dues(), treatmentTimeline(desk.file.records, TODAY)]).toEqual([[], null]);
});

it('projects the rest from the next step, or from today once that is late', () => {
  start('threeInjections', 'injection1');
  const projected = (today: string) =>
    treatmentTimeline(desk.file.records, today)?.coming[0]?.projected.map(({ day }) => day);
  expect(projected('2025-01-10')).toEqual(['2025-02-01', '2025-11-01']);
  expect(projected('2025-02-10')).toEqual(['2025-02-11', '2025-11-11']);
});

it('makes one plan when two phones start it', () => {
  const phones = [planForm('slowKill', 'doxyStarted'), planForm('slowKill', 'doxyStarted')];
  phones.forEach((save, phone) => save(`phone ${phone}`));
  expect(dues()).toEqual(['doxyFinished 2025-01-29']);
});

it('starts a stopped plan again without losing either start', () => {
  start('threeInjections', 'doxyStarted');
  desk.addRecord('stop', { type: 'note', date: '2025-01-05', followsRecordId: open().id });
  expect(dues()).toEqual(['positive 2025-01-01']);
  start('threeInjections', 'doxyStarted', '2025-02-01');
  expect([dues(), desk.file.records.length]).toEqual([['doxyFinished 2025-03-01'], 4]);
});

it('drops a typed dose when the step changes to another drug, and only then', () => {
  const { form } = openEditor(desk, firstStepFor([]));
  const injection = { ...withStep(form, 'injection1'), doseMg: '50' };
  expect(withStep({ ...form, doseMg: '200' }, 'injection1').doseMg).toBe('');
  expect(withStep(injection, 'injection2').doseMg).toBe('50');
  expect(withPlan(injection, 'slowKill', [])).toMatchObject({ name: 'Moxidectin', doseMg: '' });
});

it.each(['with', 'without'])(
  'keeps a dog %s a positive on file in sight while its retest waits',
  (which) => {
    if (which === 'without') desk.send('deleteRecord', {}, { recordId: id('positive') });
    expect(unscheduledDogs([desk.summary])).toEqual([]);
    start('threeInjections', 'injection3');
    done('2025-10-01', { result: 'waiting' });
    expect(unscheduledDogs([desk.summary])).toHaveLength(1);
    expect(desk.summary.careDues).toMatchObject([{ type: 'hwTest', dueDate: '2025-10-08' }]);
    openEditor(desk, '2025-10-01').save({ result: 'negative' });
    expect(unscheduledDogs([desk.summary])).toEqual([]);
  },
);

describe('a record added by hand', () => {
  beforeEach(() => void start('threeInjections', 'injection1'));

  it('must say which step it answers', () => {
    const editor = openEditor(desk, { type: 'hwTreatment' });
    expect(Object.keys(editor.problems())).toEqual(['followsRecordId']);
    editor.saveAs('extra', withAnswer(editor.form, null));
    expect(dues()).toEqual(['injection2 2025-01-31']);
  });

  it('carries on the plan of the step that it answers', () => {
    const editor = openEditor(desk, { type: 'hwTreatment' }, '2025-02-02');
    editor.saveAs('second', withAnswer(editor.form, open()));
    expect(dues()).toEqual(['injection3 2025-02-03']);
  });

  it('cannot be edited to answer a step that follows it', () => {
    const first = open();
    done('2025-01-01');
    expect(answerableSteps(desk.file.records, first)).toEqual([]);
  });
});

describe('slow kill', () => {
  beforeEach(() => void start('slowKill', 'moxidectin'));
  const test = (typed: object) => openEditor(desk, retestAfter(open())).saveAs('test', typed);

  it('goes on monthly until a negative antigen test ends it', () => {
    for (let month = 0; month < 15; month++) done(open().nextDue);
    expect([dues(), restOn(TODAY)]).toEqual([['moxidectin 2026-05-01'], { until: null }]);
    test({ result: 'negative' });
    expect([dues(), restOn(TODAY)]).toEqual([[], null]);
  });

  it.each([
    { result: 'positive' },
    { result: 'waiting' },
    { result: 'negative', name: 'Microfilaria' },
  ])('goes on after a test of %o', (typed) => {
    test(typed);
    expect(dues()).toContain('moxidectin 2025-02-01');
  });

  it.each(['waiting', 'positive'])('ends when a %s test is changed to negative', (result) => {
    test({ result });
    openEditor(desk, 'test').save({ result: 'negative' });
    expect(dues()).toEqual([]);
  });
});

describe('the exercise restriction', () => {
  it('holds from the positive test until 8 weeks after injection 3', () => {
    expect(restOn('2025-01-01')).toEqual({ until: null });
    start('threeInjections', 'injection3', '2025-04-01');
    expect([restOn('2025-05-27'), restOn('2025-05-28')]).toEqual([{ until: '2025-05-27' }, null]);
  });

  it('comes back with a positive retest', () => {
    start('threeInjections', 'injection3', '2025-04-01');
    done('2026-01-01', { result: 'positive' });
    expect([restOn('2026-01-01'), dues()]).toEqual([{ until: null }, ['positive 2026-01-01']]);
  });

  it('is not lifted by a negative test of the same day', () => {
    desk.addRecord('negative', { type: 'hwTest', result: 'negative', date: '2025-01-01' });
    expect(restOn(TODAY)).toEqual({ until: null });
  });

  it('holds for a dog that came mid-course with no test on file', () => {
    desk.send('deleteRecord', {}, { recordId: id('positive') });
    expect(restOn(TODAY)).toBeNull();
    start('threeInjections', 'injection1');
    expect(restOn(TODAY)).toEqual({ until: null });
  });
});
