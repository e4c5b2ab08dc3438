import type { ApiAnswer } from '@dogear/domain';
import { isSameDay, subHours } from 'date-fns';
import { delay, noop } from 'es-toolkit';
import type { FastifyBaseLogger } from 'fastify';
import { causeOf } from '../config/operator-error.ts';
import { listBackups } from './format.ts';
import { tryLock } from './locks.ts';
import { pruneBackups } from './retention.ts';
import { hasAccounts } from './rows.ts';
import { withDatabase, type Site } from './site.ts';
import { takeBackup } from './take-backup.ts';

/** A day's backup is due at this hour of the server's time, or as soon after as it can be made. */
const DUE_HOUR = 3;
const LOOK_EVERY_MS = 10 * 60_000;

export function createDailyBackups(site: Site) {
  const stopping = new AbortController();
  const { signal } = stopping;
  let running: Promise<void> | undefined;
  let lastBackupAt: Date | undefined;
  // Not stored, since a full disk could not store it. Every process tries, so every process knows.
  let failedAt: Date | undefined;

  async function list() {
    const backups = await listBackups(site.backups);
    lastBackupAt = backups[0]?.takenAt;
    return backups;
  }

  async function isDue(): Promise<boolean> {
    const backups = await list();
    const today = subHours(new Date(), DUE_HOUR);
    const isDone = backups.some(
      ({ reason, takenAt }) => reason === 'daily' && isSameDay(subHours(takenAt, DUE_HOUR), today),
    );
    // An empty server, set up after a disaster, must not push out the backups that it needs.
    return !isDone && (backups.length === 0 || withDatabase(site, hasAccounts));
  }

  async function backUpIfDue(log: FastifyBaseLogger): Promise<void> {
    const release = await tryLock(site, 'backUp');
    if (!release) return;
    try {
      if (await isDue()) {
        const { name, counts } = await takeBackup(site, 'daily', () => signal.throwIfAborted());
        await pruneBackups(site.backups, await list(), new Date());
        log[counts.lostPhotos > 0 ? 'warn' : 'info']({ backup: name, ...counts }, 'Backed up');
      }
      failedAt = undefined;
    } finally {
      await release();
    }
  }

  async function keepBackingUp(log: FastifyBaseLogger): Promise<void> {
    while (!signal.aborted) {
      await backUpIfDue(log).catch((error: unknown) => {
        failedAt = new Date();
        if (!signal.aborted) log.error({ cause: causeOf(error) }, 'The backup failed');
      });
      await delay(LOOK_EVERY_MS, { signal }).catch(noop);
    }
  }

  return {
    start(log: FastifyBaseLogger) {
      running = keepBackingUp(log);
    },

    async stop() {
      stopping.abort();
      await running;
    },

    async status(): Promise<ApiAnswer<'backupStatus'>> {
      const failure = await list().then(
        () => failedAt,
        () => new Date(),
      );
      const stillFailing = failure && !(lastBackupAt && lastBackupAt > failure);
      return {
        lastBackupAt: lastBackupAt?.toISOString() ?? null,
        failedAt: stillFailing ? failure.toISOString() : null,
      };
    },
  };
}
