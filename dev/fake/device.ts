import { Refusal, Unreachable, type DogearApi } from '@dogear/domain';
import { notSignedIn } from './caller.ts';

/** What lies between one device and the backend. Tests change these as they go. */
export interface Conditions {
  latencyMs: number;
  /** Nothing reaches the backend. */
  offline: boolean;
  /** Every request is answered 401. */
  unauthorized: boolean;
  /** Every request is answered 403. */
  forbidden: boolean;
  /** How many more uploads are answered 500. */
  failUploads: number;
  /** Requests are carried out, and no answer comes back. */
  loseReplies: boolean;
}

export interface FakeDevice extends DogearApi {
  conditions: Conditions;
}

/** The backend as a device meets it, over a connection that starts out perfect. */
export function underConditions(backend: DogearApi): FakeDevice {
  const conditions: Conditions = {
    latencyMs: 0,
    offline: false,
    unauthorized: false,
    forbidden: false,
    failUploads: 0,
    loseReplies: false,
  };

  async function travel<Answer>(send: () => Promise<Answer>): Promise<Answer> {
    if (conditions.latencyMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, conditions.latencyMs));
    }
    if (conditions.offline) throw new Unreachable();
    if (conditions.unauthorized) throw notSignedIn();
    if (conditions.forbidden) throw new Refusal('forbidden', 'You may not do this.');
    if (!conditions.loseReplies) return send();
    const [cause] = await Promise.allSettled([send()]);
    throw new Unreachable({ cause });
  }

  return {
    conditions,
    call: (name, request, options) => travel(() => backend.call(name, request, options)),
    upload: (request) =>
      travel(async () => {
        if (conditions.failUploads <= 0) return backend.upload(request);
        conditions.failUploads -= 1;
        throw new Refusal('serverFault', 'The server could not store this picture.');
      }),
  };
}
