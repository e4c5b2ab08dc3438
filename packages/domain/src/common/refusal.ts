import { mapKeys } from 'es-toolkit/object';
import { z } from 'zod';

/** Every reason for which Dogear turns a request down, with its HTTP status. */
const refusalStatuses = {
  invalid: 400,
  notAnImage: 400,
  wrongResetCode: 400,
  notSignedIn: 401,
  wrongCredentials: 401,
  forbidden: 403,
  adminOnly: 403,
  noRescue: 403,
  notFound: 404,
  wrongInviteCode: 404,
  conflict: 409,
  emailTaken: 409,
  alreadyMember: 409,
  lastAdmin: 409,
  stillDraft: 409,
  fileClosed: 409,
  dogAdopted: 409,
  noApplication: 409,
  stepAlreadyDone: 409,
  fosterHasDogs: 409,
  runBackwards: 409,
  runFinished: 409,
  deleted: 410,
  tooLarge: 413,
  tooFast: 429,
  serverFault: 500,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof refusalStatuses;
/** Messages by field. A nested field is named by its dotted path. */
export type FieldErrors = Record<string, string>;

export const refusalBodySchema = z.object({
  code: z.enum(Object.keys(refusalStatuses) as RefusalCode[]),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type RefusalBody = z.infer<typeof refusalBodySchema>;

/** The one error type of rules, server and app. Its message is fit to show to a user. */
export class Refusal extends Error {
  override readonly name = 'Refusal';

  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly fields?: FieldErrors,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }

  get status(): number {
    return refusalStatuses[this.code];
  }

  toJSON(): RefusalBody {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

export const invalidFields = (fields: FieldErrors) =>
  new Refusal('invalid', Object.values(fields)[0] ?? 'Check what you entered.', fields);

/** Runs a rule on one part of a body, and names the fields that it refuses by their whole path. */
export function nestFaults<Result>(path: string, rule: () => Result): Result {
  try {
    return rule();
  } catch (error) {
    if (!(error instanceof Refusal && error.fields)) throw error;
    const fields = mapKeys(error.fields, (_, field) => `${path}.${field}`);
    throw new Refusal(error.code, error.message, fields);
  }
}

/** The schema's reading of a value, or a refusal that names each bad field once. */
export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, value: unknown) {
  const read = schema.safeParse(value);
  if (read.success) return read.data;
  const fields = new Map<string, string>();
  for (const { path, message } of read.error.issues) {
    const field = path.join('.') || 'body';
    if (!fields.has(field)) fields.set(field, message);
  }
  throw invalidFields(Object.fromEntries(fields));
}
