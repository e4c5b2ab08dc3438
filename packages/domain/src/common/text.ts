import { deburr } from 'es-toolkit/string';
import { z } from 'zod';

// PostgreSQL cannot store NUL, and no keyboard types it.
const tidy = (typed: string | null) => (typed ?? '').replaceAll('\0', '').normalize().trim();

const characterCount = (value: string) => [...value].length;

const boundedText = (max: number, whenNotText: string) =>
  z
    .string({ error: whenNotText })
    .meta({ maxLength: max })
    .nullable()
    .transform(tidy)
    .refine((value) => value.length <= max || characterCount(value) <= max, {
      error: ({ input }) =>
        `Use at most ${max} characters. This has ${characterCount(String(input))}.`,
    });

/** Text that is empty when cleared. */
export const plainText = (max: number) => boundedText(max, 'Enter this as text.');

/** Text that is null when cleared. */
export const optionalText = (max: number) => plainText(max).transform((value) => value || null);

export const requiredText = (max: number, whenMissing: string) =>
  boundedText(max, whenMissing).refine((value) => value !== '', whenMissing);

/** Text for comparing: no case, accents, curled quotes or runs of spaces. */
export const foldText = (value: string): string =>
  deburr(tidy(value))
    .toLowerCase()
    .replace(/[‘’‛ʼʻ`´′]/g, "'")
    .replace(/[“”„″]/g, '"')
    .replace(/\s+/g, ' ');

/** Orders by code unit, which is the same on every phone and server. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

export const choiceOf = <const Values extends readonly string[]>(values: Values) =>
  z.enum(values, { error: `Choose one of: ${values.join(', ')}.` });
