import { NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType } from 'react';
import { usePalette } from '@/hooks/use-palette';
import { rootNavigation, type Routes } from '@/lib/routes/routes';
import { navigationThemeOf } from '@/theme/library-themes';
import { coveredScreens } from './covered-screens';
import type { ScreenTable } from './screen-table';

const Stack = createNativeStackNavigator();

interface ScreenStackProps {
  /** The first is where the stack starts. */
  screens: ScreenTable;
  linking?: LinkingOptions<Routes>;
}

export function ScreenStack({ screens, linking }: ScreenStackProps) {
  const palette = usePalette();
  const theme = useMemo(() => navigationThemeOf(palette), [palette]);
  return (
    <NavigationContainer
      ref={rootNavigation}
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenLayout={coveredScreens.screenLayout}
        screenOptions={{ headerShown: false, presentation: coveredScreens.presentation }}
      >
        {Object.entries(screens).map(([name, { component }]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
