import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { AppDialog } from '@/components/ui/AppDialog';
import { Callout } from '@/components/ui/Callout';
import { Chips, type Choice } from '@/components/ui/Chips';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { Field } from '@/components/ui/Field';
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
  dayLabel = t('placement.day'),
  noteLabel = t('placement.note'),
  children,
  ...move
}: MoveDialogProps<Answer>) {
  const { control, getValues, resetField, save, saving, failure } = useMoveForm(
    move,
    Boolean(choices),
  );
  const { field: answer, fieldState } = useController({ control, name: 'answer' });
  const [leaving, setLeaving] = useState(false);
  const choiceOf = (value: string) => choices?.find((choice) => choice.value === value);
  const chosen = choiceOf(answer.value);
  const question = t('placement.whatHappened');

  function choose(value: Answer) {
    // A half-typed day must not hold up the save once it is out of sight.
    if (choiceOf(value)?.dayless) resetField('date');
    answer.onChange(value);
  }

  function confirm() {
    // With the keyboard up, a message about the choice would be scrolled out of sight.
    Keyboard.dismiss();
    save();
  }

  return (
    <AppDialog
      title={title}
      body={body}
      onClose={() => (getValues('note')?.trim() ? setLeaving(true) : move.onClose())}
      confirm={{ label: confirmLabel, busy: saving, onPress: confirm }}
    >
      {failure && <Callout tone="danger" icon="alert-circle-outline" text={failure} />}
      {children}
      {choices && (
        <Field label={question} hint={chosen?.hint} error={fieldState.error?.message}>
          <Chips label={question} choices={choices} value={answer.value} onChange={choose} />
        </Field>
      )}
      {!chosen?.dayless && <FormDate control={control} name="date" label={dayLabel} />}
      {noteLabel && <FormText control={control} name="note" label={noteLabel} keyboard="notes" />}
      {leaving && <DiscardDialog onDiscard={move.onClose} onClose={() => setLeaving(false)} />}
    </AppDialog>
  );
}
