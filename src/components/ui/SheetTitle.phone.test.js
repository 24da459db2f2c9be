import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { SheetTitle } from './SheetTitle';

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();

function TitledScreen({ route }) {
  return <SheetTitle>{route.name}</SheetTitle>;
}

function getLastAccessibilityEvent() {
  act(() => jest.advanceTimersByTime(1000));
  const [view, type] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  return { type, title: view.props.children };
}

beforeEach(async () => {
  jest.useFakeTimers();
  renderWithProviders(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Stop" component={TitledScreen} />
        <Stack.Screen name="Route" component={TitledScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await act(async () => navigation.navigate('Route'));
});

test('takes the focus when its screen opens', () => {
  expect(getLastAccessibilityEvent()).toEqual({ type: 'focus', title: 'Route' });
});

test('takes the focus back when the screen above it closes', () => {
  act(() => navigation.goBack());
  expect(getLastAccessibilityEvent()).toEqual({ type: 'focus', title: 'Stop' });
});
