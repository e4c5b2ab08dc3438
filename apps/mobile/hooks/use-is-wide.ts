import { useWindowDimensions } from 'react-native';
import { size } from '@/theme/tokens';

/** Whether a list and its detail fit side by side. */
export const useIsWide = () => useWindowDimensions().width >= size.tablet;
