import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { AnswerSheet, SheetState } from '@/stores/answer-sheet';

export const SheetContext = createContext<AnswerSheet | null>(null);

export function useAnswerSheet(): AnswerSheet {
  const sheet = useContext(SheetContext);
  if (!sheet) throw new Error('This field is shown only on an answer sheet.');
  return sheet;
}

export const useSheet = <Selected>(select: (state: SheetState) => Selected) =>
  useStore(useAnswerSheet().store, select);

export const useAnswer = (key: string) => useSheet(({ answers }) => answers[key] ?? '');
