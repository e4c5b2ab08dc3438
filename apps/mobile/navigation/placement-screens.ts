import { FosterFormScreen } from '@/screens/fosters/FosterFormScreen';
import { FosterScreen } from '@/screens/fosters/FosterScreen';
import { AdopterFormScreen } from '@/screens/placement/AdopterFormScreen';
import type { ScreenTable } from './screen-table';

export const placementScreens: ScreenTable = {
  AdopterForm: { component: AdopterFormScreen, path: 'dogs/:dogId/adopter' },
  Foster: { component: FosterScreen, path: 'fosters/:fosterId' },
  FosterForm: { component: FosterFormScreen, path: 'foster-form' },
};
