import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { installing, isDone } from '../../../../scripts/steps.js';
import { checkout } from './support/build-server.ts';
import { ADDRESS, scratchFolder } from './support/installation.ts';
import { launch } from './support/processes.ts';

test.each(['SIGINT', 'SIGTERM'])('npm run api serves until npm is sent %s', async (signal) => {
  expect(isDone(installing), 'Run `npm run setup` first, or this would reinstall').toBe(true);
  const cwd = scratchFolder();
  const env = { PATH: process.env.PATH, HOME: cwd, PORT: '0', DATA_DIR: 'here' };
  const npm = launch('npm', ['--prefix', checkout, '--no-update-notifier', 'run', 'api'], {
    cwd,
    env,
  });
  onTestFinished(() => npm.stop());
  const [, url] = await npm.prints(ADDRESS);
  expect((await fetch(`${url}/health`)).status).toBe(200);
  expect(existsSync(join(cwd, 'here/dogear.sqlite'))).toBe(true);

  expect(await npm.stop(signal)).toMatchObject({ status: 0 });
  await expect(fetch(`${url}/health`)).rejects.toThrow();
});
