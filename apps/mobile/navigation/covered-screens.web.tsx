import { useIsFocused } from '@react-navigation/native';
import type { CSSProperties, PropsWithChildren } from 'react';

const fill: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  contain: 'size layout style',
};

function Coverable({ children }: PropsWithChildren) {
  const covered = !useIsFocused();
  return (
    <div style={{ ...fill, contentVisibility: covered ? 'hidden' : 'visible' }}>{children} </div>
  );
}

/**
 * In a browser the navigators would take a covered screen out of the layout. Going back then lays
 * all of it out again, and a list that finds its rows to have no height draws every one of them.
 */
export const coveredScreens = {
  presentation: 'transparentModal',
  screenLayout: ({ children }: PropsWithChildren) => <Coverable>{children}</Coverable>,
};
