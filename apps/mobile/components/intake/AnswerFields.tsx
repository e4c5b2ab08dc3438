import { daySchema, type RawAnswers } from '@dogear/domain';
import { Chips, type Choice } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useAnswer, useAnswerField, useAnswerSheet } from '@/hooks/use-answer';
import { spellDay } from '@/lib/wording/dates';

export type AnswerTextProps = Omit<TextFieldProps, 'value' | 'onChange' | 'error'> & {
  name: string;
};

export function AnswerText({ name, ...field }: AnswerTextProps) {
  return <TextField {...useAnswerField(name)} {...field} />;
}

export function AnswerDate({ name, ...field }: AnswerTextProps) {
  const { value, ...bound } = useAnswerField(name);
  const day = daySchema.safeParse(value).data;
  return <DateField {...bound} value={day ? spellDay(day) : value} {...field} />;
}

interface AnswerChipsProps {
  name: string;
  label: string;
  choices: readonly Choice<string>[];
  /** The answers that a tap changes, where that is not just this one. */
  changes?: (choice: string, answers: RawAnswers) => RawAnswers;
}

export function AnswerChips({ name, label, choices, changes }: AnswerChipsProps) {
  const sheet = useAnswerSheet();
  const value = useAnswer(name);
  const pick = (choice: string) =>
    sheet.pick(changes?.(choice, sheet.answers()) ?? { [name]: choice });
  return (
    <Field label={label}>
      <Chips label={label} choices={choices} value={value} onChange={pick} />
    </Field>
  );
}
