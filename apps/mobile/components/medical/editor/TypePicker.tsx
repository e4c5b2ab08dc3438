import { heartwormTypes, isTreatmentRecord, recordTypes, withType } from '@dogear/domain';
import { useWatch } from 'react-hook-form';
import { Dropdown } from '@/components/ui/Dropdown';
import { Field } from '@/components/ui/Field';
import type { EditorProps } from '@/hooks/use-record-editor';
import { t } from '@/lib/i18n';

export function TypePicker({ editor: { control, job, setting, change } }: EditorProps) {
  const [type, step] = useWatch({ control, name: ['type', 'step'] });
  // A plan's step settles the type, as does the dose that came before.
  const types = {
    add: recordTypes,
    edit: recordTypes,
    startPlan: step ? [] : heartwormTypes.filter((value) => isTreatmentRecord({ type: value })),
    nextStep: step && job.start.step ? [] : heartwormTypes,
    nextDose: [],
  }[job.purpose];
  if (types.length === 0) return null;

  const label = t('medical.field.type');
  return (
    <Field label={label}>
      <Dropdown
        label={label}
        value={type}
        choices={types.map((value) => ({ value, label: t(`medical.type.${value}`) }))}
        onChange={(picked) => change((form) => withType(form, picked, setting.records))}
      />
    </Field>
  );
}
