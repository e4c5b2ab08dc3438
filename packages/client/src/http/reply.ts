import { Refusal, refusalBodySchema, Unreachable } from '@dogear/domain';
import { attempt } from 'es-toolkit/util';

export interface Reply {
  status: number;
  text: string;
  retryAfter?: string | null;
}

/** A reply that is not Dogear's, such as a Wi-Fi sign-in page or a proxy's error, counts as none. */
export function readReply({ status, text, retryAfter }: Reply): unknown {
  if (status === 204) return undefined;
  const [cause, body] = attempt<{ error?: unknown } | null, Error>(() => JSON.parse(text));
  if (body && status < 300) return body;

  const { data } = refusalBodySchema.safeParse(body?.error);
  if (!data) throw new Unreachable({ cause: cause ?? `HTTP ${status}` });
  throw new Refusal(data.code, data.message, data.fields, Number(retryAfter) || undefined);
}
