import {
  pinnedTo,
  withDatesFollowing,
  type Day,
  type FieldErrors,
  type IntakeHistory,
  type RawAnswers,
} from '@dogear/domain';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { todayStore } from './today';

interface Reading {
  errors: FieldErrors;
  /** In the wizard, the medical records that the answers will become. */
  history?: IntakeHistory;
}

export interface SheetState extends Reading {
  answers: RawAnswers;
  /** The answer last typed into, until one of its suggestions is picked. */
  latest: string | null;
  /** The latest answer is still being typed, so its error would be premature. */
  typing: boolean;
  /** Answers that have blocked a button. Only these are faulted for being empty. */
  blocking: string[];
  /** The answer whose field should take the focus. */
  wanted: string | null;
}

interface SheetOptions {
  answers: RawAnswers;
  read: (answers: RawAnswers, today: Day) => Reading;
  onWrite?: (changed: RawAnswers) => void;
}

/**
 * Answers as typed, valid or not, and what is wrong with them. Unlike a form's values they can
 * also change from outside, when a teammate adds to the same draft.
 */
export function createAnswerSheet({ answers, read, onWrite }: SheetOptions) {
  function checked(next: RawAnswers) {
    const { errors, history } = read(next, todayStore.getState());
    return { answers: next, errors, history };
  }
  const store = createStore<SheetState>(() => ({
    ...checked(answers),
    latest: null,
    typing: false,
    blocking: [],
    wanted: null,
  }));
  const current = () => store.getState().answers;

  function write(typed: RawAnswers, latest: string | null) {
    const today = todayStore.getState();
    const changed = withDatesFollowing(current(), pinnedTo(today, typed), today);
    store.setState({ ...checked({ ...current(), ...changed }), latest, typing: latest !== null });
    onWrite?.(changed);
  }

  return {
    store,
    answers: current,
    type: (key: string, text: string) => write({ [key]: text }, key),
    pick: (changed: RawAnswers) => write(changed, null),
    stopTyping: () => store.setState({ typing: false }),
    focus: (wanted: string | null) => store.setState({ wanted }),
    show(next: RawAnswers) {
      if (!shallow(next, current())) store.setState(checked(next));
    },
    /** Shows what is wrong with the answers that count, and returns the first of them, now in focus. */
    firstFault(counts: (key: string) => boolean = () => true): string | undefined {
      const { errors } = checked(current());
      const blocking = Object.keys(errors).filter(counts);
      store.setState({ errors, blocking, typing: false, wanted: blocking[0] ?? null });
      return blocking[0];
    },
  };
}
export type AnswerSheet = ReturnType<typeof createAnswerSheet>;

export function shownError(sheet: SheetState, key: string): string | undefined {
  if (sheet.typing && sheet.latest === key) return undefined;
  return sheet.answers[key]?.trim() || sheet.blocking.includes(key) ? sheet.errors[key] : undefined;
}
