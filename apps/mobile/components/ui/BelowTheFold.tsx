import { useDeferredValue, type ReactNode } from 'react';

/** The lower part of a long page, which follows the first frame so that the page opens at once. */
export function BelowTheFold({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}
