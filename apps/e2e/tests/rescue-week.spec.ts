import { button, chip, field, heading, openDogNamed, openTab, signIn } from '../support/app.ts';
import { finishIntake, jumpToStep, startIntake } from '../support/intake.ts';
import {
  backToDashboard,
  enterRecord,
  expectNoAlerts,
  expectOnlyAlert,
  openNewRecord,
  saveRecord,
} from '../support/medical.ts';
import { newPartner } from '../support/network.ts';
import { goOffline, goOnline } from '../support/offline.ts';
import { newTeammate } from '../support/people.ts';
import {
  addAdopter,
  addFoster,
  markAdopted,
  placeWithFoster,
  takeBack,
  timeline,
} from '../support/placement.ts';
import { expect, test } from '../support/test.ts';
import { addDogsToRun, openRun, planRun } from '../support/transport.ts';
import { keepPicture } from '../tour/pictures.ts';

test("a rescue's week, from a group pull to a return", async ({ page, admin, anotherPhone }) => {
  const partner = await newPartner(admin);
  await partner.addDog({ name: 'Gus' });
  const day = (title: string, work: () => Promise<unknown>) =>
    test.step(title, () => work().then(() => keepPicture(page, `week/${title}`)));
  await signIn(page, admin);

  await day('1 a group pull with no signal', async () => {
    await goOffline(page);
    await startIntake(page, 'Hank');
    await jumpToStep(page, 2);
    await chip(page, 'Shelter pull').click();
    await finishIntake(page);
    await button(page, 'Another from the same source').click();
    await field(page, 'Name').fill('Willow');
    await field(page, 'Age or birth date').fill('8 weeks');
    await finishIntake(page);
    await button(page, 'Add littermates').click();
    await field(page, 'Littermate 1').fill('Ash');
    await field(page, 'Littermate 2').fill('Birch');
    await button(page, 'Add 2 littermates').click();
    await expect(button(page, /^Offline · \d+ changes waiting/)).toBeVisible();
  });

  await day('2 clinic day', async () => {
    await goOnline(page);
    await page.goto(admin.serverUrl);
    await openDogNamed(page, 'Willow');
    await openNewRecord(page, 'Vaccine');
    await button(page, 'Also give to…').click();
    for (const name of ['Ash', 'Birch']) await page.getByRole('checkbox', { name }).click();
    await button(page, 'Use 2 dogs').click();
    await saveRecord(page, { choose: ['DHPP'] });
  });

  await day('3 a positive test', async () => {
    await backToDashboard(page);
    await openDogNamed(page, 'Hank');
    await enterRecord(page, 'Heartworm test', { choose: ['Positive'] });
    await button(page.getByRole('alert'), 'Close').click();
    await backToDashboard(page);
    await expectOnlyAlert(page, 'red', 'Positive test', 'needs a plan now');
  });

  await day('4 treatment and a foster', async () => {
    await button(page, 'Start treatment for Hank').click();
    await saveRecord(page, { fill: { 'Dose (mg)': '200' } });
    await expectNoAlerts(page);
    await openTab(page, 'Fosters');
    await addFoster(page, 'The Parks');
    await openDogNamed(page, 'Hank');
    await placeWithFoster(page, 'The Parks');
  });

  await day('5 a transport with a partner', async () => {
    await backToDashboard(page);
    await planRun(page, ['Ash', 'Birch'], [partner.name]);
    const theirs = await anotherPhone(partner);
    await openRun(theirs, 'Austin to Duluth');
    await button(theirs, 'Join this run').click();
    await addDogsToRun(theirs, 'Gus');
    await expect(page.getByText('Gus', { exact: true })).toBeVisible();
  });

  await day('6 an adoption and a return', async () => {
    await backToDashboard(page);
    await openDogNamed(page, 'Willow');
    await addAdopter(page, 'Jo Example', { Phone: '512-555-0142' });
    await markAdopted(page);
    await takeBack(page, 'Allergies');
  });

  const teammate = await anotherPhone(await newTeammate(admin));
  for (const count of ['Available: 1', 'Pending: 0', 'Adopted: 0', 'In Foster: 1', 'On Hold: 2']) {
    await expect(button(teammate, count)).toBeVisible();
  }
  await openDogNamed(teammate, 'Willow');
  await expect(heading(teammate, 'Past adoptions')).toBeVisible();
  await expect(timeline(teammate).first()).toContainText('Returned by Jo Example');
  const { files } = await admin.api.call('sync', {});
  expect(files.map(({ dog }) => dog.sourceType)).toEqual(Array(4).fill('shelter pull'));
  expect(
    files.flatMap(({ records }) => records).filter(({ name }) => name === 'DHPP'),
  ).toHaveLength(3);
});
