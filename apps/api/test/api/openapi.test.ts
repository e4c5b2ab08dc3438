import { endpoints, splitRoute } from '@dogear/domain';
import { beforeAll, expect, test } from 'vitest';
import { serverForSuite, visit } from '../support/people.ts';

const server = serverForSuite();
let paths: any;
beforeAll(async () => void ({ paths } = await visit(server).must('GET /openapi.json')));

const jsonOf = (part: any) => part?.content?.['application/json']?.schema;

test.each(Object.entries(endpoints))('%s is documented from its schemas', (name, endpoint: any) => {
  const { method, path } = splitRoute(endpoint);
  const operation = paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
  const { default: refusal, ...successes } = operation.responses;
  expect(operation).toMatchObject({ operationId: name, summary: endpoint.summary });
  expect(operation.security).toHaveLength(endpoint.access === 'anyone' ? 0 : 1);
  expect(Boolean(jsonOf(operation.requestBody)?.properties)).toBe(Boolean(endpoint.body));
  expect(Boolean(jsonOf(Object.values(successes)[0]))).toBe(Boolean(endpoint.answer));
  expect(jsonOf(refusal).properties.error.properties.code.enum).toContain('notSignedIn');
});

test('it gives what is required, the limits, the queries and the upload form', () => {
  const foster = jsonOf(paths['/fosters'].post.requestBody);
  expect(foster.required.sort()).toEqual(['name', 'updatedAt']);
  expect(JSON.stringify(foster.properties.name)).toContain('"maxLength":200');
  const queries = paths['/dogs'].get.parameters.map(({ name }) => name);
  expect(queries).toEqual(['status', 'q', 'limit', 'offset']);

  const form = paths['/dogs/{dogId}/documents'].post.requestBody.content['multipart/form-data'];
  expect(form.schema.required).toEqual(['label', 'file']);
  const { content } = paths['/documents/{documentId}/thumbnail'].get.responses[200];
  expect(Object.keys(content)).toEqual(['image/jpeg']);
});
