import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { SheetTitle } from './SheetTitle';

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();

function TitledScreen({ route }) {
  return <SheetTitle focusesOnlyOnReturn={route.name === 'Home'}>{route.name}</SheetTitle>;
}

function getLastAccessibilityEvent() {
  act(() => jest.advanceTimersByTime(1000));
  const [view, type] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  return { type, title: view.props.children };
}

beforeEach(async () => {
  jest.useFakeTimers();
  AccessibilityInfo.sendAccessibilityEvent.mockClear();
  renderWithProviders(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Home" component={TitledScreen} />
        <Stack.Screen name="Route" component={TitledScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await act(async () => {});
});

const openRoute = () => act(async () => navigation.navigate('Route'));

test('with focusesOnlyOnReturn, leaves the focus alone at launch', () => {
  act(() => jest.advanceTimersByTime(1000));
  expect(AccessibilityInfo.sendAccessibilityEvent).not.toHaveBeenCalled();
});

test('takes the focus when its screen opens', async () => {
  await openRoute();
  expect(getLastAccessibilityEvent()).toEqual({ type: 'focus', title: 'Route' });
});

test('takes the focus back when the screen above it closes', async () => {
  await openRoute();
  act(() => navigation.goBack());
  expect(getLastAccessibilityEvent()).toEqual({ type: 'focus', title: 'Home' });
});
