import { addSpan } from '@dogear/domain';
import { button, chip, field, openDogNamed, signIn, text } from '../support/app.ts';
import {
  daysFromNow,
  dogWithRecords,
  dropdown,
  enterRecord,
  expectNoAlerts,
  expectProblem,
  fillRecord,
  glanceRow,
  medicalHistory,
  openNewRecord,
  saveRecord,
  shownDay,
} from '../support/medical.ts';
import { newTeammate } from '../support/people.ts';
import { attachPhoto, expectColor, photo } from '../support/pictures.ts';
import { expect, test } from '../support/test.ts';

const biscuit = { name: 'Biscuit' };
const fromToday = (span) => addSpan(daysFromNow(0), span);

test('all ten types are entered offline, each with its own fields', async ({
  page,
  context,
  admin,
}) => {
  const dog = await dogWithRecords(admin, biscuit);
  await signIn(page, admin);
  await context.setOffline(true);
  await openDogNamed(page, 'Biscuit');
  await expect(glanceRow(page, 'Rabies')).toContainText('Unknown');
  for (const [type, steps] of Object.entries({
    Vaccine: { choose: ['Rabies', '3 years'], fill: { 'Tag number': '0042', Clinic: 'Oak Vets' } },
    'Heartworm test': { choose: ['Negative'] },
    'Heartworm treatment': { choose: ['Melarsomine'], fill: { 'Dose (mg)': '52,5' } },
    Doxycycline: { choose: ['Twice a day'], fill: { 'Dose (mg)': '200 mg' } },
    Preventative: { choose: ['Bravecto'] },
    Wormer: { fill: { Product: 'Strongid' } },
    'Spay/neuter': {},
    'Health certificate': {},
    Surgery: { choose: ['Dental'] },
    Note: { fill: { Notes: 'Itchy <b>ears</b>' } },
  })) {
    await enterRecord(page, type, steps);
  }

  await expect(glanceRow(page, 'Rabies')).toContainText('Current');
  const rows = button(medicalHistory(page), /Entered by Avery/);
  await button(page, 'Show 5 older records').click();
  await expect(rows).toHaveCount(10);
  await expect(rows.first()).toContainText('Itchy <b>ears</b>');
  await chip(page, 'Vaccine').click();
  await expect(rows).toHaveText([/Rabies.*Tag 0042 · Oak Vets/]);

  await context.setOffline(false);
  await expect.poll(dog.records).toMatchObject([
    { type: 'note', notes: 'Itchy <b>ears</b>' },
    { type: 'surgery', name: 'Dental', nextDue: null },
    { type: 'healthCert', nextDue: daysFromNow(30) },
    { type: 'spayNeuter', date: daysFromNow(0) },
    { type: 'wormer', name: 'Strongid', nextDue: fromToday({ months: 1 }) },
    { type: 'preventative', nextDue: daysFromNow(84) },
    { type: 'doxy', doseMg: 200, frequency: 'Twice a day' },
    { type: 'hwTreatment', name: 'Melarsomine', doseMg: 52.5 },
    { type: 'hwTest', name: 'Antigen', result: 'negative', nextDue: fromToday({ years: 1 }) },
    { type: 'vaccine', tagNumber: '0042', nextDue: fromToday({ years: 3 }) },
  ]);
});

test('bad input is named under its field, and a new type saves only what is shared', async ({
  page,
  admin,
}) => {
  const dog = await dogWithRecords(admin, biscuit);
  await signIn(page, admin);
  await openDogNamed(page, 'Biscuit');
  await openNewRecord(page, 'Doxycycline');
  const fill = {
    'Dose (mg)': '0',
    Frequency: 'With meals',
    Date: shownDay(daysFromNow(3)),
    'Next due': shownDay(daysFromNow(1)),
    Notes: 'From the shelter',
  };
  await fillRecord(page, { fill });
  await button(page, 'Save').click();
  await expectProblem(field(page, 'Dose (mg)'), /greater than 0/);
  await expectProblem(field(page, 'Date'), /in the future/);
  await expectProblem(field(page, 'Next due'), /cannot be before/);
  for (const [label, typed] of Object.entries(fill)) {
    await expect(field(page, label)).toHaveValue(typed);
  }
  await fillRecord(page, { fill: { 'Dose (mg)': '100', Date: 'yesterday' } });
  await expect(page.getByRole('alert')).toHaveCount(0);

  await dropdown(page, 'Record type').selectOption('Wormer');
  await saveRecord(page, { choose: ['Panacur'] });
  const shared = { date: daysFromNow(-1), notes: fill.Notes, doseMg: null, frequency: null };
  await expect.poll(dog.records).toMatchObject([{ ...shared, type: 'wormer', name: 'Panacur' }]);

  await button(medicalHistory(page), /^Panacur/).click();
  await dropdown(page, 'Record type').selectOption('Spay/neuter');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await saveRecord(page);
  await expect
    .poll(dog.records)
    .toMatchObject([{ ...shared, type: 'spayNeuter', name: null, nextDue: null }]);
});

