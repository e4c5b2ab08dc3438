import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { S3mini } from 's3mini';
import { freePort, launch } from './processes.ts';

/** `rclone serve s3` over a scratch folder, on a free loopback port. */
export async function startBuckets() {
  const folder = mkdtempSync(join(tmpdir(), 'dogear-buckets-'));
  const address = `127.0.0.1:${await freePort()}`;
  const keys = { accessKeyId: randomUUID(), secretAccessKey: randomUUID() };
  const args = ['--addr', address, '--auth-key', Object.values(keys).join(), '--config', ''];
  let server;
  const service = {
    access: { url: `http://${address}`, ...keys },
    async start() {
      server = launch('rclone', ['serve', 's3', folder, ...args], {
        env: { PATH: process.env.PATH, HOME: tmpdir() },
      });
      await server.prints(/Starting s3 server/);
    },
    crash: () => server.stop('SIGKILL'),
    async remove() {
      await service.crash();
      rmSync(folder, { recursive: true });
    },
  };
  await service.start();
  return service;
}

/** Settings that put media and backups in new buckets. */
export async function newBuckets({ url, ...keys }) {
  async function create() {
    const endpoint = `${url}/${randomUUID()}`;
    await new S3mini({ ...keys, endpoint, region: 'us-east-1' }).createBucket();
    return endpoint;
  }
  return {
    MEDIA_BUCKET_URL: await create(),
    BACKUP_BUCKET_URL: await create(),
    S3_ACCESS_KEY_ID: keys.accessKeyId,
    S3_SECRET_ACCESS_KEY: keys.secretAccessKey,
  };
}
