/* global jest */
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';
import { answerRequest } from '@waslet/core/api/answerRequest.js';
import { createNetwork } from '@waslet/core/api/network.js';
import { buildTimetable, getTestPoint, getTestTimeMs } from '@waslet/core/testing/feedBuilder.js';
import { buildRealtime, createDelay, createTripUpdate, createVehicle } from '@waslet/core/testing/realtimeBuilder.js';
import { Dimensions } from 'react-native';
import { createMapScope, createViewport, MapScopeContext } from '../../../components/map/mapScope';
import { renderWithProviders } from '../../../testing/renderWithProviders';

const START_MS = getTestTimeMs('09:05');
const Stack = createNativeStackNavigator();

const timetable = buildTimetable({
  trips: {
    t1: 'A 09:00 > B 09:10 > C 09:15 > D 09:20',
    t2: 'A 09:30 > B 09:40 > C 09:45 > D 09:50',
    express: { calls: 'B 09:20 > H 09:40', route: 'r2' },
    friday: { calls: 'E 07:00 > F 07:10', route: 'r2', service: 'friday' },
  },
  dates: { daily: ['2026-03-10'], friday: ['2026-03-13'] },
});
const network = createNetwork({ timetable, streets: null, places: null, premiumStopIds: ['C'] });
const entities = [
  createTripUpdate('t1', [createDelay(2, 120)]),
  createVehicle('v1', 't1', getTestPoint(1000), START_MS),
];
const realtime = buildRealtime(timetable, entities, { nowMs: START_MS });

export function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders `component` at 09:05 on fake timers, against the real API handlers. Trip t1 is between A and B, 2 minutes
 * late. Returns the map `scope` and `disconnect()`, after which every request fails.
 */
export async function renderTransitScreen(component, params, { hasSavedTimetable = true } = {}) {
  jest.useFakeTimers({ now: START_MS });
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockImplementation(async ({ url }) => {
    const { status, body } = answerRequest({ network, realtime, nowMs: Date.now() }, url.slice(url.indexOf('/v1/')));
    return new Response(JSON.stringify(body), { status });
  });

  const scope = createMapScope(createViewport(getTestPoint(0)));
  scope.viewport.size.set(Dimensions.get('window'));
  renderWithProviders(
    <MapScopeContext value={scope}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Screen" component={component} initialParams={params} />
        </Stack.Navigator>
      </NavigationContainer>
    </MapScopeContext>,
    { network: hasSavedTimetable ? network : null },
  );
  await advanceTimers(100);
  return { scope, disconnect: () => fetchMock.mockRejectedValue(new TypeError('Network request failed')) };
}
