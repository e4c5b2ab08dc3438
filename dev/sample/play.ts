import type { DogearApi, EndpointName } from '@dogear/domain';
import pLimit from 'p-limit';
import type { SampleCall, SampleRescue } from './calls.ts';

/** Fills the signed-in rescue, a few dogs at a time. The first refusal stops it. */
export async function playRescue(
  api: DogearApi,
  { fosters, dogs }: SampleRescue,
  { concurrency = 8 } = {},
): Promise<void> {
  const limit = pLimit(concurrency);
  const make = <Name extends EndpointName>({ name, request }: SampleCall<Name>) =>
    api.call(name, request);
  try {
    await limit.map(fosters, make);
    await limit.map(dogs, async ({ calls }) => {
      for (const call of calls) await make(call);
    });
  } finally {
    limit.clearQueue();
  }
}
