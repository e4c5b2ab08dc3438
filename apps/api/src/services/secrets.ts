import { hash as digest, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

/** Of OWASP's equally strong settings for Argon2id, the library's default, the least in memory. */
const ARGON2 = { memoryCost: 7_168, timeCost: 5, parallelism: 1 };
/** No 0, O, 1 or I: codes are read aloud and typed on phones. */
const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const CHARACTERS_PER_CODE = 10;

const hashing = pLimit(2);

export const hashPassword = (password: string) => hashing(() => hash(password.normalize(), ARGON2));

/** Takes as long with no account as with one, so timing does not tell which emails have accounts. */
export async function isPasswordOf(
  account: { passwordHash: string } | undefined,
  password: string,
): Promise<boolean> {
  if (account) return hashing(() => verify(account.passwordHash, password.normalize()));
  await hashPassword(password);
  return false;
}

const sha256 = (parts: string[]) => digest('sha256', parts.join('\n'), 'buffer');

/** For secrets that are random already, which need no slow hash. */
export const digestOf = (...parts: string[]) => sha256(parts).toString('base64url');

export const newToken = () => randomBytes(32).toString('base64url');

/** A code to type, which the same secret always gives again. */
export const codeFrom = (...secret: string[]) =>
  [...sha256(secret).subarray(0, CHARACTERS_PER_CODE)]
    .map((byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length])
    .join('');

export const newCode = () => codeFrom(newToken());
