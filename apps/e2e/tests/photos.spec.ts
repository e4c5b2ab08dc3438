import { button, openTab, signIn, text, visit } from '../support/app.ts';
import { jumpToStep, startIntake } from '../support/intake.ts';
import { goOffline, goOnline } from '../support/offline.ts';
import { addPhotos, expectColor, openNewDog, photos } from '../support/pictures.ts';
import { expect, test } from '../support/test.ts';

const UPLOAD = '**/dogs/*/documents';

test('photos added offline show at once, wait through a reload, and upload in order', async ({
  page,
  admin,
  anotherPhone,
}) => {
  const dog = await openNewDog(page, admin);
  await goOffline(page);
  await addPhotos(page, await photos('red', 'green', 'blue'));
  await expectColor(button(page, 'Photo 1 of 3'), 'red');

  await page.reload();
  await expect(text(page, 'Waiting to upload')).toBeVisible();
  await expectColor(button(page, 'Photo 1 of 3'), 'red');

  await goOnline(page);
  await expect.poll(dog.storedLabels).toEqual(['photo', 'photo', 'photo']);
  await expect(text(page, 'Waiting to upload')).toBeHidden();

  const second = await anotherPhone(admin);
  await visit(second, `dogs/${dog.id}`);
  await expectColor(button(second, 'Photo 1 of 3'), 'red');
  await button(second, 'Photo 1 of 3').press('ArrowRight');
  await expect(button(second, 'Photo 2 of 3')).toBeInViewport({ ratio: 1 });
  await expect(text(second, '2 of 3')).toBeVisible();
  await button(second, 'Next picture').click();
  await expect(button(second, 'Photo 3 of 3')).toBeInViewport({ ratio: 1 });
  await expectColor(button(second, 'Photo 3 of 3'), 'blue');

  await button(second, 'Photo 3 of 3').click();
  const fullScreen = second.getByRole('img', { name: 'Photo', exact: true });
  await expectColor(fullScreen, 'blue');
  await fullScreen.hover();
  await second.mouse.down();
  await second.mouse.move(360, 420, { steps: 5 });
  await second.mouse.up();
  await expectColor(fullScreen, 'green');
});

test('the photo made first leads everywhere, before it has uploaded and on a second device', async ({
  page,
  admin,
  anotherPhone,
}) => {
  const dog = await openNewDog(page, admin, {
    records: [{ type: 'hwTest', result: 'positive', date: '2026-01-05' }],
  });
  await addPhotos(page, await photos('red'));
  await expect.poll(dog.storedLabels).toHaveLength(1);

  await goOffline(page);
  await addPhotos(page, await photos('blue'));
  await button(page, 'Photo 2 of 2').click();
  await button(page, 'Make first').click();
  await expect(button(page, 'Make first')).toBeHidden();

  async function expectBlueToLead(device) {
    await visit(device, '');
    await expectColor(button(device, /Biscuit/).first(), 'blue');
    await visit(device, 'dogs');
    await expectColor(button(device, /^Biscuit/), 'blue');
    await button(device, /^Biscuit/).click();
    await expectColor(button(device, 'Photo 1 of 2'), 'blue');
  }
  await expectBlueToLead(page);
  await goOnline(page);
  await expectBlueToLead(await anotherPhone(admin));
});

test('an upload is marked failed after three tries, and Retry sends it', async ({
  page,
  admin,
}) => {
  const dog = await openNewDog(page, admin);
  let tries = 0;
  await page.route(UPLOAD, (route) => ((tries += 1), route.abort()));
  await addPhotos(page, await photos('red'));

  await expect.poll(() => tries).toBeGreaterThan(1);
  await expect(text(page, 'Upload failed')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Upload failed')).toBeVisible();
  expect(tries).toBe(3);

  await button(page, /needs a look/).click();
  await button(page, 'Remove').click();
  await button(page.getByRole('dialog', { name: 'Remove this picture?' }), 'Cancel').click();
  await button(page, 'Back').click();

  await page.unroute(UPLOAD);
  await button(page, 'Retry').click();
  await expect.poll(dog.storedLabels).toEqual(['photo']);
  await expect(text(page, /Upload failed|Waiting to upload/)).toBeHidden();
});

test('pictures once seen show offline, and signing out wipes them', async ({
  page,
  admin,
  anotherPhone,
}) => {
  const first = await anotherPhone(admin);
  const dog = await openNewDog(page, admin);
  await visit(first, `dogs/${dog.id}`);
  await addPhotos(first, await photos('red'));
  await expectColor(button(page, 'Photo 1 of 1'), 'red');

  await goOffline(page);
  await addPhotos(page, await photos('blue'));
  await visit(page, 'dogs');
  await expectColor(button(page, /^Biscuit/), 'red');

  const [{ thumbUrl }] = await admin.api.call('listDocuments', { dogId: dog.id });
  const traces = () =>
    page.evaluate(async (path) => {
      const settled = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const uploads = await settled(indexedDB.open('dogear-uploads'));
      const httpCached = await fetch(path, { cache: 'only-if-cached', mode: 'same-origin' }).catch(
        () => null,
      );
      return {
        waiting: await settled(uploads.transaction('pictures').objectStore('pictures').count()),
        cached: Boolean(await caches.match(path)),
        inHttpCache: Boolean(httpCached?.ok),
      };
    }, thumbUrl);
  expect(await traces()).toEqual({ waiting: 1, cached: true, inHttpCache: false });

  await openTab(page, 'Dashboard');
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Discard and sign out').click();
  await expect.poll(traces).toEqual({ waiting: 0, cached: false, inHttpCache: false });
});

test('an intake’s photos can be removed and put first', async ({ page, admin }) => {
  await signIn(page, admin);
  await startIntake(page, 'Biscuit');
  await jumpToStep(page, 5);
  await addPhotos(page, await photos('red', 'green', 'blue'));

  await button(page, 'Photo 1 of 3').click();
  await button(page, 'Remove photo').click();
  await button(page, 'Photo 2 of 2').click();
  await button(page, 'Make first').click();
  await expectColor(button(page, 'Photo 1 of 2'), 'blue');

  await button(page, 'Finish').click();
  await expect(button(page, 'Next picture')).toBeVisible();
  await expectColor(button(page, 'Photo 1 of 2'), 'blue');
  await expectColor(button(page, 'Photo 2 of 2'), 'green');
});
