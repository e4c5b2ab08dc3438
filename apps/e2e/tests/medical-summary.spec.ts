import { goOffline } from '../support/offline.ts';
import { addPhotos, expectColor, openNewDog, photos, printSummary } from '../support/pictures.ts';
import { expect, test } from '../support/test.ts';

const table = (paper, title) =>
  paper.getByRole('table').filter({ has: paper.getByRole('columnheader', { name: title }) });

test('the summary is made offline, with the dog’s care and nothing about people', async ({
  page,
  admin,
}) => {
  const nextYear = new Date().getFullYear() + 1;
  const dog = await openNewDog(page, admin, {
    breed: 'Beagle',
    microchip: '985112345678903',
    intakeDate: '2026-01-02',
    behaviorNotes: 'Secret: guards food',
    sourceNotes: 'Secret: surrendered by a neighbour',
    shelterId: 'Secret-17',
    records: [
      {
        type: 'vaccine',
        name: 'Rabies',
        tagNumber: 'R-204',
        date: '2026-01-05',
        nextDue: `${nextYear}-06-05`,
      },
      { type: 'preventative', name: 'Heartgard', date: '2026-01-05', nextDue: '2026-02-05' },
      { type: 'hwTest', name: 'Antigen', result: 'positive', date: '2026-01-05' },
      {
        type: 'hwTreatment',
        plan: 'threeInjections',
        step: 'injection1',
        doseMg: 30,
        date: '2026-03-06',
        nextDue: `${nextYear}-04-05`,
      },
    ],
  });
  await admin.write(
    'addAdopter',
    { dogId: dog.id },
    { name: 'Secret Adopter', phone: '512-555-0142' },
  );
  await admin.write('markAdopted', { dogId: dog.id });
  await page.reload();
  await expect(page.getByText('Secret Adopter').first()).toBeVisible();
  await goOffline(page);
  await addPhotos(page, await photos('green'));

  const paper = await printSummary(page);
  await expect(paper.getByRole('heading')).toHaveText('Biscuit');
  await expectColor(paper.getByRole('banner'), 'green');
  await expect(paper.getByRole('definition')).toContainText([
    'Beagle',
    '985112345678903',
    'Positive',
  ]);
  await expect(paper.getByRole('complementary')).toContainText('Exercise restriction');
  await expect(table(paper, 'What is due').getByRole('row')).toContainText([
    /Feb 5, 2026\s+Heartgard\s+Overdue/,
    /Apr 5, \d+\s+Injection 2\s*$/,
    /Apr 6, \d+\s+Injection 3\s+Projected/,
    /Jun 5, \d+\s+Rabies/,
  ]);
  await expect(table(paper, 'Vaccines')).toContainText(/Jan 5, 2026\s+Rabies.*Tag R-204/s);
  await expect(table(paper, 'Heartworm tests')).toContainText('Antigen · Positive');
  await expect(table(paper, 'Heartworm treatment')).toContainText(/Injection 1\s+30 mg/);
  expect(await paper.content()).not.toMatch(/Secret|555-0142|Avery|example\.org/);
});

test('what users typed stays text in the summary', async ({ page, admin }) => {
  const typed = (field) => `"</style></title><i id=${field}>&amp; $t(common.add)`;
  const [name, breed, color, vaccine, clinic, notes] = ['a', 'b', 'c', 'd', 'e', 'f'].map(typed);
  await openNewDog(page, admin, {
    name,
    breed,
    color,
    records: [{ type: 'vaccine', date: '2026-01-05', name: vaccine, clinic, notes }],
  });

  const paper = await printSummary(page);
  for (const value of [name, breed, color, vaccine, clinic, notes]) {
    await expect(paper.locator('body')).toContainText(value);
  }
  await expect(paper).toHaveTitle(`${name} medical summary`);
  await expect(paper.locator('i')).toHaveCount(0);
});
