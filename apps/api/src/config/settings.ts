import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import type { Bucket, Place } from '../storage/place.ts';
import { OperatorError } from './operator-error.ts';

const logLevels = ['debug', 'info', 'warn', 'error', 'silent'] as const;

function wholeNumber(min: number, max: number) {
  const error = `must be a whole number from ${min} to ${max}.`;
  return z.coerce.number({ error }).int(error).min(min, error).max(max, error);
}

// No shell expands the `~` in a service file or an env file.
const path = z.string().transform((typed) => resolve(typed.replace(/^~(?=$|\/)/, homedir)));

const bucketUrl = z.url({
  protocol: /^https?$/,
  error: 'must be an address such as https://storage.example.org/bucket.',
});

const environmentSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(4280),
  HOST: z
    .union([z.hostname(), z.ipv6()], { error: 'must be a host name or an IP address.' })
    .default('127.0.0.1'),
  DATA_DIR: path.prefault('~/.dogear'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user:password@host/name.')
    .optional(),
  REQUESTS_PER_MINUTE: wholeNumber(1, 1_000_000_000).optional(),
  TLS_CERT: path.optional(),
  TLS_KEY: path.optional(),
  BEHIND_TLS_PROXY: z.stringbool({ error: 'must be true or false.' }).default(false),
  MEDIA_BUCKET_URL: bucketUrl.optional(),
  BACKUP_DIR: path.optional(),
  BACKUP_BUCKET_URL: bucketUrl.optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(logLevels, { error: `must be one of ${logLevels.join(', ')}.` }))
    .default('info'),
});
type Environment = z.infer<typeof environmentSchema>;

const meanings: Record<keyof Environment, string> = {
  PORT: 'the port to listen on (4280)',
  HOST: 'the address to listen on (127.0.0.1)',
  DATA_DIR: 'database, photos and backups (~/.dogear)',
  DATABASE_URL: 'PostgreSQL, in place of the embedded database',
  REQUESTS_PER_MINUTE: 'the limit for each sign-in',
  TLS_CERT: 'a PEM file with the certificate chain',
  TLS_KEY: "a PEM file with the certificate's key",
  BEHIND_TLS_PROXY: 'true if a proxy in front provides HTTPS',
  MEDIA_BUCKET_URL: 'an S3-compatible bucket for photos',
  BACKUP_DIR: 'a folder for backups',
  BACKUP_BUCKET_URL: 'an S3-compatible bucket for backups',
  S3_ACCESS_KEY_ID: "the buckets' access key",
  S3_SECRET_ACCESS_KEY: "that key's secret",
  S3_REGION: "the buckets' region (us-east-1)",
  LOG_LEVEL: `${logLevels.join(', ')} (info)`,
};

export const settingsHelp = () =>
  Object.entries(meanings)
    .map(([name, meaning]) => `  ${name.padEnd(22)}${meaning}`)
    .join('\n');

function readEnvironment(given: Record<string, string | undefined>): Environment {
  const read = environmentSchema.safeParse(mapValues(given, (value) => value?.trim() || undefined));
  if (read.success) return read.data;
  const faults = read.error.issues.map(({ path, message }) => `${path.join()} ${message}`);
  throw new OperatorError([...new Set(faults)].join(' '));
}

export function readSettings(given: Record<string, string | undefined>) {
  const env = readEnvironment(given);

  function needed(name: 'TLS_CERT' | 'TLS_KEY' | (`S3_${string}` & keyof Environment), by: string) {
    const value = env[name];
    if (!value) throw new OperatorError(`${name} must be set as well as ${by}.`);
    return value;
  }

  function bucket(setting: 'MEDIA_BUCKET_URL' | 'BACKUP_BUCKET_URL'): Bucket | undefined {
    const endpoint = env[setting];
    if (!endpoint) return undefined;
    return {
      setting,
      endpoint,
      region: env.S3_REGION,
      accessKeyId: needed('S3_ACCESS_KEY_ID', setting),
      secretAccessKey: needed('S3_SECRET_ACCESS_KEY', setting),
    };
  }

  if (env.BACKUP_DIR && env.BACKUP_BUCKET_URL) {
    throw new OperatorError('Set BACKUP_DIR or BACKUP_BUCKET_URL, not both.');
  }
  const inDataDir = (name: string) => ({ setting: 'DATA_DIR', folder: join(env.DATA_DIR, name) });
  const media: Place = bucket('MEDIA_BUCKET_URL') ?? inDataDir('media');
  const backups: Place = env.BACKUP_DIR
    ? { setting: 'BACKUP_DIR', folder: env.BACKUP_DIR }
    : (bucket('BACKUP_BUCKET_URL') ?? inDataDir('backups'));

  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: env.DATA_DIR,
    databaseUrl: env.DATABASE_URL,
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
    tlsFiles:
      env.TLS_CERT || env.TLS_KEY
        ? { cert: needed('TLS_CERT', 'TLS_KEY'), key: needed('TLS_KEY', 'TLS_CERT') }
        : undefined,
    behindTlsProxy: env.BEHIND_TLS_PROXY,
    logLevel: env.LOG_LEVEL,
    media,
    backups,
  };
}
export type Settings = ReturnType<typeof readSettings>;
