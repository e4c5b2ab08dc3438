import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { BackHandler, Dimensions, Platform, Text } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SplitPanes } from './SplitPanes';

function Pane({ name }) {
  const { left, right } = useSafeAreaInsets();
  return <Text>{`${name}: ${left} and ${right}`}</Text>;
}

function showAt(width: number, onCloseDetail = () => {}) {
  Dimensions.set({ window: { width, height: 400, scale: 2, fontScale: 1 } });
  render(
    <NavigationContainer>
      <SafeAreaInsetsContext value={{ top: 0, bottom: 21, left: 59, right: 59 }}>
        <SplitPanes
          list={<Pane name="List" />}
          detail={<Pane name="Detail" />}
          unchosen={null}
          onCloseDetail={onCloseDetail}
        />
      </SafeAreaInsetsContext>
    </NavigationContainer>,
  );
}

it('keeps each pane clear of only the edge that it touches', () => {
  showAt(852);
  expect(screen.getByText('List: 59 and 0')).toBeOnTheScreen();
  expect(screen.getByText('Detail: 0 and 59')).toBeOnTheScreen();
});

it.each([
  [393, Platform.OS === 'android' ? 1 : 0],
  [852, 0],
])("at %i wide, the system's Back closes the detail %i times", (width, times) => {
  const listening = jest.spyOn(BackHandler, 'addEventListener').mockClear();
  const onCloseDetail = jest.fn();
  showAt(width, onCloseDetail);
  listening.mock.calls.some(([, pressBack]) => pressBack());
  expect(onCloseDetail).toHaveBeenCalledTimes(times);
});
