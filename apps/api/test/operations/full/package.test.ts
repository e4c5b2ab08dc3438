import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { pickBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { checkout } from '../support/build-server.ts';
import { expectToTakeInADog, httpsClient, selfSignedCertificate } from '../support/https.ts';
import { installation, scratchFolder } from '../support/installation.ts';
import { runToEnd } from '../support/processes.ts';
import { withBiscuit } from '../support/volunteer.ts';

// Without what the npm that runs these tests says about this checkout.
const env = pickBy(
  process.env,
  (_, name) => !/^npm_(?!config_)|^npm_config_(local_|work)/.test(name),
);
// SQLite is compiled three times here, and optimising it would take minutes each time.
const unoptimised = { CFLAGS: '-O0', CXXFLAGS: '-O0' };
const npm = (cwd, ...args) => runToEnd('npm', args, { cwd, env: { ...env, ...unoptimised } });

const installIn = (folder, source) => npm(folder, 'install', '--prefix', '.', '--no-audit', source);

async function expectToWork(folder) {
  const installed = join(folder, 'node_modules/dogear');
  const contents = () => readdirSync(installed, { recursive: true });
  const before = contents();
  expect(before.filter((path) => /^(dev|apps|packages|data)\b/.test(path))).toEqual([]);

  const command = [join(folder, 'node_modules/.bin/dogear')];
  const files = await selfSignedCertificate();
  const site = installation({ ...files, DATA_DIR: '' }, command);
  const send = httpsClient((await site.serve()).url, files.TLS_CERT);
  await expectToTakeInADog(send);
  const [, script] = /src="(\/app\/[^"]+\.js)"/.exec((await send('/app/')).text);
  const fonts = (await send(script)).text.match(/\/app\/assets\/[^"]+\.(ttf|woff2)/g);
  for (const font of fonts) expect((await send(font)).status, font).toBe(200);
  await site.backUp();

  expect(existsSync(join(site.env.HOME, '.dogear/dogear.sqlite'))).toBe(true);
  expect((await withBiscuit(installation({}, command))).photo).toHaveProperty('thumbUrl');
  expect(contents()).toEqual(before);
}

// One test, so that the two long installs run side by side.
test(
  'the package installs from its tarball and from git, and takes in a dog over HTTPS',
  { timeout: 20 * 60_000 },
  async () => {
    const [packed, fromTarball, fromGit] = [scratchFolder(), scratchFolder(), scratchFolder()];
    const installs = await Promise.allSettled([
      npm(checkout, 'pack', '--silent', '--pack-destination', packed).then((name) =>
        installIn(fromTarball, join(packed, name.trim())),
      ),
      installIn(fromGit, `git+${pathToFileURL(checkout)}`),
    ]);
    expect(installs.flatMap(({ reason }) => reason?.message ?? [])).toEqual([]);
    await expectToWork(fromTarball);
    await expectToWork(fromGit);
  },
);
