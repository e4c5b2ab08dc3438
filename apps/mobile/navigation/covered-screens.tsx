import type { ReactElement } from 'react';

interface CoveredScreens {
  presentation?: 'transparentModal';
  screenLayout?: (screen: { children: ReactElement }) => ReactElement;
}

/** How the navigators keep screens that are out of sight. A phone's own way needs no help. */
export const coveredScreens: CoveredScreens = {};
