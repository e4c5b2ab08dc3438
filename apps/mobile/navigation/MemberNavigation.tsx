import type { LocalRescue } from '@dogear/client';
import type { LinkingOptions } from '@react-navigation/native';
import { mapValues } from 'es-toolkit/object';
import { createURL } from 'expo-linking';
import { useHeartbeat } from '@/hooks/use-heartbeat';
import { useInterruptedPick } from '@/hooks/use-interrupted-pick';
import { RescueContext } from '@/hooks/use-rescue';
import type { Routes } from '@/lib/routes/routes';
import { ChangesScreen } from '@/screens/ChangesScreen';
import { DogScreen } from '@/screens/dogs/DogScreen';
import { PictureScreen } from '@/screens/PictureScreen';
import { intakeScreens } from './intake-screens';
import { medicalScreens } from './medical-screens';
import { placementScreens } from './placement-screens';
import { rescueScreens } from './rescue-screens';
import type { ScreenTable } from './screen-table';
import { ScreenStack } from './ScreenStack';
import { Tabs } from './Tabs';

const screens: ScreenTable = {
  Tabs: { component: Tabs },
  Dog: { component: DogScreen, path: 'dogs/:dogId' },
  Picture: { component: PictureScreen, path: 'dogs/:dogId/pictures/:documentId' },
  Changes: { component: ChangesScreen, path: 'changes' },
  ...intakeScreens,
  ...medicalScreens,
  ...placementScreens,
  ...rescueScreens,
};

const linking: LinkingOptions<Routes> = {
  prefixes: [createURL('/')],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {
      ...mapValues(screens, (screen) => screen?.path),
      Tabs: {
        screens: {
          Dashboard: '',
          Dogs: 'dogs',
          Fosters: 'fosters',
          Transport: 'transport',
          Network: 'network',
        },
      },
    },
  },
};

export function MemberNavigation({ rescue }: { rescue: LocalRescue }) {
  useHeartbeat(rescue);
  useInterruptedPick(rescue);
  return (
    <RescueContext value={rescue}>
      <ScreenStack screens={screens} linking={linking} />
    </RescueContext>
  );
}