test("an edit keeps a teammate's change, and a record says who entered it", async ({
  page,
  admin,
}) => {
  const sam = await newTeammate(admin);
  const dog = await dogWithRecords(sam, biscuit, { type: 'surgery', name: 'Dental' });
  await signIn(page, admin);
  await openDogNamed(page, 'Biscuit');
  await button(medicalHistory(page), /^Dental/).click();
  await expect(field(page, 'Procedure')).toHaveValue('Dental');
  await expect(text(page, 'Entered by Sam')).toBeVisible();

  const [{ id: recordId }] = await dog.records();
  await sam.write('updateRecord', { recordId }, { clinic: 'Oak Vets' });
  await saveRecord(page, { fill: { Notes: 'Two teeth out' } });
  await expect.poll(dog.records).toMatchObject([{ clinic: 'Oak Vets', notes: 'Two teeth out' }]);
});

test("a label's photo is attached, and opens from its record", async ({ page, admin }) => {
  await dogWithRecords(admin, biscuit);
  await signIn(page, admin);
  await openDogNamed(page, 'Biscuit');
  await glanceRow(page, 'Rabies').click();
  await attachPhoto(page, await photo('green'));
  await saveRecord(page);

  await button(medicalHistory(page), /^Rabies.*Photo attached/).click();
  const attached = button(page, /^Open the attached photo/);
  await expectColor(attached, 'green');
  await attached.click();
  await expect(page).toHaveURL(/pictures/);
});

test('one form gives a vaccine to several dogs, each with its own due date', async ({
  page,
  context,
  admin,
}) => {
  const birthDate = daysFromNow(-60);
  const earlierDose = { type: 'vaccine', name: 'DA2PPv', date: daysFromNow(-300) };
  const adult = await dogWithRecords(admin, { name: 'Alma' }, earlierDose);
  const puppy = await dogWithRecords(admin, { ...biscuit, birthDate });
  const littermate = await dogWithRecords(admin, { name: 'Waffle', birthDate });
  await signIn(page, admin);
  await context.setOffline(true);
  await openDogNamed(page, 'Biscuit');
  await glanceRow(page, 'DA2PPv').click();
  await button(page, 'Also give to…').click();
  const offered = page.getByRole('dialog').getByRole('checkbox');
  await expect(offered).toHaveText([/Waffle/, /Alma/]);
  for (const other of await offered.all()) await other.click();
  await button(page, 'Use 2 dogs').click();
  await saveRecord(page, { choose: ['DHPP'] });

  await context.setOffline(false);
  const booster = [{ name: 'DHPP', nextDue: daysFromNow(21) }];
  await expect.poll(puppy.records).toMatchObject(booster);
  await expect.poll(littermate.records).toMatchObject(booster);
  await expect.poll(adult.records).toMatchObject([{ nextDue: fromToday({ years: 1 }) }, {}]);
});

test('a reminder opens its next dose, and a booster given early ends it', async ({
  page,
  admin,
}) => {
  const given = { date: daysFromNow(-11) };
  await dogWithRecords(
    admin,
    biscuit,
    { ...given, type: 'vaccine', name: 'DHPP', nextDue: daysFromNow(10) },
    { ...given, type: 'healthCert', nextDue: daysFromNow(-1) },
    { ...given, type: 'wormer', nextDue: daysFromNow(15) },
  );
  await signIn(page, admin);
  await expectNoAlerts(page);
  const reminders = button(page, /^Biscuit /);
  await expect(reminders).toHaveText([/Health certificate · 1 day overdue/, /DHPP · due in 10/]);

  await reminders.last().click();
  await expect(field(page, 'Vaccine')).toHaveValue('DHPP');
  await saveRecord(page);
  await reminders.click();
  await button(page, /^No longer needed: /).click();
  await field(page, 'Reason').fill('Not traveling');
  await button(page.getByRole('dialog'), 'Save').click();
  await expectNoAlerts(page);
  await expect(reminders).toHaveCount(0);
});
