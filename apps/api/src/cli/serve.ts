import type { AddressInfo } from 'node:net';
import { buildApp } from '../app.ts';
import { createDailyBackups } from '../backup/daily-backups.ts';
import { upgradeDatabase } from '../backup/upgrade.ts';
import { readCertificate } from '../config/encryption.ts';
import { blame } from '../config/operator-error.ts';
import type { Settings } from '../config/settings.ts';
import { version } from '../config/version.ts';
import { openDatabase } from '../db/open-database.ts';
import { describePlace } from '../storage/place.ts';
import { checkDatabase, lockToUse, openSite } from './open-site.ts';
import { showProgress } from './progress.ts';

const FINISH_REQUESTS_WITHIN_MS = 10_000;

/** Only the proxy itself is believed: anything before it in X-Forwarded-For is the caller's word. */
const nearestProxy = (_address: string, hop: number) => hop === 0;

/** Ctrl+C under `npm start` arrives twice, so a second signal must not cut the stop short. */
const stopSignal = () =>
  new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

function announce(settings: Settings, { port }: AddressInfo): void {
  const { host, tlsFiles, databaseUrl, dataDir, backups } = settings;
  const address = `${tlsFiles ? 'https' : 'http'}://${host.includes(':') ? `[${host}]` : host}`;
  const data = databaseUrl ? 'PostgreSQL' : dataDir;
  console.log(
    `Dogear is running at ${address}:${port} (data in ${data}, backups in ${describePlace(backups)})`,
  );
}

/** Resolves once a stop signal has come and the server has finished what it had begun. */
export async function serve(settings: Settings, webRoot?: string): Promise<void> {
  const https = settings.tlsFiles && (await readCertificate(settings.tlsFiles));
  const site = await openSite(settings);
  const release = await lockToUse(site);
  await checkDatabase(site);
  const db = openDatabase(site);
  await upgradeDatabase(site, db, showProgress);

  const dailyBackups = createDailyBackups(site);
  const app = await buildApp({
    db,
    media: site.media,
    webRoot,
    https,
    trustProxy: settings.behindTlsProxy && nearestProxy,
    requestsPerMinute: settings.requestsPerMinute,
    logger: { level: settings.logLevel, stream: process.stdout },
    backupStatus: dailyBackups.status,
    version,
  });
  await app
    .listen({ host: settings.host, port: settings.port, listenTextResolver: () => 'Listening' })
    .catch((error) => blame(/^(EADDRINUSE|EACCES)$/.test(error.code) ? 'PORT' : 'HOST')(error));
  const stopping = stopSignal();
  announce(settings, app.server.address() as AddressInfo);
  dailyBackups.start(app.log);

  app.log.info({ signal: await stopping }, 'Stopping');
  setTimeout(() => app.server.closeAllConnections(), FINISH_REQUESTS_WITHIN_MS).unref();
  // A connection that was busy at the signal would otherwise be kept alive after its answer.
  setInterval(() => app.server.closeIdleConnections(), 100).unref();
  await Promise.all([app.close(), dailyBackups.stop()]);
  await db.destroy();
  await release();
}
