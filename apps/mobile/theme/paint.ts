import { memoize } from 'es-toolkit/function';
import { mapValues } from 'es-toolkit/object';
import { StyleSheet } from 'react-native';
import type { Palette } from './tokens';

/** A palette's colours as ready-made styles, which cost less to draw than styles made on the spot. */
export const paintOf = memoize((palette: Palette) => ({
  ink: StyleSheet.create(mapValues(palette, (color) => ({ color }))),
  ground: StyleSheet.create(mapValues(palette, (backgroundColor) => ({ backgroundColor }))),
}));
