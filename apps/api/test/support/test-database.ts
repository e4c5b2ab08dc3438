import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';

async function administer(statement: string) {
  const client = new Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A scratch folder and, when TEST_DATABASE_URL names a PostgreSQL server, a fresh database on it. */
export async function createTestPlace() {
  const dataDir = await mkdtemp(join(tmpdir(), 'dogear-test-'));
  const name = `dogear_test_${randomBytes(8).toString('hex')}`;
  let databaseUrl: string | undefined;
  if (process.env.TEST_DATABASE_URL) {
    await administer(`create database ${name}`);
    databaseUrl = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name }).href;
  }
  return {
    dataDir,
    databaseUrl,
    async remove() {
      if (databaseUrl) await administer(`drop database ${name} with (force)`);
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
