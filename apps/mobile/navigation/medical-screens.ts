import { DueScreen } from '@/screens/medical/DueScreen';
import { RecordEditorScreen } from '@/screens/medical/RecordEditorScreen';
import { StartTreatmentScreen } from '@/screens/medical/StartTreatmentScreen';
import type { ScreenTable } from './screen-table';

export const medicalScreens: ScreenTable = {
  RecordEditor: { component: RecordEditorScreen, path: 'dogs/:dogId/record' },
  StartTreatment: { component: StartTreatmentScreen, path: 'dogs/:dogId/treatment' },
  Due: { component: DueScreen, path: 'due/:list(alerts|unscheduled|care)' },
};
