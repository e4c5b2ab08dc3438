import type { ScreenTable } from './screen-table';

export const rescueScreens: ScreenTable = {};
