import { useController, type Control } from 'react-hook-form';
import { Field } from '@/components/ui/Field';
import { useRescue } from '@/hooks/use-rescue';
import { useOwnRescueId } from '@/hooks/use-team';
import { t } from '@/lib/i18n';
import type { RunValues, TypedRun } from '@/lib/transport/run-form';
import { RunDogs } from './RunDogs';

export function RunDogsField({ control }: { control: Control<TypedRun, unknown, RunValues> }) {
  const { field, fieldState } = useController({ control, name: 'dogIds' });
  const dogsById = useRescue((state) => state.dogsById);
  const rescueId = useOwnRescueId();
  const dogRefs = field.value.map((dogId) => ({
    rescueId,
    dogId,
    dogName: dogsById.get(dogId)?.name ?? t('transport.dogs.deleted'),
  }));
  return (
    <Field label={t('transport.dogs.title')} error={fieldState.error?.message}>
      <RunDogs
        dogRefs={dogRefs}
        onAdd={(dogIds) => field.onChange([...field.value, ...dogIds])}
        onRemove={(dogId) => field.onChange(field.value.filter((id) => id !== dogId))}
      />
    </Field>
  );
}
