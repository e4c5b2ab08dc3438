import type { ComponentType } from 'react';
import type { Routes, ScreenProps } from '@/lib/routes/routes';

/** Screens by route name, each with its path in a link or in the browser's address bar. */
export type ScreenTable = {
  [Name in keyof Routes]?: { component: ComponentType<ScreenProps<Name>>; path?: string };
};
