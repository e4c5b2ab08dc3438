import { v5 } from 'uuid';
import { z } from 'zod';

const DOGEAR_NAMESPACE = '6f1d0a52-7c3e-4b8a-9d47-2e5b8c1f3a90';

export const idSchema = z.guid({ error: 'Give the id as a UUID.' }).toLowerCase();

/** The same id on every phone, so that two of them making one thing make it once. */
export const derivedId = (ownerId: string, slot: string): string =>
  v5(`${ownerId}/${slot}`, DOGEAR_NAMESPACE);
