import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inject, onTestFinished } from 'vitest';
import { readSettings } from '../../../src/config/settings.ts';
import { storeAt } from '../../../src/storage/store-at.ts';
import { newBuckets } from './buckets.ts';
import { checkout } from './build-server.ts';
import { newDatabase } from './postgres.ts';
import { launch } from './processes.ts';

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'dogear-operations-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export const ADDRESS = /Dogear is running at (https?:\/\/\S+)/;

export const builtCommand = [process.execPath, join(checkout, 'dist/dogear.js')];

/** Where it is now noon, so that neither midnight nor the hour of backups falls within a test. */
const hoursPastNoon = new Date().getUTCHours() - 12;
const ZONE_AT_NOON = `Etc/GMT${hoursPastNoon < 0 ? '' : '+'}${hoursPastNoon}`;

/** The built `dogear` command on scratch data, as an operator runs it. */
export function installation(given = {}, command = builtCommand) {
  const home = scratchFolder();
  const env = {
    PATH: process.env.PATH,
    HOME: home,
    TZ: ZONE_AT_NOON,
    PORT: '0',
    DATA_DIR: join(home, 'data'),
    REQUESTS_PER_MINUTE: '1000000',
    ...given,
  };
  function start(args, more = {}) {
    const [program, ...first] = command;
    const running = launch(program, [...first, ...args], { cwd: home, env: { ...env, ...more } });
    onTestFinished(() => running.stop('SIGKILL'));
    return running;
  }

  const site = {
    env,
    /** The address of the server that was started last. */
    url: '',
    settings: () => readSettings(env),
    media: () => storeAt(site.settings().media),
    backups: () => storeAt(site.settings().backups),
    opened: () => ({ ...site.settings(), media: site.media(), backups: site.backups() }),
    attempt: (...args) => start(args).ended,
    async run(...args) {
      const { status, stdout, stderr } = await site.attempt(...args);
      if (status !== 0) throw new Error(`dogear ${args.join(' ')} failed:\n${stdout}${stderr}`);
      return stdout;
    },
    backUp: async () => /\S+-manual/.exec(await site.run('backup'))[0],
    async serve(more) {
      const server = start(['serve'], more);
      const [, url] = await server.prints(ADDRESS);
      site.url = url;
      return { ...server, url };
    },
  };
  return site;
}

const services = inject('services');

export const networkSettings = async () => ({
  DATABASE_URL: await newDatabase(services.postgres),
  ...(await newBuckets(services.buckets)),
});

/** `npm test` needs only Node, so it has the first alone. `npm run test:operations` has both. */
export const setups = [
  { name: 'the embedded database and folders', install: async (more) => installation(more) },
  services && {
    name: 'PostgreSQL and buckets',
    install: async (more) => installation({ ...(await networkSettings()), ...more }),
  },
].filter(Boolean);

/** Settings that give another installation the same backups. */
export const backupsOf = ({ env }) =>
  env.BACKUP_BUCKET_URL
    ? { BACKUP_BUCKET_URL: env.BACKUP_BUCKET_URL }
    : { BACKUP_DIR: join(env.DATA_DIR, 'backups') };
