import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View, type ViewStyle } from 'react-native';
import { size } from '@/theme/tokens';

export interface DialogLayerProps {
  label: string;
  onClose: () => void;
  /** Draws the card, within these bounds. */
  children: (bounds: ViewStyle) => ReactNode;
}

/** Whether an open dialog would hide a screen of the system's, such as its photo picker. */
export const COVERS_SYSTEM_SCREENS: boolean = false;

/** Lifts a dialog over the app and clear of the keyboard, and keeps the focus inside it. */
export function DialogLayer({ label, onClose, children }: DialogLayerProps) {
  // A browser's Back changes the screen underneath. Some dialogs belong to no screen.
  const screen = useContext(NavigationContext);
  useEffect(() => screen?.addListener('blur', onClose), [screen, onClose]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>{children(styles.bounds)}</View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bounds: { width: '92%', maxWidth: size.dialog, maxHeight: '90%' },
});
