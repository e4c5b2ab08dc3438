import { describe, expect, it } from 'vitest';
import { ben, deskWithDog, TODAY } from '../../test/desk.ts';
import { id, refusalOf } from '../../test/values.ts';

describe('a new adopter', () => {
  it('needs only a name, and sets Pending', () => {
    const desk = deskWithDog();
    expect(refusalOf(() => desk.addApplicant(' '))?.fields).toEqual({ name: 'Enter a name.' });
    desk.addApplicant('Kim');
    expect(desk.dog).toMatchObject({ status: 'Pending', adopterId: id('Kim') });
    expect(desk.applicant('Kim')).toMatchObject({ applicationDate: TODAY, outcome: null });
  });

  it('keeps the earlier one as a past applicant', () => {
    const desk = deskWithDog();
    desk.addApplicant('Kim', { phone: '555-0101' });
    desk.addApplicant('Lou');
    expect(desk.summary.adopterName).toBe('Lou');
    expect(desk.applicant('Kim')).toMatchObject({ phone: '555-0101', outcome: 'passedOver' });
  });
});

it("changes no status when an adopter's details are corrected", () => {
  const desk = deskWithDog();
  desk.addApplicant('Kim');
  desk.send('markAdopted');
  const { dog, history } = desk.file;
  desk.send('updateAdopter', { phone: '555-0102' }, { adopterId: id('Kim') });
  expect(desk.file).toMatchObject({ dog, history, adopters: [{ phone: '555-0102' }] });
});

describe('ending an application', () => {
  it.each([
    ['withdrew', 'Available'],
    ['declined', 'OnHold'],
    ['noReply', 'InFoster'],
  ])('keeps the reason %s, and goes back to %s', (reason, status) => {
    const desk = deskWithDog();
    desk.place('Lees');
    desk.send('updateDog', { status });
    desk.addApplicant('Kim');
    desk.addApplicant('Lou');
    desk.send('endApplication', { reason, note: 'By phone' });
    expect(desk.dog).toMatchObject({ status, adopterId: null, fosterId: id('Lees') });
    expect(desk.applicant('Lou')).toMatchObject({ outcome: reason, endNote: 'By phone' });
  });

  it('leaves the status of a dog that is not Pending', () => {
    const desk = deskWithDog({ status: 'Available' });
    desk.addApplicant('Kim');
    desk.place('Lees');
    desk.send('endApplication', { reason: 'withdrew' });
    expect(desk.dog.status).toBe('InFoster');
  });

  it('never goes back to Adopted', () => {
    const desk = deskWithDog({ status: 'Adopted' });
    desk.addApplicant('Lou', { leavingAdopted: { reason: 'returned' } });
    desk.send('endApplication', { reason: 'withdrew' });
    expect(desk.dog.status).toBe('OnHold');
  });

  it("leaves a teammate's newer applicant alone", () => {
    const desk = deskWithDog();
    desk.addApplicant('Kim');
    desk.addApplicant('Lou', {}, { by: ben });
    desk.send('endApplication', { reason: 'declined', adopterId: id('Kim'), seenHistory: 1 });
    expect(desk.dog).toMatchObject({ status: 'Pending', adopterId: id('Lou') });
    expect(desk.applicant('Kim')?.outcome).toBe('declined');
  });

  it('needs an application', () => {
    const end = () => deskWithDog().send('endApplication', { reason: 'withdrew' });
    expect(refusalOf(end)?.code).toBe('noApplication');
  });
});
