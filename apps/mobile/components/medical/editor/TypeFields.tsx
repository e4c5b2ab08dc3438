import { isRabiesShot, recordKinds, resultAnswers } from '@dogear/domain';
import { useController, useWatch } from 'react-hook-form';
import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { FormText } from '@/components/ui/FormFields';
import type { EditorProps } from '@/hooks/use-record-editor';
import { t } from '@/lib/i18n';
import { TextWithChips } from './TextWithChips';

function ResultField({ editor: { control, change } }: EditorProps) {
  const plan = useWatch({ control, name: 'plan' });
  const { field, fieldState } = useController({ control, name: 'result' });
  const label = t('medical.field.result');
  return (
    <Field
      label={label}
      error={fieldState.error?.message}
      hint={plan === 'slowKill' ? t('medical.hint.slowKillTest') : undefined}
    >
      <Chips
        label={label}
        value={field.value}
        choices={resultAnswers.map((value) => ({ value, label: t(`medical.result.${value}`) }))}
        // A due date that was set for one result does not hold for another.
        onChange={(result) =>
          change((form) =>
            form.result && form.result !== result ? { result, nextDue: null } : { result },
          )
        }
      />
    </Field>
  );
}

/** The fields that `recordKinds` gives this type of record. */
export function TypeFields({ editor }: EditorProps) {
  const { control } = editor;
  const [type, step] = useWatch({ control, name: ['type', 'step'] });
  const hasTag = useWatch({ control, compute: isRabiesShot });
  const { fields, commonNames = [] } = recordKinds[type];
  return (
    <>
      {fields.includes('result') && <ResultField editor={editor} />}
      {fields.includes('name') && (
        <TextWithChips
          editor={editor}
          name="name"
          label={t([`medical.nameOf.${type}`, 'medical.field.name'], { defaultValue: '' })}
          usual={step ? [] : commonNames}
        />
      )}
      {hasTag && (
        <FormText
          control={control}
          name="tagNumber"
          label={t('medical.field.tagNumber')}
          keyboard="code"
        />
      )}
      {fields.includes('doseMg') && (
        <FormText
          control={control}
          name="doseMg"
          label={t('medical.field.doseMg')}
          hint={t('medical.hint.dose')}
          keyboard="decimal"
        />
      )}
      {fields.includes('frequency') && (
        <TextWithChips
          editor={editor}
          name="frequency"
          label={t('medical.field.frequency')}
          usual={[t('medical.frequency.twice'), t('medical.frequency.once')]}
        />
      )}
    </>
  );
}
