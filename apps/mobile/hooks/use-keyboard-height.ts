import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** The height that the keyboard has or is moving to, which only iOS tells in advance. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(() => Keyboard.metrics()?.height ?? 0);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardWillShow', (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardWillHide', () => setHeight(0)),
      // It may have been on its way already.
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
      Keyboard.addListener('keyboardDidShow', (event) => setHeight(event.endCoordinates.height)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return height;
}
