import type { z } from 'zod';
import { derivedId, Refusal } from '../src/index.ts';

/** A UUID that a test can call by name. */
export const id = (name: string | number) => derivedId('test', String(name));

/** The first message that a schema has for a value, or undefined if it takes the value. */
export const complaint = (schema: z.ZodType, value: unknown) =>
  schema.safeParse(value).error?.issues[0]?.message;

/** The refusal that an action ends in, or undefined if it goes through. */
export function refusalOf(action: () => unknown): Refusal | undefined {
  try {
    action();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

export const SEED = 20270107;
