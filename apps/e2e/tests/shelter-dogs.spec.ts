import { loadShelterDogs, takeInShelterDog, type ShelterDog } from '@dogear/dev/shelter';
import { bareChip } from '@dogear/domain';
import type { Page } from '@playwright/test';
import { button, chip, field, heading, openTab, signIn, text } from '../support/app.ts';
import { finishIntake, savedFile, startIntake } from '../support/intake.ts';
import { backToDashboard, enterRecord, expectOnlyAlert } from '../support/medical.ts';
import { addAdopter, fillIn, markAdopted } from '../support/placement.ts';
import { expect, test } from '../support/test.ts';

/** Types a dog in as the shelter wrote it. A chip that is refused is left out, and the reason returned. */
async function typeIn(page: Page, dog: ShelterDog) {
  await startIntake(page, dog.name);
  await chip(page, { M: 'Male', F: 'Female', unknown: 'Unknown' }[dog.sex]).click();
  await fillIn(page, {
    Breed: dog.breed,
    'Age or birth date': dog.age,
    Color: dog.color,
    Microchip: dog.microchip,
  });
  await button(page, 'Next').click();
  const refusal = page.getByRole('alert');
  await expect(refusal.or(heading(page, 'Source and intake'))).toBeVisible();
  const [chipRefusal] = await refusal.allTextContents();
  if (chipRefusal) {
    await field(page, 'Microchip').fill('');
    await button(page, 'Next').click();
  }
  await fillIn(page, { 'Intake date': dog.intakeDate, 'Source notes': dog.sourceNotes });
  await chip(page, new RegExp(dog.sourceType, 'i')).click();
  const dogId = await finishIntake(page);
  await button(page, 'Back').click();
  return { dog: { id: dogId }, chipRefusal };
}

test("a shelter's 200 dogs go in, outlast a restart, and one goes from a positive test to a home", async ({
  page,
  admin,
  server,
  anotherPhone,
}) => {
  test.slow();
  await signIn(page, admin);
  const takenIn = [];
  for (const [position, given] of loadShelterDogs().entries()) {
    const { dog, chipRefusal } =
      position < 10 ? await typeIn(page, given) : await takeInShelterDog(admin.api, given);
    await savedFile(admin, dog.id);
    takenIn.push({ ...given, id: dog.id, chipRefusal });
  }
  expect(takenIn.filter(({ chipRefusal }) => chipRefusal)).toMatchObject([
    { microchip: '463825E56', chipRefusal: expect.stringMatching(/Only 10-digit.* 9 characters/) },
    { microchip: 'OA101D5E32', chipRefusal: expect.stringMatching(/letter O/) },
  ]);

  await page.close();
  await server.restart();
  const phone = await anotherPhone(admin);
  await button(phone, 'On Hold: 200').click();
  await expect(text(phone, '200 dogs')).toBeVisible();
  for (const { age, moves, microchip, chipRefusal, ...asTyped } of takenIn) {
    const kept = chipRefusal ? '' : microchip;
    const q = kept || asTyped.name;
    const found = await admin.api.call('listDogs', { query: { q } });
    expect(found.find(({ id }) => id === asTyped.id)).toMatchObject({
      ...asTyped,
      ageText: age,
      microchip: bareChip(kept) || null,
    });
    await phone.getByRole('searchbox').fill(q);
    await expect(text(phone, asTyped.name).first()).toBeVisible();
  }

  const nell = button(phone, /^Nell .*Beagle/);
  await phone.getByRole('searchbox').fill('nell');
  await nell.click();
  await enterRecord(phone, 'Heartworm test', { choose: ['Positive'], fill: { Date: 'yesterday' } });
  await backToDashboard(phone);
  await expectOnlyAlert(phone, 'red', 'Positive test, not treated', '1 day overdue');

  await openTab(phone, 'Dogs');
  await nell.click();
  await addAdopter(phone, 'Robin Vale');
  await markAdopted(phone);
  await backToDashboard(phone);
  await expect(button(phone, 'Adopted: 1')).toBeVisible();
  await expect.poll(() => admin.api.call('counts', {})).toMatchObject({ OnHold: 199, Adopted: 1 });
});
