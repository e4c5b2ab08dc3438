import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { describeFailure } from '@/lib/feedback/failure';
import { useTypedForm, type TypedFormOptions } from './use-typed-form';

/** A form for a `FormDialog`. It holds its own failure, since a toast would be drawn underneath. */
export function useDialogForm<Typed extends FieldValues, Read>(
  options: TypedFormOptions<Typed, Read>,
) {
  const [failure, setFailure] = useState<string | null>(null);
  const form = useTypedForm({
    ...options,
    onFailure: (error) => setFailure(describeFailure(error)),
  });
  function save() {
    setFailure(null);
    form.save();
  }
  return { ...form, save, failure };
}
