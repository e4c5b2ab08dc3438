import { describe, expect, it } from 'vitest';
import { deskWithRecords, TODAY } from '../../test/desk.ts';
import { id } from '../../test/values.ts';
import { heartwormAlerts } from './alerts.ts';

const doxy = (nextDue: string | null) => ({ type: 'doxy', date: '2026-01-01', nextDue });
const tested = (result: string | null, date: string) => ({ type: 'hwTest', result, date });
const positive = tested('positive', '2026-05-10');

describe('an open step, on 15 June', () => {
  describe.each(['doxy', 'hwTreatment'])('of %s', (type) => {
    it.each([
      ['2026-06-14', ['overdue']],
      ['2026-06-15', ['dueSoon']],
      ['2026-06-18', ['dueSoon']],
      ['2026-06-19', []],
      [null, []],
    ])('due %s gives %j', (nextDue, levels) => {
      const alerts = deskWithRecords({ step: { ...doxy(nextDue), type } }).alerts();
      expect(alerts).toMatchObject(
        levels.map((level) => ({ level, dueDate: nextDue, recordId: id('step') })),
      );
    });
  });

  it.each(['vaccine', 'preventative', 'wormer', 'healthCert', 'hwTest'])('is never a %s', (type) =>
    expect(deskWithRecords({ care: { ...doxy('2026-06-01'), type } }).alerts()).toEqual([]),
  );

  it('is closed by the record that follows it, and reopened when that is deleted', () => {
    const done = { type: 'doxy', followsRecordId: id('start') };
    const desk = deskWithRecords({ start: doxy('2026-06-01'), done });
    expect(desk.alerts()).toEqual([]);
    desk.send('deleteRecord', {}, { recordId: id('done') });
    expect(desk.alerts()).toMatchObject([{ recordId: id('start') }]);
  });

  it('is not closed by guesswork', () => {
    const later = { again: { type: 'doxy' }, clear: tested('negative', TODAY) };
    expect(deskWithRecords({ start: doxy('2026-06-01'), ...later }).alerts()).toHaveLength(1);
  });
});

describe('a positive test of 10 May', () => {
  const alertsOnTest = (other: object) =>
    deskWithRecords({ positive, other })
      .alerts()
      .filter(({ recordId }) => recordId === id('positive'));

  it.each([
    ['a treatment that day', { type: 'hwTreatment', date: '2026-05-10' }],
    ['an open step due that day', doxy('2026-05-10')],
    ['an open step due months on', doxy('2026-12-01')],
    ['a negative test the next day', tested('negative', '2026-05-11')],
  ])('is answered by %s', (_, other) => expect(alertsOnTest(other)).toEqual([]));

  it.each([
    ["last year's treatment", { type: 'hwTreatment', date: '2025-05-10' }],
    ['a treatment of unknown date', { type: 'hwTreatment', date: TODAY, dateUnknown: true }],
    ['an open step due before it', doxy('2026-05-09')],
    ['doxycycline with nothing due', { type: 'doxy', date: '2026-05-11' }],
    ['a negative test the same day', tested('negative', '2026-05-10')],
    ['a test that waits for its result', tested(null, '2026-06-01')],
    ['a negative of unknown date', { ...tested('negative', TODAY), dateUnknown: true }],
    ['a negative Microfilaria test', { ...tested('negative', TODAY), name: 'Microfilaria' }],
    ['a negative "microfilariae"', { ...tested('negative', TODAY), name: ' microfilariae test' }],
    ['a preventative', { type: 'preventative', name: 'Heartgard', nextDue: '2026-07-15' }],
  ])('is not answered by %s', (_, other) =>
    expect(alertsOnTest(other)).toMatchObject([{ level: 'overdue', dueDate: '2026-05-10' }]),
  );

  it('is the one alert when later positives are unanswered too', () => {
    const desk = deskWithRecords({ second: tested('positive', '2026-06-01'), positive });
    expect(desk.alerts()).toMatchObject([{ recordId: id('positive') }]);
  });

  it('is overdue on its own day', () =>
    expect(deskWithRecords({ positive }).alerts('2026-05-10')[0]?.level).toBe('overdue'));

  it('shows as "nothing scheduled" whenever no step is open, until a negative', () => {
    const desk = deskWithRecords({ positive, shot: { type: 'hwTreatment', date: '2026-05-20' } });
    expect(desk.summary.nothingScheduled).toBe(true);
    desk.send('updateRecord', { nextDue: '2026-09-01' }, { recordId: id('shot') });
    expect(desk.summary.nothingScheduled).toBe(false);
    desk.addRecord('stop', { type: 'note', followsRecordId: id('shot') });
    expect(desk.summary.nothingScheduled).toBe(true);
    desk.addRecord('clear', tested('negative', TODAY));
    expect(desk.summary.nothingScheduled).toBe(false);
  });
});

describe('a positive test of unknown date, entered today', () => {
  const undated = { ...tested('positive', TODAY), dateUnknown: true };
  const shot = { type: 'hwTreatment', date: '2026-05-11', nextDue: '2026-06-10' };
  const tasksWith = (other: object) =>
    deskWithRecords({ undated, other })
      .alerts()
      .map(({ task }) => task);

  it('is answered by an earlier treatment that was recorded for it', () =>
    expect(tasksWith({ ...shot, followsRecordId: id('undated') })).toEqual(['hwTreatment']));

  it('is not answered by any other earlier treatment', () =>
    expect(tasksWith(shot)).toEqual(['hwTreatment', 'positive']));

  it('is cleared by no negative that may have come before it', () => {
    expect(tasksWith(tested('negative', TODAY))).toEqual(['positive']);
    expect(tasksWith(tested('negative', '2026-06-14'))).toEqual(['positive']);
  });
});

it('shows a stopped plan as "nothing scheduled" with no positive test on file, until a negative', () => {
  const desk = deskWithRecords({
    shot: { ...doxy(TODAY), type: 'hwTreatment', plan: 'threeInjections', step: 'injection1' },
    stop: { type: 'note', followsRecordId: id('shot') },
  });
  expect(desk.summary.nothingScheduled).toBe(true);
  desk.addRecord('clear', tested('negative', TODAY));
  expect(desk.summary.nothingScheduled).toBe(false);
});

it('alerts for an adopted dog, and not for a closed file', () => {
  const desk = deskWithRecords({ positive });
  desk.send('markAdopted');
  expect(desk.alerts()).toHaveLength(1);
  desk.send('closeFile', { kind: 'died' });
  expect([desk.alerts(), desk.summary.nothingScheduled]).toEqual([[], false]);
  desk.send('reopenFile');
  expect(desk.alerts()).toHaveLength(1);
});

it('lists overdue first, then by date', () => {
  const records = [doxy('2026-06-17'), doxy(TODAY), tested('positive', TODAY), doxy('2026-06-02')];
  const dogs = records.map((record) => deskWithRecords({ record }).summary);
  expect(heartwormAlerts(dogs, TODAY).map(({ level, dueDate }) => `${level} ${dueDate}`)).toEqual([
    'overdue 2026-06-02',
    'overdue 2026-06-15',
    'dueSoon 2026-06-15',
    'dueSoon 2026-06-17',
  ]);
});
