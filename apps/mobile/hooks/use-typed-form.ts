import { Refusal } from '@dogear/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';
import { useAction } from './use-action';

interface TypedFormOptions<Typed extends FieldValues, Read> {
  /** Built from the domain's field schemas, so that phone and server refuse in the same words. */
  schema: z.ZodType<Read, Typed>;
  initial: NoInfer<Typed>;
  onSave: (values: Read) => unknown;
}

/** A form that keeps what was typed. A `Refusal` from `onSave` appears under the fields that it names. */
export function useTypedForm<Typed extends FieldValues, Read>({
  schema,
  initial,
  onSave,
}: TypedFormOptions<Typed, Read>) {
  // react-hook-form changes its form object in place, which the React Compiler would not notice.
  'use no memo';
  const form = useForm<Typed, unknown, Read>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Typed>,
  });

  function showUnderFields(error: unknown): boolean {
    const named = Object.entries((error instanceof Refusal && error.fields) || {})
      .map(([path, message]) => [path.split('.').at(-1) as Path<Typed>, message] as const)
      .filter(([field]) => field in initial);
    for (const [field, message] of named) form.setError(field, { message }, { shouldFocus: true });
    return named.length > 0;
  }

  const { run, busy, isRunning } = useAction(() => form.handleSubmit(onSave)(), showUnderFields);
  return { ...form, save: () => void run(), saving: busy, mayLeave: isRunning };
}
