import { Refusal } from '@dogear/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';

interface AllowanceTerms {
  /** What is counted, as the refusal names it. */
  of: string;
  max: number;
  minutes: number;
  keyOf: (request: FastifyRequest) => string;
}

export type Allowance = ReturnType<typeof createAllowance>;

export function createAllowance(app: FastifyInstance, { of, max, minutes, keyOf }: AllowanceTerms) {
  const count = app.createRateLimit({
    max,
    timeWindow: minutes * 60_000,
    keyGenerator: keyOf,
  });
  return {
    async spend(request: FastifyRequest): Promise<void> {
      const spent = await count(request);
      if (spent.isAllowed || !spent.isExceeded) return;
      // Being refused uses nothing up.
      await count(request, { refund: true });
      const seconds = Math.max(1, spent.ttlInSeconds);
      const wait = seconds > 60 ? `${Math.ceil(seconds / 60)} minutes` : 'a minute';
      throw new Refusal('tooFast', `Too many ${of}. Try again in ${wait}.`, undefined, seconds);
    },
    refund: (request: FastifyRequest) => count(request, { refund: true }),
  };
}
