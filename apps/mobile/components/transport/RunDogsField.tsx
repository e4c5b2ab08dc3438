import { useImperativeHandle } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Field } from '@/components/ui/Field';
import { useRescue } from '@/hooks/use-rescue';
import { useOwnRescueId } from '@/hooks/use-team';
import { t } from '@/lib/i18n';
import type { RunValues, TypedRun } from '@/lib/transport/run-form';
import { RunDogs } from './RunDogs';

interface RunDogsFieldProps {
  control: Control<TypedRun, unknown, RunValues>;
  /** Brings the field into view, as taking the focus does for a text field. */
  onRefused: () => void;
}

export function RunDogsField({ control, onRefused }: RunDogsFieldProps) {
  const { field, fieldState } = useController({ control, name: 'dogIds' });
  const { ref, value, onChange } = field;
  useImperativeHandle(ref, () => ({ focus: onRefused }));
  const dogsById = useRescue((state) => state.dogsById);
  const rescueId = useOwnRescueId();
  const dogRefs = value.map((dogId) => ({
    rescueId,
    dogId,
    dogName: dogsById.get(dogId)?.name ?? t('transport.dogs.deleted'),
  }));
  return (
    <Field label={t('transport.dogs.title')} error={fieldState.error?.message}>
      <RunDogs
        dogRefs={dogRefs}
        onAdd={(dogIds) => onChange([...value, ...dogIds])}
        onRemove={(dogId) => onChange(value.filter((id) => id !== dogId))}
      />
    </Field>
  );
}
