import { useDeferredValue, type ReactNode } from 'react';

interface BelowTheFoldProps {
  /** The page has been scrolled, so this part may be what the user is looking at. */
  inSight?: boolean;
  children: ReactNode;
}

/** The lower part of a long page, which is drawn just after the top and so never holds it up. */
export function BelowTheFold({ inSight, children }: BelowTheFoldProps) {
  const following = useDeferredValue(children, null);
  return inSight ? children : following;
}
