import { createContext, useContext } from 'react';
import { paintOf } from '@/theme/paint';
import { palettes } from '@/theme/tokens';

export const PaletteContext = createContext(palettes.light);

export const usePalette = () => useContext(PaletteContext);

export const usePaint = () => paintOf(usePalette());
