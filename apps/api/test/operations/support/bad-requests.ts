import { splitRoute } from '@dogear/domain';
import { mapValues } from 'es-toolkit';
import fc from 'fast-check';
import { z } from 'zod';

const awkward = fc.constantFrom(
  ...['', ' ', '\0', 'a\0b', '\ud800', '%', '_', '\\', "'", '__proto__', 'constructor', 'null'],
  ...['0000-01-01', '9999-12-31', '2025-02-30', '+275760-09-13T00:00:00.000Z', '1e999', '-0'],
  ...[-1, 0.1, 2 ** 31, 1e308, null, [], {}, 'x'.repeat(30_000), '🐕'.repeat(61)],
);
const junk = fc.oneof(awkward, fc.string({ unit: 'binary' }), fc.jsonValue({ maxDepth: 3 }));
const mostly = (usual, rare) => fc.oneof({ arbitrary: usual, weight: 6 }, rare);

const brokenBodies = fc.constantFrom(
  ...['', '{', 'null', '[]', '"text"', '{"__proto__":{"a":1}}', '\ufeff{}'],
  '['.repeat(50_000) + ']'.repeat(50_000),
  `{"name":${'{"a":'.repeat(20_000)}1${'}'.repeat(20_001)}`,
);
const otherTypes = fc.constantFrom('text/plain', 'multipart/form-data', 'application/xml', ';');

/** `valid`, with up to two of the schema's fields made bad, so that some get past the first check. */
function spoiled(schema, valid) {
  if (!schema) return fc.constant(undefined);
  const { properties } = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  const value = fc.oneof(junk, fc.constantFrom(...Object.values(valid), 'Available'));
  const fields = fc.dictionary(fc.constantFrom(...Object.keys(properties)), value, { maxKeys: 2 });
  return fields.map((bad) => ({ ...valid, ...bad }));
}

const inUrl = (value) =>
  encodeURIComponent(
    (typeof value === 'string' ? value : JSON.stringify(value)).slice(0, 2_000).toWellFormed(),
  );

/** Requests for one endpoint. `ids` name real things, and `valid` has what any body requires. */
export function badRequests(endpoint, { ids, valid, token }) {
  const { method, path } = splitRoute(endpoint);
  const pathId = (id) =>
    mostly(fc.constant(id), fc.oneof(junk.map(inUrl), fc.uuid(), fc.constant('%zz')));
  return fc
    .record({
      pathIds: fc.record(mapValues(ids, pathId)),
      query: spoiled(endpoint.query, {}),
      body: mostly(
        spoiled(endpoint.body, valid).map((body) => JSON.stringify(body)),
        brokenBodies,
      ),
      type: mostly(fc.constant('application/json'), otherTypes),
      key: mostly(fc.constant(undefined), fc.string({ maxLength: 500, size: 'max' })),
    })
    .map(({ pathIds, query = {}, body, type, key }) => ({
      path: `${path.replace(/:(\w+)/g, (_, name) => pathIds[name])}?${Object.entries(query)
        .map(([name, value]) => `${name}=${inUrl(value)}`)
        .join('&')}`,
      method,
      body: method === 'GET' ? undefined : body,
      headers: {
        Authorization: `Bearer ${token}`,
        ...(body !== undefined && { 'Content-Type': type }),
        ...(key && { 'Idempotency-Key': key }),
      },
    }));
}

/** Multipart bodies with wrong parts, and pictures that are cut short or have a byte changed. */
export function badUploads(photo) {
  const place = fc.nat(photo.length - 1);
  const file = fc.oneof(
    fc.uint8Array(),
    place.map((at) => photo.subarray(0, at)),
    fc.nat(300).map((at) => photo.with(at, 0xff)),
  );
  const label = mostly(
    fc.constant('photo'),
    junk.map((value) => JSON.stringify(value)),
  );
  const part = (header, bytes) => [
    `--edge\r\nContent-Disposition: form-data; ${header}\r\n\r\n`,
    bytes,
    '\r\n',
  ];
  return fc
    .tuple(label, fc.array(file, { maxLength: 2 }), mostly(fc.constant(undefined), place))
    .map(([text, files, cut]) =>
      new Blob([
        ...part('name="label"', text),
        ...files.flatMap((bytes) => part('name="file"; filename="a.jpg"', bytes)),
        '--edge--\r\n',
      ]).slice(0, cut, 'multipart/form-data; boundary=edge'),
    );
}
