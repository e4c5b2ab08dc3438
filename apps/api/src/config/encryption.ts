import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { blame, OperatorError } from './operator-error.ts';
import type { Settings } from './settings.ts';

const LOOPBACK = /^(localhost|127(\.\d+){3}|::1)$/i;

export function requireEncryption({ host, tlsFiles, behindTlsProxy }: Settings): void {
  if (LOOPBACK.test(host) || tlsFiles || behindTlsProxy) return;
  throw new OperatorError(
    `HOST=${host} would send passwords over the network unencrypted. Set TLS_CERT and TLS_KEY, or BEHIND_TLS_PROXY=true if a proxy in front provides HTTPS.`,
  );
}

async function readPem<Parsed>(path: string, parse: (pem: Buffer) => Parsed) {
  const pem = await readFile(path);
  if (!pem.includes('-----BEGIN ')) throw new Error(`${path} is not a PEM file.`);
  return { pem, parsed: parse(pem) };
}

export async function readCertificate(files: NonNullable<Settings['tlsFiles']>) {
  const cert = await readPem(files.cert, (pem) => new X509Certificate(pem)).catch(
    blame('TLS_CERT'),
  );
  const key = await readPem(files.key, createPrivateKey).catch(blame('TLS_KEY'));
  if (!cert.parsed.checkPrivateKey(key.parsed)) {
    throw new OperatorError('TLS_KEY is not the key of the certificate in TLS_CERT.');
  }
  return { cert: cert.pem, key: key.pem };
}
