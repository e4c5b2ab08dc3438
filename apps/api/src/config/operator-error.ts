/** Something that the person running Dogear can mend. The message is one line that says how. */
export class OperatorError extends Error {
  override readonly name = 'OperatorError';
}

/** The deepest cause in a few words: `fetch` and `pg` both hide theirs. */
export function causeOf(error: unknown): string {
  if (error instanceof AggregateError) return causeOf(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? causeOf(error.cause) : error.message;
}

/** For a `catch`: blames the failure on a setting. */
export const blame =
  (setting: string) =>
  (error: unknown): never => {
    throw new OperatorError(`${setting} cannot be used: ${causeOf(error)}`);
  };
