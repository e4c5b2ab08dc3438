import { createContext, useContext } from 'react';
import { palettes } from '@/theme/tokens';

export const PaletteContext = createContext(palettes.light);

export const usePalette = () => useContext(PaletteContext);
