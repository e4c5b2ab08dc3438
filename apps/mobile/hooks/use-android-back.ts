import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While there is an `onBack` and this screen is in sight, Android's Back calls it and stays here. */
export function useAndroidBack(onBack: (() => void) | null): void {
  const screen = useNavigation();
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      if (!screen.isFocused()) return false;
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack, screen]);
}
