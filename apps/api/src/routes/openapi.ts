import { idSchema, refusalBodySchema, splitRoute, type Endpoint } from '@dogear/domain';
import { fastifySwagger } from '@fastify/swagger';
import type { FastifyInstance, FastifySchema, FastifyServerOptions } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

const refusal = z.object({ error: refusalBodySchema }).describe('A refusal. Read its `code`.');

const writeHeaders = z.object({
  'Idempotency-Key': z.string().optional().describe('A repeat succeeds and changes nothing.'),
});

const AUDIENCES = {
  anyone: 'Needs no sign-in.',
  account: 'For anyone signed in.',
  member: 'For members of a rescue.',
  admin: "For a rescue's admins.",
};

export function statusOf({ answer, creates }: Endpoint): number {
  if (!answer) return 204;
  return creates ? 201 : 200;
}

export function describeRoute(
  operationId: string,
  endpoint: Endpoint,
  answerType = 'application/json',
): FastifySchema {
  const { summary, access = 'member', query, body, answer } = endpoint;
  const { method, path } = splitRoute(endpoint);
  const ids = [...path.matchAll(/:(\w+)/g)].map(([, name]) => [name, idSchema]);
  const success = answer
    ? { description: 'Done.', content: { [answerType]: { schema: answer } } }
    : z.null().describe('Done.');
  return {
    operationId,
    summary,
    description: AUDIENCES[access],
    security: access === 'anyone' ? [] : [{ bearer: [] }],
    ...(ids.length > 0 && { params: z.object(Object.fromEntries(ids)) }),
    ...(method !== 'GET' && { headers: writeHeaders }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { [statusOf(endpoint)]: success, default: refusal },
  };
}

/** Routes' schemas only document, as handlers parse with the domain's words. So Ajv never loads. */
export const documentOnly = {
  compilersFactory: {
    buildValidator: () => () => () => true,
    buildSerializer: () => () => (answer: unknown) => JSON.stringify(answer),
  },
} as unknown as FastifyServerOptions['schemaController'];

/** Call before adding routes. */
export async function publishOpenApi(app: FastifyInstance, version: string): Promise<void> {
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Dogear', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  const schema = { operationId: 'openApi', summary: 'This document', security: [] };
  app.get('/openapi.json', { schema }, () => app.swagger());
}
