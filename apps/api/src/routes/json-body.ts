import { Refusal } from '@dogear/domain';
import { attempt } from 'es-toolkit/util';
import type { FastifyRequest } from 'fastify';

export const BODY_BYTES = 1024 * 1024;
const BODY_VALUES = 5_000;

/** Each bad value costs an error object, so their number is capped before any schema sees them. */
function refuseSprawl(body: unknown): void {
  const values = [body];
  for (const value of values) {
    const inner = typeof value === 'object' && value ? Object.values(value) : [];
    if (values.length + inner.length > BODY_VALUES) {
      throw new Refusal('tooLarge', `A request holds at most ${BODY_VALUES} values.`);
    }
    values.push(...inner);
  }
}

/** An empty body is no body, whatever its content type says. */
export async function parseJsonBody(_: FastifyRequest, text: string): Promise<unknown> {
  if (text.trim() === '') return undefined;
  const [fault, body] = attempt(() => JSON.parse(text.trim()));
  if (fault) throw new Refusal('invalid', 'The body is not valid JSON.');
  refuseSprawl(body);
  return body;
}
