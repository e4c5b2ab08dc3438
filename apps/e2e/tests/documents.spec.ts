import { button, chip, heading, section, text, visit } from '../support/app.ts';
import { goOffline, goOnline } from '../support/offline.ts';
import { addDocument, attachPhoto, expectColor, openNewDog, photo } from '../support/pictures.ts';
import { expect, test } from '../support/test.ts';

const tile = (page, label) => button(section(page, 'Documents'), label);

async function relabel(page, label) {
  await button(page, 'Change label').click();
  await chip(page, label).click();
  await expect(heading(page, label)).toBeVisible();
}

async function deleteIt(page) {
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(text(page, /No documents yet/)).toBeVisible();
}

test('a document opens full screen, and zooms by button and by key', async ({ page, admin }) => {
  await openNewDog(page, admin);
  await addDocument(page, 'Microchip tag', await photo('green'));
  await expect(button(page, /^Photo 1/)).toBeHidden();

  await tile(page, 'Microchip tag').click();
  const picture = page.getByRole('img', { name: 'Microchip tag' });
  await expectColor(picture, 'green');
  const placing = async () => {
    const { x, width } = await picture.boundingBox();
    return [x, width].map((measure) => Math.round(measure) || 0);
  };
  await expect.poll(placing).toEqual([0, 390]);
  await button(page, 'Zoom in').click();
  await expect.poll(placing).toEqual([-195, 780]);
  await page.keyboard.press('ArrowLeft');
  await expect.poll(placing).toEqual([-115, 780]);
  await page.keyboard.press('-');
  await expect.poll(placing).toEqual([0, 390]);
});

test('a document is relabelled, and deleted only after a confirmation', async ({ page, admin }) => {
  const dog = await openNewDog(page, admin);
  await addDocument(page, 'Other', await photo('green'));
  await expect(text(page, 'Waiting to upload')).toBeHidden();

  await tile(page, 'Other').click();
  await relabel(page, 'Certificate');
  await button(page, 'Delete').click();
  await button(page, 'Cancel').click();
  await expect.poll(dog.storedLabels).toEqual(['certificate']);

  await deleteIt(page);
  await expect.poll(dog.storedLabels).toEqual([]);
});

test('a document can be deleted or relabelled while it waits offline', async ({ page, admin }) => {
  const dog = await openNewDog(page, admin);
  await goOffline(page);
  await addDocument(page, 'Other', await photo('red'));
  await tile(page, 'Other').click();
  await deleteIt(page);

  await addDocument(page, 'Vaccine label', await photo('green'));
  await tile(page, 'Vaccine label').click();
  await relabel(page, 'Certificate');
  await goOnline(page);
  await expect.poll(dog.storedLabels).toEqual(['certificate']);
});

for (const [change, act, labels] of [
  ['relabelled', (page) => relabel(page, 'Certificate'), ['certificate']],
  ['deleted', deleteIt, []],
] as const) {
  test(`a document ${change} in the middle of its upload ends up so`, async ({ page, admin }) => {
    const dog = await openNewDog(page, admin);
    const held = [];
    await page.route('**/dogs/*/documents', (route) => void held.push(route));
    await addDocument(page, 'Other', await photo('green'));
    await expect.poll(() => held.length).toBe(1);
    await tile(page, 'Other').click();
    await act(page);

    await held[0].continue();
    expect((await held[0].request().response()).ok()).toBe(true);
    await expect.poll(dog.storedLabels).toEqual(labels);
  });
}

test('a document never seen on this device says so offline, and loads once connected', async ({
  page,
  admin,
  anotherPhone,
}) => {
  const dog = await openNewDog(page, admin);
  await addDocument(page, 'Certificate', await photo('blue'));
  await expect.poll(dog.storedLabels).toHaveLength(1);

  const second = await anotherPhone(admin);
  await goOffline(second);
  await visit(second, `dogs/${dog.id}`);
  await tile(second, 'Certificate').click();
  await expect(heading(second, 'This picture is not on this device')).toBeVisible();
  await goOnline(second);
  await expectColor(second.getByRole('img', { name: 'Certificate' }), 'blue');
});

test('a record keeps the photo attached last, and the one removed before saving is gone', async ({
  page,
  admin,
}) => {
  const { id: dogId } = await openNewDog(page, admin);
  await button(page, 'Add record').click();
  await chip(page, 'Rabies').click();
  await attachPhoto(page, await photo('red'));
  await button(page, 'Remove photo').click();
  await attachPhoto(page, await photo('green'));
  await button(page, 'Open the attached photo').click();
  await expectColor(page.getByRole('img', { name: 'Vaccine label' }), 'green');
  await button(page, 'Back').click();
  await button(page, 'Save').click();

  await expect(async () => {
    const { records, documents } = await admin.api.call('getFile', { dogId });
    expect(documents.map(({ id }) => id)).toEqual([records[0].documentId]);
  }).toPass();
  await expectColor(tile(page, 'Vaccine label'), 'green');
});
