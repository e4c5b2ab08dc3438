import { EditProfileScreen } from '@/screens/intake/EditProfileScreen';
import { IntakeScreen } from '@/screens/intake/IntakeScreen';
import { LittermatesScreen } from '@/screens/intake/LittermatesScreen';
import type { ScreenTable } from './screen-table';

export const intakeScreens: ScreenTable = {
  Intake: { component: IntakeScreen, path: 'intake/:draftId' },
  Littermates: { component: LittermatesScreen, path: 'dogs/:dogId/littermates' },
  EditProfile: { component: EditProfileScreen, path: 'dogs/:dogId/edit' },
};
