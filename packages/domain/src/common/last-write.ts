import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';
import type { Instant } from './day.ts';

export const clockFields = {
  createdAt: z.string(),
  updatedAt: z.string(),
  editedAt: z
    .record(z.string(), z.string())
    .optional()
    .describe('When each field was last written, for those written since `createdAt`.'),
};

export interface Clocked {
  createdAt: Instant;
  updatedAt: Instant;
  editedAt?: Record<string, Instant>;
}

export const createdClocks = (at: Instant) => ({ createdAt: at, updatedAt: at });

export const later = (a: Instant, b: Instant = a) => (a > b ? a : b);

export const isBlank = (value: unknown) =>
  value === undefined || value === null || value === '' || value === 'unknown' || value === false;

/** Whether nobody has given this field a value, or cleared it. */
export const isUnwritten = (item: Clocked, field: string, value: unknown) =>
  isBlank(value) && item.editedAt?.[field] === undefined;

/** Whether a field that now holds `value` was written after `at`. */
export const writtenSince = (item: Clocked, field: string, value: unknown, at: Instant) =>
  !isUnwritten(item, field, value) && at < (item.editedAt?.[field] ?? item.createdAt);

export const stampField = <Item extends Clocked>(item: Item, field: string, at: Instant): Item => ({
  ...item,
  updatedAt: later(at, item.updatedAt),
  editedAt: { ...item.editedAt, [field]: later(at, item.editedAt?.[field]) },
});

/** Last write wins, field by field. `lostFields` names the values that a later write beat. */
export function mergeFields<Item extends Clocked>(
  item: Item,
  patch: Partial<NoInfer<Item>>,
  at: Instant,
) {
  let merged = item;
  const lostFields: string[] = [];
  for (const [field, value] of Object.entries(patch)) {
    const current = item[field as keyof Item];
    if (!writtenSince(item, field, current, at)) {
      merged = stampField({ ...merged, [field]: value }, field, at);
    } else if (!isEqual(current, value)) {
      lostFields.push(field);
    }
  }
  return { merged, lostFields };
}
