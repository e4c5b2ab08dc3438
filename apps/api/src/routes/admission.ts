import { idSchema, Refusal, type Access } from '@dogear/domain';
import { mapValues } from 'es-toolkit/object';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { asMember, type Resources, type Visitor } from '../services/caller.ts';
import { isRepeat } from '../services/idempotency.ts';
import { digestOf } from '../services/secrets.ts';
import { identify } from '../services/sign-ins.ts';
import { nothingHere } from './errors.ts';
import { createAllowance } from './rate-limits.ts';

const CALLER = 'caller';

/** Whoever the route's `admit` hook let in. */
export const callerOf = <Admitted extends Visitor>(request: FastifyRequest) =>
  request.getDecorator<Admitted>(CALLER);

export const pathIdsOf = <Name extends string>({ params }: FastifyRequest) =>
  mapValues(params as Record<Name, string>, (given) => {
    const { data: id } = idSchema.safeParse(given);
    if (!id) throw nothingHere();
    return id;
  });

const bearerOf = ({ headers }: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];

/** A key used again on another route or for another thing is a new write, never a lost one. */
function receiptIdOf({ method, routeOptions, params, headers }: FastifyRequest) {
  const key = headers['idempotency-key'];
  if (!key || method === 'GET' || method === 'HEAD') return undefined;
  return digestOf(`${method} ${routeOptions.url}`, JSON.stringify(params).toLowerCase(), `${key}`);
}

export type Admit = ReturnType<typeof createAdmission>;

/** Makes `onRequest` hooks that check a caller before any of the body is read. */
export function createAdmission(app: FastifyInstance, resources: Resources, perMinute: number) {
  app.decorateRequest(CALLER, null);
  const requests = createAllowance(app, {
    of: 'requests',
    max: perMinute,
    minutes: 1,
    keyOf: (request) => bearerOf(request) ?? '',
  });

  return (access: Access = 'member', { answers = true } = {}) =>
    async (request: FastifyRequest, reply: FastifyReply) => {
      reply.header('Cache-Control', 'no-store');
      const visitor = { ...resources, receiptId: receiptIdOf(request) };
      if (access === 'anyone') return request.setDecorator(CALLER, visitor);

      const caller = await identify(visitor, bearerOf(request));
      await requests.spend(request);
      // The first time may have taken away what the request needs: a rescue, a role or a password.
      if (!answers && (await isRepeat(caller))) return reply.code(204).send();
      if (access === 'account') return request.setDecorator(CALLER, caller);

      const member = asMember(caller);
      if (access === 'admin' && caller.account.role !== 'admin' && !(await isRepeat(caller))) {
        throw new Refusal('adminOnly', 'Only an admin can do this.');
      }
      request.setDecorator(CALLER, member);
    };
}
