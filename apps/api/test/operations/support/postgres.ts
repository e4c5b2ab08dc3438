import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { freePort, launch, runToEnd } from './processes.ts';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** PostgreSQL will not run as root. */
async function unprivileged() {
  if (process.getuid() !== 0) return {};
  const id = async (flag) => Number(await runToEnd('id', [flag, 'nobody']));
  return { uid: await id('-u'), gid: await id('-g') };
}

/** A cluster of the tests' own, on a free loopback port. */
export async function startPostgres() {
  const folder = mkdtempSync(join(tmpdir(), 'dogear-postgres-'));
  const user = await unprivileged();
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const PATH = [...versions.map((v) => join(DEBIAN_VERSIONS, v, 'bin')), process.env.PATH].join(
    ':',
  );
  const options = { ...user, cwd: folder, env: { PATH, PGDATA: folder, LC_ALL: 'C.UTF-8' } };
  await runToEnd('initdb', ['--username=dogear', '--auth=trust', '--no-sync'], options);

  const port = await freePort();
  let server;
  const cluster = {
    url: `postgres://dogear@127.0.0.1:${port}/postgres`,
    async start() {
      server = launch('postgres', ['-h', '127.0.0.1', '-p', port, '-k', '', '-N', 300], options);
      await server.prints(/ready to accept connections/);
    },
    /** Its immediate shutdown: connections are cut, and the next start recovers from the log. */
    crash: () => server.stop('SIGQUIT'),
    async remove() {
      await cluster.crash();
      rmSync(folder, { recursive: true });
    },
  };
  await cluster.start();
  return cluster;
}

export async function newDatabase(clusterUrl) {
  const name = `operations_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return new URL(name, clusterUrl).href;
}
