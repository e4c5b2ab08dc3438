import { daySchema, type RawAnswers } from '@dogear/domain';
import { useContext, useEffect, useRef } from 'react';
import { View, type TextInput } from 'react-native';
import { Chips, type Choice } from '@/components/ui/Chips';
import { DateField, type DateFieldProps } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import { useAnswer, useAnswerSheet, useSheet } from '@/hooks/use-answer';
import { spellDay } from '@/lib/wording/dates';
import { shownError } from '@/stores/answer-sheet';
import { RevealContext } from './SheetBody';

export interface AnswerTextProps extends Omit<DateFieldProps, 'value' | 'onChange' | 'error'> {
  name: string;
  /** It takes a date, typed or picked. */
  dated?: boolean;
  /** The answer that the return key leads to. */
  next?: string;
  /** What was typed has put something beneath the field that must be seen. */
  moreBeneath?: boolean;
}

function spelled(answer: string): string {
  const day = daySchema.safeParse(answer).data;
  return day ? spellDay(day) : answer;
}

/** The field for one answer. A keystroke redraws that field alone. */
export function AnswerText({ name, dated, next, moreBeneath, ...field }: AnswerTextProps) {
  const sheet = useAnswerSheet();
  const value = useAnswer(name);
  const error = useSheet((state) => shownError(state, name));
  const wanted = useSheet((state) => state.wanted === name);
  const reveal = useContext(RevealContext);
  const frame = useRef<View>(null);
  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (!wanted) return;
    input.current?.focus();
    if (error) reveal?.(frame.current);
    sheet.focus(null);
  }, [error, reveal, sheet, wanted]);
  useEffect(() => {
    if (moreBeneath && sheet.store.getState().latest === name) reveal?.(frame.current);
  }, [moreBeneath, name, reveal, sheet]);

  const Input = dated ? DateField : TextField;
  return (
    <View ref={frame} collapsable={false}>
      <Input
        ref={input}
        value={dated ? spelled(value) : value}
        error={error}
        onChange={(text) => sheet.type(name, text)}
        onBlur={sheet.stopTyping}
        {...(next && {
          returnKeyType: 'next',
          submitBehavior: 'submit',
          onSubmit: () => sheet.focus(next),
        })}
        {...field}
      />
    </View>
  );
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
