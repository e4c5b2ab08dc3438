import type { ApiAnswer } from '@dogear/domain';
import { readEpoch } from '../db/installation.ts';
import type { Resources } from './caller.ts';

export async function checkHealth({ db, version }: Resources): Promise<ApiAnswer<'health'>> {
  await readEpoch(db);
  return { status: 'ok', version };
}
