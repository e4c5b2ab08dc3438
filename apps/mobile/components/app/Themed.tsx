import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider, type ProviderProps } from 'react-native-paper';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { PaletteContext } from '@/hooks/use-palette';
import { paperThemeOf } from '@/theme/library-themes';
import { palettes } from '@/theme/tokens';

const paperSettings: ProviderProps['settings'] = {
  icon: ({ name, color, size }) => <Glyph name={name as GlyphName} color={color} size={size} />,
};

/** Gives everything inside the system's light or dark look. */
export function Themed({ children }: { children: ReactNode }) {
  const palette = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  const paperTheme = useMemo(() => paperThemeOf(palette), [palette]);
  useEffect(() => void setBackgroundColorAsync(palette.page), [palette]);

  return (
    <PaletteContext value={palette}>
      <PaperProvider theme={paperTheme} settings={paperSettings}>
        <StatusBar />
        <View role="main" style={[styles.app, { backgroundColor: palette.page }]}>
          {children}
        </View>
      </PaperProvider>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
