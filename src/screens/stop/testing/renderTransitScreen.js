/* global jest */
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';
import { getTestPoint } from '@waslet/core/testing/feedBuilder.js';
import { Dimensions } from 'react-native';
import { createMapScope, createViewport, MapScopeContext } from '../../../components/map/mapScope';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { fetchFromTestNetwork, START_MS, testNetwork } from '../../../testing/testNetwork';

const Stack = createNativeStackNavigator();

export function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders `component` on fake timers, against the test network.
 * Returns the map `scope`, the `store` and `disconnect()`, after which every request fails.
 */
export async function renderTransitScreen(component, params, { hasSavedTimetable = true } = {}) {
  jest.useFakeTimers({ now: START_MS });
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockImplementation(fetchFromTestNetwork);

  const scope = createMapScope(createViewport(getTestPoint(0)));
  scope.viewport.size.set(Dimensions.get('window'));
  const { store } = renderWithProviders(
    <MapScopeContext value={scope}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Screen" component={component} initialParams={params} />
        </Stack.Navigator>
      </NavigationContainer>
    </MapScopeContext>,
    { network: hasSavedTimetable ? testNetwork : null },
  );
  await advanceTimers(100);
  return { scope, store, disconnect: () => fetchMock.mockRejectedValue(new TypeError('Network request failed')) };
}
