import { randomUUID } from 'node:crypto';
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { latestDatabaseVersion } from '../../src/db/migrate.ts';
import { installation, scratchFolder, setups } from './support/installation.ts';
import { phone } from './support/volunteer.ts';

const fixtures = join(import.meta.dirname, '../fixtures');

test('the present version of the database has a fixture', () => {
  expect(readdirSync(fixtures)).toContain(`version-${latestDatabaseVersion}`);
});

describe.each(readdirSync(fixtures))('%s', (version) => {
  const expected = JSON.parse(readFileSync(join(fixtures, version, 'expected.json'), 'utf8'));

  function copyOf(path) {
    const folder = scratchFolder();
    cpSync(join(fixtures, version, path), folder, { recursive: true });
    return folder;
  }

  async function expectToOpenWhole(site) {
    await site.serve();
    const [, code] = /code: (\S+)/.exec(await site.run('reset-password', expected.email));
    const body = { email: expected.email, code, newPassword: randomUUID() };
    const admin = phone(site, (await phone(site).call('resetPassword', { body })).token);

    expect(await admin.call('sync')).toMatchObject(expected.rescue);
    const [{ url, mediaKey }] = expected.rescue.files.flatMap(({ documents }) => documents);
    const photo = Buffer.from(await (await admin.get(url)).arrayBuffer());
    expect(photo).toEqual(readFileSync(join(fixtures, version, 'media', mediaKey)));
    expect(await admin.takeIn('Newcomer')).toMatchObject({ status: 'OnHold' });
  }

  test('its database opens', () => expectToOpenWhole(installation({ DATA_DIR: copyOf('.') })));

  test.each(setups)('its backup restores to $name', async ({ install }) => {
    const site = await install({ BACKUP_DIR: copyOf('backups'), BACKUP_BUCKET_URL: '' });
    await site.run('restore');
    await expectToOpenWhole(site);
  });
});
