import { join } from 'node:path';
import { buildApp, type AppOptions } from '../../src/app.ts';
import { migrate } from '../../src/db/migrate.ts';
import { openDatabase } from '../../src/db/open-database.ts';
import { createFolderStore } from '../../src/storage/folder-store.ts';
import { createTestPlace } from './test-database.ts';

/** The real server in this process, on a free loopback port, with data that `stop` removes. */
export async function startTestServer(options: Partial<Omit<AppOptions, 'db'>> = {}) {
  const { remove, ...place } = await createTestPlace();
  const media = options.media ?? createFolderStore(join(place.dataDir, 'media'));

  async function listen(port: number) {
    const db = openDatabase(place);
    await migrate(db);
    const backupStatus = async () => ({ lastBackupAt: null, failedAt: null });
    const app = await buildApp({ version: 'test', backupStatus, ...options, db, media });
    const url = await app.listen({ host: '127.0.0.1', port });
    return { app, db, url, close: () => app.close().then(() => db.destroy()) };
  }

  let running = await listen(0);
  const { url } = running;
  return {
    ...place,
    url,
    media,
    get app() {
      return running.app;
    },
    get db() {
      return running.db;
    },
    /** Closes the server and its database, and opens them again at the same address. */
    async restart() {
      await running.close();
      running = await listen(Number(new URL(url).port));
    },
    async stop() {
      await running.close();
      await remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
