import {
  endpoints,
  parseOrRefuse,
  splitRoute,
  type Endpoint,
  type EndpointName,
} from '@dogear/domain';
import { fastifyCompress } from '@fastify/compress';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { MemberCaller, Visitor } from '../services/caller.ts';
import { Encoded } from '../services/encoded.ts';
import { refuseOtherOwners } from '../services/stated-owners.ts';
import { accountHandlers } from './account-handlers.ts';
import { callerOf, pathIdsOf, type Admit } from './admission.ts';
import { createAttemptGuards } from './attempts.ts';
import { dogHandlers } from './dog-handlers.ts';
import { fosterHandlers } from './foster-handlers.ts';
import type { Handlers } from './handler.ts';
import { parseJsonBody } from './json-body.ts';
import { networkHandlers } from './network-handlers.ts';
import { describeRoute, statusOf } from './openapi.ts';

const handlers: Handlers = {
  ...accountHandlers,
  ...dogHandlers,
  ...fosterHandlers,
  ...networkHandlers,
};

async function readRequest({ body, query }: Endpoint, request: FastifyRequest) {
  const caller = callerOf<Visitor | MemberCaller>(request);
  if ('member' in caller) await refuseOtherOwners(caller, request.body, request.query);
  return {
    ...pathIdsOf(request),
    ...(body && { body: parseOrRefuse(body, request.body ?? {}) }),
    ...(query && { query: parseOrRefuse(query, request.query) }),
  };
}

function sendAnswer(endpoint: Endpoint, reply: FastifyReply, answer: unknown) {
  reply.code(statusOf(endpoint));
  if (!endpoint.answer) return reply.send();
  reply.type('application/json; charset=utf-8');
  if (!(answer instanceof Encoded)) return reply.send(JSON.stringify(answer));
  if (answer.total !== undefined) reply.header('X-Total-Count', answer.total);
  return reply.send(answer.body);
}

/** Every route of the domain's endpoint table. */
export async function endpointRoutes(app: FastifyInstance, { admit }: { admit: Admit }) {
  // Only lists and sync pages are worth compressing, and the fastest level shrinks them well.
  await app.register(fastifyCompress, {
    encodings: ['gzip'],
    threshold: 16 * 1024,
    // Up to here it takes about a millisecond, which is less than a stream would add.
    syncThreshold: 256 * 1024,
    zlibOptions: { level: 1, chunkSize: 64 * 1024 },
    globalDecompression: false,
  });
  app.addContentTypeParser('*', { parseAs: 'string' }, parseJsonBody);
  const guards = createAttemptGuards(app);

  for (const name of Object.keys(endpoints) as EndpointName[]) {
    const endpoint: Endpoint = endpoints[name];
    const { method, path } = splitRoute(endpoint);
    const handle = handlers[name] as (request: object, caller: Visitor) => Promise<unknown>;
    const guard = guards[name];
    app.route({
      method,
      url: path,
      schema: describeRoute(name, endpoint),
      onRequest: admit(endpoint.access, { answers: endpoint.answer !== undefined }),
      async handler(request, reply) {
        const parsed = await readRequest(endpoint, request);
        const attempt = () => handle(parsed, callerOf(request));
        return sendAnswer(endpoint, reply, await (guard ? guard(request, attempt) : attempt()));
      },
    });
  }
}
