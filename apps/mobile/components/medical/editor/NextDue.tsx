import {
  dueOfferOf,
  isRabiesShot,
  isTreatmentRecord,
  rabiesTerms,
  recordKinds,
  stepAfter,
  suggestedDueOf,
  type RecordForm,
} from '@dogear/domain';
import { useController, useWatch } from 'react-hook-form';
import { ActionButton } from '@/components/ui/ActionButton';
import { Chips, ToggleChip } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import type { EditorProps } from '@/hooks/use-record-editor';
import { t } from '@/lib/i18n';
import { spellDay } from '@/lib/wording/dates';
import { taskName } from '@/lib/wording/medical';
import { WithShortcuts } from './WithShortcuts';

const DEPENDS_ON = ['type', 'name', 'date', 'result', 'plan', 'step', 'rabiesYears'] as const;

function hintFor(form: RecordForm, shown: string) {
  if (!shown)
    return t(isTreatmentRecord(form) ? 'medical.hint.noAlert' : 'medical.hint.noReminder');
  if (form.result === 'waiting') return t('medical.hint.waiting');
  const next = stepAfter(form);
  return [
    next && t('medical.hint.nextStep', { step: taskName(next.step) }),
    form.nextDue === null && t('medical.hint.suggested'),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Shows the suggested due date, which follows the other fields, until the user sets their own. */
export function NextDue({ editor: { getValues, control, setting, change } }: EditorProps) {
  // The React Compiler would keep the first answer of `getValues` for good.
  'use no memo';
  useWatch({ control, name: DEPENDS_ON });
  const { field, fieldState } = useController({ control, name: 'nextDue' });
  const { ref, value, onChange } = field;
  const values = getValues();
  if (!recordKinds[values.type].fields.includes('nextDue')) return null;

  const suggested = suggestedDueOf(values, setting);
  const shown = value ?? (suggested ? spellDay(suggested) : '');
  const offer = dueOfferOf(values, setting);
  return (
    <WithShortcuts
      field={
        <DateField
          allowFuture
          ref={ref}
          label={t('medical.field.nextDue')}
          hint={hintFor(values, shown)}
          error={fieldState.error?.message}
          value={shown}
          onChange={onChange}
        />
      }
    >
      {isRabiesShot(values) && suggested && (
        <Chips
          label={t('medical.field.rabiesYears')}
          value={value === null ? values.rabiesYears : null}
          choices={rabiesTerms.map((years) => ({
            value: years,
            label: t('dogs.age.year', { count: Number(years) }),
          }))}
          onChange={(rabiesYears) => change(() => ({ rabiesYears, nextDue: null }))}
        />
      )}
      {(suggested || shown !== '') && (
        <ToggleChip
          label={t('medical.offer.none')}
          checked={shown === ''}
          onPress={() => onChange(shown ? '' : null)}
        />
      )}
      {offer && shown !== '' && (
        <ActionButton
          compact
          label={t(`medical.offer.${offer.kind}`, { day: spellDay(offer.day) })}
          onPress={() => onChange(offer.day === suggested ? null : spellDay(offer.day))}
        />
      )}
    </WithShortcuts>
  );
}
