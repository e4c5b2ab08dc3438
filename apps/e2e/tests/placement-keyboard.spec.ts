import { button, chip, field } from '../support/app.ts';
import { tabTo } from '../support/keyboard.ts';
import {
  expectStatus,
  openDialog,
  signInAtDog,
  statusPicker,
  timeline,
} from '../support/placement.ts';
import { expect, test } from '../support/test.ts';

test('an adoption and a return can be done by keyboard alone', async ({ page, admin }) => {
  await admin.addDog({ name: 'Biscuit' });
  await signInAtDog(page, admin, 'Biscuit');
  const { keyboard } = page;
  async function press(target, key = 'Enter') {
    await tabTo(page, target);
    await keyboard.press(key);
  }

  await press(button(page, 'Add adopter').first());
  await expect(field(page, 'Name')).toBeFocused();
  await keyboard.type('Maria Lopez\n');
  await expect(field(page, 'Phone')).toBeFocused();
  await keyboard.type('512-555-0142');
  await press(button(page, 'Save'));
  await press(button(page, 'Mark adopted'));
  await press(button(openDialog(page), 'Mark adopted'));
  await expectStatus(page, 'Adopted');
  await expect(openDialog(page)).toBeHidden();

  // The first arrow opens the list, so that In Foster is not picked on the way to On Hold.
  await press(statusPicker(page), 'ArrowDown');
  await expect(page.locator('select:open')).toBeAttached();
  for (const key of ['ArrowDown', 'ArrowDown', 'Enter']) await keyboard.press(key);
  await press(chip(page, 'Returned'), 'Space');
  await tabTo(page, field(page, 'Reason'));
  await keyboard.type('moving');
  await press(button(page, 'Change status'));
  await expect(timeline(page).first()).toContainText(/Returned by Maria Lopez.*moving.*On Hold/);
});
