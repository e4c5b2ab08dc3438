import type { Day } from '@dogear/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Chips, type Choice } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { FormDialog } from '@/components/ui/FormDialog';
import { FormDate, FormText } from '@/components/ui/FormFields';
import { useMoveForm, type MoveFormOptions } from '@/hooks/use-move-form';
import { t } from '@/lib/i18n';

interface MoveChoice<Answer extends string> extends Choice<Answer> {
  hint?: string;
  /** It happened on no day, so none is asked for. */
  dayless?: boolean;
}

interface MoveDialogProps<Answer extends string> extends MoveFormOptions<Answer> {
  title: string;
  body: string;
  confirmLabel: string;
  choices?: MoveChoice<Answer>[];
  intakeDate: Day;
  dayLabel?: string;
  /** Null for no note. */
  noteLabel?: string | null;
  /** What to know before confirming. */
  children?: ReactNode;
}

/** Asks about one move in a dog's story, and saves it. */
export function MoveDialog<Answer extends string>({
  title,
  body,
  confirmLabel,
  choices,
  intakeDate,
  dayLabel = t('placement.day'),
  noteLabel = t('placement.note'),
  children,
  ...move
}: MoveDialogProps<Answer>) {
  const form = useMoveForm(move, Boolean(choices));
  const { control, getValues, resetField } = form;
  const { field: answer, fieldState } = useController({ control, name: 'answer' });
  const choiceOf = (value: string) => choices?.find((choice) => choice.value === value);
  const chosen = choiceOf(answer.value);
  const question = t('placement.whatHappened');

  function choose(value: Answer) {
    // A half-typed day must not hold up the save once it is out of sight.
    if (choiceOf(value)?.dayless) resetField('date');
    answer.onChange(value);
  }

  return (
    <FormDialog
      title={title}
      body={body}
      form={form}
      saveLabel={confirmLabel}
      writing={() => getValues('note')}
      onClose={move.onClose}
    >
      {children}
      {choices && (
        <Field label={question} hint={chosen?.hint} error={fieldState.error?.message}>
          <Chips label={question} choices={choices} value={answer.value} onChange={choose} />
        </Field>
      )}
      {!chosen?.dayless && (
        <FormDate
          control={control}
          name="date"
          label={dayLabel}
          follows={{ event: 'intake', day: intakeDate }}
        />
      )}
      {noteLabel && <FormText control={control} name="note" label={noteLabel} keyboard="notes" />}
    </FormDialog>
  );
}
