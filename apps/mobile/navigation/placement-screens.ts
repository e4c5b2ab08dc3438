import type { ScreenTable } from './screen-table';

export const placementScreens: ScreenTable = {};
