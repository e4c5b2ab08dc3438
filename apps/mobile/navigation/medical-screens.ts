import type { ScreenTable } from './screen-table';

export const medicalScreens: ScreenTable = {};
