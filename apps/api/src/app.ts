import type { ServerOptions } from 'node:https';
import { fastifyRateLimit } from '@fastify/rate-limit';
import { fastify, LogController, type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { ensureEpoch } from './db/installation.ts';
import { createAdmission } from './routes/admission.ts';
import { endpointRoutes } from './routes/endpoint-routes.ts';
import { answerBrokenRequest, answerError, nothingHere } from './routes/errors.ts';
import { BODY_BYTES } from './routes/json-body.ts';
import { logAnswer, loggerOptions, type LogSettings } from './routes/logging.ts';
import { documentOnly, publishOpenApi } from './routes/openapi.ts';
import { pictureRoutes } from './routes/picture-routes.ts';
import { addSecurityHeaders } from './routes/security-headers.ts';
import { webRoutes } from './routes/web-routes.ts';
import type { Resources } from './services/caller.ts';
import { startMediaSweeper } from './services/media-sweeper.ts';
import { createWriteQueue } from './services/write-queue.ts';

const REQUESTS_PER_MINUTE = 6_000;
/** Long enough to send the largest upload over a weak signal. */
const REQUEST_ARRIVES_WITHIN_MS = 10 * 60_000;

/** `db` is already migrated, and closing the app leaves it open. */
export interface AppOptions extends Omit<Resources, 'queueWrite' | 'sweepMedia'> {
  /** The folder of the web build. With none, only the API is served. */
  webRoot?: string;
  https?: ServerOptions;
  trustProxy?: FastifyServerOptions['trustProxy'];
  /** For each sign-in. */
  requestsPerMinute?: number;
  logger?: LogSettings;
}

/** The whole server, not yet listening. */
export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { db, media, webRoot, backupStatus, version } = options;
  await ensureEpoch(db);

  const app: FastifyInstance = fastify({
    https: options.https ?? null,
    trustProxy: options.trustProxy,
    logger: loggerOptions(options.logger),
    logController: new LogController({ disableRequestLogging: true }),
    schemaController: documentOnly,
    bodyLimit: BODY_BYTES,
    requestTimeout: REQUEST_ARRIVES_WITHIN_MS,
    return503OnClosing: false,
    frameworkErrors: answerError,
    clientErrorHandler: answerBrokenRequest,
  });
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) => answerError(nothingHere(), request, reply));
  app.addHook('onRequest', addSecurityHeaders);
  app.addHook('onResponse', logAnswer);
  app.removeAllContentTypeParsers();
  await app.register(fastifyRateLimit, { global: false });
  await publishOpenApi(app, version);

  const { sweepMedia, stop } = startMediaSweeper({ db, media }, (err) =>
    app.log.warn({ err }, 'unused pictures could not be removed yet'),
  );
  app.addHook('onClose', stop);

  const queueWrite = createWriteQueue(db);
  const resources = { db, queueWrite, media, sweepMedia, backupStatus, version };
  const admit = createAdmission(app, resources, options.requestsPerMinute ?? REQUESTS_PER_MINUTE);
  app.register(endpointRoutes, { admit });
  app.register(pictureRoutes, { admit });
  if (webRoot) app.register(webRoutes, { webRoot });
  return app;
}
