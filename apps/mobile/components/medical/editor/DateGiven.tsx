import { isTreatmentRecord } from '@dogear/domain';
import { useController, useWatch } from 'react-hook-form';
import { ToggleChip } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import type { EditorProps } from '@/hooks/use-record-editor';
import { t } from '@/lib/i18n';
import { spellDay } from '@/lib/wording/dates';
import { WithShortcuts } from './WithShortcuts';

export function DateGiven({ editor: { control, job, setting, change } }: EditorProps) {
  const [type, dateUnknown] = useWatch({ control, name: ['type', 'dateUnknown'] });
  const { field, fieldState } = useController({
    control,
    name: 'date',
    rules: { deps: 'nextDue' },
  });
  const { ref, value, onChange } = field;
  const mayBeUnknown = dateUnknown || !(job.earlier || isTreatmentRecord({ type }));
  return (
    <WithShortcuts
      field={
        <DateField
          ref={ref}
          label={t('medical.field.date')}
          value={value}
          error={fieldState.error?.message}
          onChange={dateUnknown ? (date) => change(() => ({ date, dateUnknown: false })) : onChange}
        />
      }
    >
      {mayBeUnknown && (
        <ToggleChip
          label={t('medical.dateUnknown')}
          checked={dateUnknown}
          onPress={() =>
            change(() => ({
              dateUnknown: !dateUnknown,
              date: dateUnknown ? spellDay(job.saved?.date ?? setting.today) : '',
            }))
          }
        />
      )}
    </WithShortcuts>
  );
}
