import { afterAll, beforeAll, describe } from 'vitest';
import { startTestServer } from '../../../apps/api/test/support/test-server.ts';
import { createFakeBackend } from '../../fake/index.ts';
import { serverAt, type Backend } from '../../sample/sign-up.ts';

export async function startRealBackend() {
  const { url, stop } = await startTestServer({ requestsPerMinute: 1_000_000 });
  return { ...serverAt(url), url, stop };
}

/** Declares the same tests twice. Those of one file share a backend, and each makes its own rescues. */
export function onEachBackend(tests: (backend: Backend) => void): void {
  describe('the fake', () => tests(createFakeBackend()));

  describe('the server', () => {
    let server: Awaited<ReturnType<typeof startRealBackend>>;
    beforeAll(async () => void (server = await startRealBackend()));
    afterAll(() => server.stop());
    tests({ connect: (device) => server.connect(device) });
  });
}
