import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { palettes, textStyles, typefaces, type Palette } from './tokens';

const paperFonts = configureFonts({
  config: { fontFamily: typefaces.regular, fontWeight: 'normal', letterSpacing: 0 },
});

export function paperThemeOf(palette: Palette): MD3Theme {
  const base = palette === palettes.dark ? MD3DarkTheme : MD3LightTheme;
  const { card } = palette;
  return {
    ...base,
    // The calendar takes these two for its days and its month.
    fonts: {
      ...paperFonts,
      bodySmall: { ...paperFonts.bodySmall, ...textStyles.detail },
      titleSmall: { ...paperFonts.titleSmall, ...textStyles.strong },
    },
    animation: { scale: 0.6 },
    colors: {
      ...base.colors,
      primary: palette.action,
      onPrimary: palette.inverse,
      primaryContainer: palette.fill,
      onPrimaryContainer: palette.action,
      secondary: palette.action,
      secondaryContainer: palette.fill,
      onSecondaryContainer: palette.text,
      background: palette.page,
      onBackground: palette.text,
      surface: card,
      onSurface: palette.text,
      surfaceVariant: palette.fill,
      // The calendar fades this for its month, which would leave a grey too faint.
      onSurfaceVariant: palette.text,
      outline: palette.outline,
      outlineVariant: palette.hairline,
      error: palette.danger,
      backdrop: palette.backdrop,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export function navigationThemeOf(palette: Palette): Theme {
  const face = (fontFamily: string) => ({ fontFamily, fontWeight: 'normal' as const });
  return {
    dark: palette === palettes.dark,
    colors: {
      ...DefaultTheme.colors,
      primary: palette.action,
      background: palette.page,
      card: palette.card,
      text: palette.text,
      border: palette.hairline,
    },
    fonts: {
      regular: face(typefaces.regular),
      medium: face(typefaces.semibold),
      bold: face(typefaces.bold),
      heavy: face(typefaces.bold),
    },
  };
}
