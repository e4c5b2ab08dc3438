import type { DogFilter } from '@dogear/domain';
import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { IntakeRoutes } from './intake-routes';
import type { MedicalRoutes } from './medical-routes';
import type { PlacementRoutes } from './placement-routes';
import type { RescueRoutes } from './rescue-routes';

/** On a tablet, a tab's id is the item that is open beside its list. */
export type TabRoutes = {
  Dashboard: undefined;
  Dogs: { status?: DogFilter; dogId?: string; visit?: string } | undefined;
  Fosters: { fosterId?: string } | undefined;
  Transport: { runId?: string } | undefined;
  Network: { rescueId?: string } | undefined;
};

export type EntranceRoutes = {
  SignIn: undefined;
  NewAccount: undefined;
  ResetPassword: undefined;
  Welcome: undefined;
  CreateRescue: undefined;
  JoinRescue: undefined;
};

export type CoreRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Dog: { dogId: string };
  Picture: { dogId: string; documentId: string };
  Changes: undefined;
};

export type Routes = EntranceRoutes &
  CoreRoutes &
  IntakeRoutes &
  MedicalRoutes &
  PlacementRoutes &
  RescueRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** For what happens outside any screen, such as a toast's button. */
export const rootNavigation = createNavigationContainerRef<Routes>();
