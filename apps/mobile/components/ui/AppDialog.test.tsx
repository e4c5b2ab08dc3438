import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Modal, Platform, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { size } from '@/theme/tokens';
import { AppDialog } from './AppDialog';

test('on iOS a dialog is no modal, and is sized in points to the room above the keyboard', () => {
  Dimensions.set({ window: { width: 820, height: 1180, scale: 2, fontScale: 1 } });
  render(
    <SafeAreaInsetsContext value={{ top: 24, right: 0, bottom: 20, left: 0 }}>
      <AppDialog title="Close the file?" onClose={() => {}} />
    </SafeAreaInsetsContext>,
  );
  act(() => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { height: 400 } }));

  const card = StyleSheet.flatten(screen.UNSAFE_getByType(Dialog).props.style);
  expect({ ...card, modals: screen.UNSAFE_queryAllByType(Modal).length }).toMatchObject(
    Platform.OS === 'ios'
      ? { modals: 0, width: size.dialog, maxHeight: 720 }
      : { modals: 1, maxWidth: size.dialog, maxHeight: '90%' },
  );
});
