import {
  endpoints,
  splitRoute,
  Unreachable,
  type ApiAnswer,
  type DogDocument,
  type DogearApi,
  type UploadRequest,
} from '@dogear/domain';
import { readReply, type Reply } from './reply.ts';

const ANSWER_WITHIN_MS = 30_000;

export interface FileUpload {
  url: string;
  headers: Record<string, string>;
  /** The form's text parts. The picture goes in the part named `file`. */
  fields: Record<string, string>;
  localUri: string;
}

export interface HttpApiOptions {
  serverUrl: string;
  token: () => string | null;
  /** Posts a file as multipart, which each platform does in its own way. */
  sendFile: (upload: FileUpload) => Promise<Reply>;
}

interface Wire {
  body?: unknown;
  query?: Record<string, string | number | null | undefined>;
}

function queryString(query: Wire['query'] = {}): string {
  const pairs = Object.entries(query).flatMap(([key, value]) =>
    value === undefined || value === null ? [] : [[key, String(value)]],
  );
  return pairs.length > 0 ? `?${new URLSearchParams(pairs)}` : '';
}

export const replyOf = async (response: Response): Promise<Reply> => ({
  status: response.status,
  text: await response.text(),
  retryAfter: response.headers.get('Retry-After'),
});

async function exchange(send: () => Promise<Reply>): Promise<unknown> {
  const reply = await send().catch((cause: unknown) => {
    throw new Unreachable({ cause });
  });
  return readReply(reply);
}

export function createHttpApi({ serverUrl, token, sendFile }: HttpApiOptions): DogearApi {
  const authorization = (): Record<string, string> => {
    const bearer = token();
    return bearer ? { Authorization: `Bearer ${bearer}` } : {};
  };

  return {
    async call(name, request, { idempotencyKey } = {}) {
      const { method, path } = splitRoute(endpoints[name]);
      const { body, query } = request as Wire;
      const ids = request as Record<string, string>;
      const filled = path.replace(/:(\w+)/g, (_, id: string) => encodeURIComponent(ids[id] ?? ''));
      const answer = await exchange(() =>
        fetch(`${serverUrl}${filled}${queryString(query)}`, {
          method,
          headers: {
            ...authorization(),
            ...(body !== undefined && { 'Content-Type': 'application/json' }),
            ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
          },
          body: JSON.stringify(body),
          signal: AbortSignal.timeout(ANSWER_WITHIN_MS),
        }).then(replyOf),
      );
      return answer as ApiAnswer<typeof name>;
    },

    async upload({ id, dogId, label, localUri }: UploadRequest) {
      const url = `${serverUrl}/dogs/${dogId}/documents`;
      const upload = { url, headers: authorization(), fields: { id, label }, localUri };
      return (await exchange(() => sendFile(upload))) as DogDocument;
    },
  };
}
