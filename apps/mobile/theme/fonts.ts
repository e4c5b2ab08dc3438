import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { typefaces } from './tokens';

export const fontAssets = {
  [typefaces.regular]: Inter_400Regular,
  [typefaces.semibold]: Inter_600SemiBold,
  [typefaces.bold]: Inter_700Bold,
};
