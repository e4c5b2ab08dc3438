import { Refusal } from '@dogear/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';
import { useAction } from './use-action';

export interface TypedFormOptions<Typed extends FieldValues, Read> {
  /** Built from the domain's field schemas, so that phone and server refuse in the same words. */
  schema: z.ZodType<Read, Typed>;
  initial: NoInfer<Typed>;
  onSave: (values: Read) => unknown;
  /** Shows a failure that belongs to no field, in place of a toast. */
  onFailure?: (error: unknown) => void;
}

/** A form that keeps what was typed. A `Refusal` from `onSave` appears under the fields that it names. */
export function useTypedForm<Typed extends FieldValues, Read>({
  schema,
  initial,
  onSave,
  onFailure,
}: TypedFormOptions<Typed, Read>) {
  // react-hook-form changes its form object in place, which the React Compiler would not notice.
  'use no memo';
  const form = useForm<Typed, unknown, Read>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Typed>,
  });

  function explain(error: unknown): boolean {
    const named = Object.entries((error instanceof Refusal && error.fields) || {})
      .map(([path, message]) => [path.split('.').at(-1) as Path<Typed>, message] as const)
      .filter(([field]) => field in initial);
    for (const [field, message] of named) form.setError(field, { message }, { shouldFocus: true });
    if (named.length === 0) onFailure?.(error);
    return named.length > 0 || Boolean(onFailure);
  }

  const { run, busy, isRunning } = useAction(() => form.handleSubmit(onSave)(), explain);
  return { ...form, save: () => void run(), saving: busy, mayLeave: isRunning };
}
