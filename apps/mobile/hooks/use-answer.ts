import { createContext, useContext, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';
import { shownError, type AnswerSheet, type SheetState } from '@/stores/answer-sheet';

export const SheetContext = createContext<AnswerSheet | null>(null);

export function useAnswerSheet(): AnswerSheet {
  const sheet = useContext(SheetContext);
  if (!sheet) throw new Error('This field is shown only on an answer sheet.');
  return sheet;
}

export const useSheet = <Selected>(select: (state: SheetState) => Selected) =>
  useStore(useAnswerSheet().store, select);

export const useAnswer = (key: string) => useSheet(({ answers }) => answers[key] ?? '');

/** The props of the text field for one answer. A keystroke redraws that field alone. */
export function useAnswerField(key: string) {
  const sheet = useAnswerSheet();
  const ref = useRef<TextInput>(null);
  const wanted = useSheet((state) => state.wanted === key);
  useEffect(() => {
    if (!wanted) return;
    ref.current?.focus();
    sheet.focus(null);
  }, [sheet, wanted]);
  return {
    ref,
    value: useAnswer(key),
    error: useSheet((state) => shownError(state, key)),
    onChange: (text: string) => sheet.type(key, text),
    onBlur: sheet.stopTyping,
  };
}
