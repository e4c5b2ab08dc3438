import { uniqBy } from 'es-toolkit/array';
import { foldText } from '../common/text.ts';
import { commonBreeds, commonColors } from './common-values.ts';

const SUGGESTIONS_SHOWN = 4;

const common = { breed: commonBreeds, color: commonColors };
export type SuggestedField = keyof typeof common;

/** The values to offer for a field: the rescue's own, most used first, and then the common ones. */
export function knownValues(field: SuggestedField, dogs: Record<SuggestedField, string>[]) {
  const uses = new Map<string, number>();
  for (const { [field]: value } of dogs) if (value) uses.set(value, (uses.get(value) ?? 0) + 1);
  const own = [...uses].sort(([, a], [, b]) => b - a).map(([value]) => value);
  return [...own, ...common[field]];
}

const wordsOf = (text: string) => foldText(text).match(/[^\s/,()-]+/g) ?? [];

/** Finds the first few values in which each typed word starts a word: `germ shep`, `lab`. */
export function suggesterOf(values: readonly string[]) {
  const known = uniqBy(values, foldText).map((value) => ({ value, words: wordsOf(value) }));
  return (typed: string): string[] => {
    const starts = wordsOf(typed);
    if (starts.length === 0 || known.some(({ value }) => value === typed)) return [];
    return known
      .filter(({ words }) => starts.every((start) => words.some((word) => word.startsWith(start))))
      .slice(0, SUGGESTIONS_SHOWN)
      .map(({ value }) => value);
  };
}
