import { startBuckets } from './buckets.ts';
import { startPostgres } from './postgres.ts';

export async function setup({ provide }) {
  const buckets = await startBuckets();
  const postgres = await startPostgres().catch(async (error) => {
    await buckets.remove();
    throw error;
  });
  provide('services', { postgres: postgres.url, buckets: buckets.access });
  return () => Promise.all([postgres.remove(), buckets.remove()]);
}
