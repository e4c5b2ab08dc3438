import { dogIdsOnRun, type Run } from '@dogear/domain';
import { compact, union, xor } from 'es-toolkit/array';
import { useController, type Control } from 'react-hook-form';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Tick } from '@/components/ui/Tick';
import { useRelatedRescues, useRescueNamer } from '@/hooks/use-team';
import { t } from '@/lib/i18n';
import type { RunValues, TypedRun } from '@/lib/transport/run-form';

interface InvitedRescuesFieldProps {
  control: Control<TypedRun, unknown, RunValues>;
  run: Run | undefined;
}

export function InvitedRescuesField({ control, run }: InvitedRescuesFieldProps) {
  const { field, fieldState, formState } = useController({ control, name: 'invitedRescueIds' });
  const nameOf = useRescueNamer();
  // One that was invited and is no longer connected is listed too, so that it can be unticked.
  const offered = union(
    useRelatedRescues('partner').map(({ id }) => id),
    compact(formState.defaultValues?.invitedRescueIds ?? []),
  );

  function rowFor(rescueId: string) {
    const checked = field.value.includes(rescueId);
    const count = run && !checked ? dogIdsOnRun(run, rescueId).length : 0;
    return (
      <ListRow
        key={rescueId}
        role="checkbox"
        aria-checked={checked}
        title={nameOf(rescueId)}
        detail={count > 0 ? t('transport.form.takesDogs', { count }) : null}
        trailing={<Tick checked={checked} />}
        onPress={() => field.onChange(xor(field.value, [rescueId]))}
      />
    );
  }

  return (
    <Field
      label={t('transport.form.invite')}
      hint={t(offered.length > 0 ? 'transport.form.inviteHint' : 'transport.form.noPartners')}
      error={fieldState.error?.message}
    >
      <RowGroup>{offered.map(rowFor)}</RowGroup>
    </Field>
  );
}
