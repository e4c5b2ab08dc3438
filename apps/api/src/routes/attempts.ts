import { emailSchema, Refusal, type EndpointName, type RefusalCode } from '@dogear/domain';
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Caller } from '../services/caller.ts';
import { callerOf } from './admission.ts';
import { createAllowance, type Allowance } from './rate-limits.ts';

type KeyOf = (request: FastifyRequest) => string;
type Guard = (request: FastifyRequest, attempt: () => Promise<unknown>) => Promise<unknown>;

const WRONG_GUESSES: RefusalCode[] = ['wrongCredentials', 'wrongInviteCode', 'wrongResetCode'];

const isWrongGuess = (error: unknown) =>
  error instanceof Refusal &&
  (WRONG_GUESSES.includes(error.code) ||
    Boolean(error.fields?.password ?? error.fields?.currentPassword));

const addressOf: KeyOf = ({ ip = '' }) => normalizeIP(ip);
const emailOf: KeyOf = ({ body }) => emailSchema.parse((body as { email: string }).email);
const accountOf: KeyOf = (request) => callerOf<Caller>(request).account.uid;

/** Only a wrong guess counts, so a whole team can sign in from one address. */
function countingWrongGuesses(subjectOf: KeyOf, allowances: Allowance[]): Guard {
  // Guesses at one secret take turns, so that right ones in flight do not use up the allowance.
  const turns = new LRUCache<string, LimitFunction>({ max: 1_000, memoMethod: () => pLimit(1) });
  return (request, attempt) =>
    turns.memo(subjectOf(request))(async () => {
      let refundable: Allowance[] = [];
      try {
        for (const allowance of allowances) {
          await allowance.spend(request);
          refundable.push(allowance);
        }
        return await attempt();
      } catch (error) {
        if (isWrongGuess(error)) refundable = [];
        throw error;
      } finally {
        for (const allowance of refundable) await allowance.refund(request);
      }
    });
}

/** Guards for the endpoints at which a secret can be guessed, or a password hashed by anyone. */
export function createAttemptGuards(app: FastifyInstance): Partial<Record<EndpointName, Guard>> {
  const allow = (max: number, keyOf: KeyOf) =>
    createAllowance(app, { of: 'attempts', max, minutes: 15, keyOf });
  const callsFromAddress = allow(2_000, addressOf);
  const guessesFromAddress = allow(500, addressOf);

  const signedOut =
    (guard: Guard): Guard =>
    async (request, attempt) => {
      await callsFromAddress.spend(request);
      return guard(request, attempt);
    };
  // The tight limit is for each address, so a stranger's guesses do not lock the owner out.
  const byEmail = () =>
    countingWrongGuesses(emailOf, [
      allow(10, (request) => `${addressOf(request)} ${emailOf(request)}`),
      allow(100, emailOf),
      guessesFromAddress,
    ]);
  const byAccount = () =>
    countingWrongGuesses(accountOf, [allow(10, accountOf), guessesFromAddress]);
  const ownPassword = byAccount();

  return {
    register: signedOut((_, attempt) => attempt()),
    login: signedOut(byEmail()),
    resetPassword: signedOut(byEmail()),
    joinRescue: byAccount(),
    changePassword: ownPassword,
    deleteAccount: ownPassword,
  };
}
