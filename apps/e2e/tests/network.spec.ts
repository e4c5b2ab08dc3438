import { randomUUID } from 'node:crypto';
import { jpegUri } from '@dogear/dev/sample';
import { button, heading, openTab, signIn, text, visit } from '../support/app.ts';
import {
  askToConnect,
  newNeighbour,
  newPartner,
  openPartner,
  searchDirectory,
} from '../support/network.ts';
import { newRescue, newTeammate } from '../support/people.ts';
import { canvas, expectColor } from '../support/pictures.ts';
import { answer, storedOn } from '../support/settings.ts';
import { expect, test } from '../support/test.ts';

test("acceptance check 9: a partner sees a shared dog's name and photo, and nothing medical", async ({
  page,
  admin,
  anotherPhone,
}) => {
  const owner = await newPartner(admin);
  const { id: dogId } = await owner.addDog({
    name: 'Juniper',
    breed: 'Collie',
    behaviorNotes: 'Guards food',
  });
  await owner.write(
    'addRecord',
    { dogId },
    { type: 'vaccine', name: 'Rabies', date: '2024-03-01' },
  );
  await owner.write('updateDog', { dogId }, { status: 'Available' });
  await owner.write('createDog', {}, { name: 'Unshared', status: 'Available' });
  await owner.addDog({ name: 'Resting', sharedToNetwork: true });
  const localUri = jpegUri(await canvas('green').jpeg().toBuffer());
  await owner.api.upload({ id: randomUUID(), dogId, label: 'photo', localUri });

  const theirs = await anotherPhone(owner);
  await visit(theirs, `dogs/${dogId}`);
  const sharing = theirs.getByRole('switch', { name: 'Share with partner rescues' });
  const shared = () => admin.api.call('listPartnerDogs', { rescueId: owner.rescueId });
  await sharing.click();
  await expect(text(theirs, 'Partners can see this dog')).toBeVisible();
  await expect.poll(shared).toHaveLength(1);

  await signIn(page, admin);
  await openPartner(page, owner.name);
  await expect(heading(page, 'Juniper')).toBeVisible();
  await expectColor(page.getByRole('img', { name: 'Photo of Juniper' }), 'green');
  await expect(text(page, 'Collie')).toBeVisible();
  await expect(text(page, owner.email)).toBeVisible();
  await expect(text(page, /Medical|Rabies|Guards food|Unshared|Resting/)).toHaveCount(0);
  expect(await storedOn(page)).toContain(owner.name);
  expect(await storedOn(page)).not.toContain('Juniper');

  await sharing.click();
  await expect.poll(shared).toHaveLength(0);
  await button(page, 'Back').click();
  await openPartner(page, owner.name);
  await expect(heading(page, 'No shared dogs')).toBeVisible();
});

test('requests are accepted and declined, and a connection is ended', async ({ page, admin }) => {
  const [liked, other] = [await newNeighbour(admin.serverUrl), await newNeighbour(admin.serverUrl)];
  for (const asker of [liked, other]) await askToConnect(asker, admin);
  await signIn(page, admin);
  await openTab(page, 'Network');
  await button(page, `Decline ${other.name}`).click();
  await expect(button(page, `Accept ${other.name}`)).toBeHidden();
  await button(page, `Accept ${liked.name}`).click();
  await expect(heading(page, 'Asking to connect')).toBeHidden();
  expect(await other.api.call('listConnections', {})).toMatchObject([{ status: 'declined' }]);

  await openPartner(page, liked.name);
  await button(page, 'End connection').click();
  await answer(page, 'End connection');
  await expect(heading(page, 'Directory')).toBeVisible();
  await expect(heading(page, 'Connected rescues')).toBeHidden();
  expect(await liked.api.call('listConnections', {})).toEqual([]);
});

test('a request can be withdrawn, and two rescues that ask each other are connected', async ({
  page,
  admin,
}) => {
  const other = await newNeighbour(admin.serverUrl);
  await signIn(page, admin);
  await searchDirectory(page, other.name.toUpperCase());
  await expect(button(page, /^Connect with/)).toHaveCount(1);
  await button(page, `Connect with ${other.name}`).click();
  await button(page, `Withdraw the request to ${other.name}`).click();
  await expect.poll(() => other.api.call('listConnections', {})).toEqual([]);

  await button(page, `Connect with ${other.name}`).click();
  await expect(text(page, 'Minnesota · Request sent')).toBeVisible();
  await askToConnect(other, admin);
  await expect(text(page, 'Minnesota · Connected')).toBeVisible();
});

test('a coordinator is told that connections are for admins', async ({ page, admin }) => {
  const other = await newNeighbour(admin.serverUrl);
  await askToConnect(other, admin);
  await signIn(page, await newTeammate(admin));
  await openTab(page, 'Network');
  await expect(text(page, other.name)).toBeVisible();
  await expect(
    text(page, 'Only an admin of your rescue can send and answer requests.'),
  ).toBeVisible();
  await expect(button(page, /^(Accept|Decline|Connect)/)).toHaveCount(0);
});

test('the directory comes in pages, and narrows by state', async ({ page, admin }) => {
  const tag = randomUUID().slice(0, 8);
  for (let number = 10; number < 37; number += 1) {
    await newRescue(admin.serverUrl, `${tag} ${number}`, number === 20 ? 'VT' : 'OH');
  }
  await page.setViewportSize({ width: 390, height: 2600 });
  await signIn(page, admin);
  await searchDirectory(page, tag);
  const listed = button(page, new RegExp(`^Connect with ${tag}`));
  await expect(listed).toHaveCount(25);
  await button(page, 'Show more rescues').click();
  await expect(listed).toHaveCount(27);
  await expect(button(page, 'Show more rescues')).toBeHidden();

  await page.getByRole('combobox', { name: 'State' }).selectOption({ label: 'Vermont' });
  await expect(listed).toHaveCount(1);
  await expect(text(page, `${tag} 20`)).toBeVisible();
});

test("offline, the directory and a partner's dogs say so, and load again", async ({
  page,
  context,
  admin,
}) => {
  const partner = await newPartner(admin);
  await signIn(page, admin);
  await context.setOffline(true);
  await openTab(page, 'Network');
  await expect(heading(page, 'Offline — try again')).toBeVisible();
  await openPartner(page, partner.name);
  await expect(text(page, partner.email)).toBeVisible();
  await expect(heading(page, 'Offline — try again')).toBeVisible();
  await context.setOffline(false);
  await expect(heading(page, 'No shared dogs')).toBeVisible();

  await page.route(/network\/rescues\?.*q=Ten/, (route) => route.abort(), { times: 1 });
  await button(page, 'Back').click();
  await expect(heading(page, 'Offline — try again')).toBeHidden();
  await searchDirectory(page, partner.name);
  await button(page, 'Retry').click();
  await expect(text(page, 'Minnesota · Connected')).toBeVisible();
});
