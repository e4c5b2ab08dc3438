import type { ScreenTable } from './screen-table';

export const intakeScreens: ScreenTable = {};
