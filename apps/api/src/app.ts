import type { ServerOptions } from 'node:https';
import type { ApiAnswer } from '@dogear/domain';
import { fastify, type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { ensureEpoch } from './db/installation.ts';
import type { Database } from './db/tables.ts';
import type { ObjectStore } from './storage/object-store.ts';

export interface AppOptions {
  /** Already migrated. Closing the app leaves it open. */
  db: Database;
  media: ObjectStore;
  /** The folder of the web build. With none, only the API is served. */
  webRoot?: string;
  https?: ServerOptions;
  trustProxy?: FastifyServerOptions['trustProxy'];
  /** For each sign-in. */
  requestsPerMinute?: number;
  logger?: boolean | { level?: string; stream?: { write(line: string): void } };
  backupStatus: () => Promise<ApiAnswer<'backupStatus'>>;
  version: string;
}

export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { db, https = null, trustProxy, logger, version } = options;
  const app: FastifyInstance = fastify({ https, trustProxy, logger });
  await ensureEpoch(db);
  app.get('/health', () => ({ status: 'ok', version }));
  return app;
}
