import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { answerRequest } from '@waslet/core/api/answerRequest.js';
import { createNetwork } from '@waslet/core/api/network.js';
import { buildTimetable, getTestPoint, getTestTimeMs } from '@waslet/core/testing/feedBuilder.js';
import { buildRealtime, createCancellation, createTripUpdate } from '@waslet/core/testing/realtimeBuilder.js';
import { Dimensions, Share } from 'react-native';

import { createMapScope, createViewport, MapScopeContext } from '../../components/map/mapScope';
import { cancelReminderNotification } from '../../services/reminders';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { JourneyHost } from './JourneyHost';
import { routes } from './routes';

jest.mock('../../services/reminders', () => ({
  subscribeToReminderOpens: jest.fn(),
  scheduleReminderNotification: async () => 'scheduled',
  cancelReminderNotification: jest.fn(),
}));

const Stack = createNativeStackNavigator();
const timetable = buildTimetable({
  trips: {
    feeder: 'A 09:10 > B 09:15 > C 09:20',
    connection: { calls: 'C 09:22 > D 09:30', route: 'r2' },
    laterConnection: { calls: 'C 09:40 > D 09:48', route: 'r2' },
    inbound: 'D 09:30 > A 09:55',
  },
});
const network = createNetwork({ timetable, streets: null, places: null, premiumStopIds: [] });

const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Each render can start one more request, and none of these screens chains more than three. */
async function flushRequests() {
  for (let requestCount = 0; requestCount < 3; requestCount++) await advanceTimers(50);
}

async function advanceToTime(time) {
  jest.setSystemTime(getTestTimeMs(time));
  await advanceTimers(5000);
  await flushRequests();
}

async function pressElement(element) {
  fireEvent.press(element);
  await flushRequests();
}

/** Searches from A to D at 09:05 against the real API handlers. Returns the map `scope` and the realtime `entities`. */
async function renderPlanner(params = { from: 'stop:A', to: 'stop:D' }) {
  jest.useFakeTimers({ now: getTestTimeMs('09:05') });
  const entities = [];
  jest.spyOn(globalThis, 'fetch').mockImplementation(async ({ url }) => {
    const nowMs = Date.now();
    const realtime = buildRealtime(timetable, entities, { nowMs });
    const { status, body } = answerRequest({ network, realtime, nowMs }, url.slice(url.indexOf('/v1/')));
    return new Response(JSON.stringify(body), { status });
  });

  const scope = createMapScope(createViewport(getTestPoint(0)));
  scope.viewport.size.set(Dimensions.get('window'));
  renderWithProviders(
    <MapScopeContext value={scope}>
      <NavigationContainer initialState={{ routes: [{ name: 'Planner', params }] }}>
        <Stack.Navigator>
          {routes.map(({ name, getComponent }) => (
            <Stack.Screen key={name} name={name} getComponent={getComponent} />
          ))}
        </Stack.Navigator>
        <JourneyHost />
      </NavigationContainer>
    </MapScopeContext>,
    { network },
  );
  await flushRequests();
  return { scope, entities };
}

async function renderItinerary() {
  const rendered = await renderPlanner();
  await pressElement(screen.getByTestId('journey-option'));
  return rendered;
}

/** Searches for a departure at 09:06, and leaves the results open until 09:08. */
async function renderPassedDeparture() {
  await renderPlanner({ from: 'stop:A', to: 'stop:D', departAt: new Date(getTestTimeMs('09:06')).toISOString() });
  await advanceToTime('09:08');
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => AsyncStorage.clear());

test('swapping the ends of the results searches the return journey', async () => {
  await renderPlanner();
  await pressElement(screen.getByLabelText('Swap From and To'));
  expect(screen.getByTestId('journey-option')).toHaveAccessibleName(/^Leave at 09:30, arrive at 09:55/);
});

test('the form reopens on the ends of the results', async () => {
  await renderPlanner();
  await pressElement(screen.getByLabelText('Swap From and To'));
  await pressElement(screen.getByLabelText(/Change search$/));
  await pressElement(screen.getByText('Search'));
  expect(screen.getByLabelText(/^From Stop D to Stop A/)).toBeOnTheScreen();
});

test('results whose departure time has passed are headed Leaving now', async () => {
  await renderPassedDeparture();
  expect(screen.getByText(/^Leaving now/)).toBeOnTheScreen();
});

test('swapping results whose departure time has passed searches from now', async () => {
  await renderPassedDeparture();
  await pressElement(screen.getByLabelText('Swap From and To'));
  expect(screen.getByTestId('journey-option')).toHaveAccessibleName(/^Leave at 09:30/);
});

test('the form of results whose departure time has passed opens on Now', async () => {
  await renderPassedDeparture();
  await pressElement(screen.getByLabelText(/Change search$/));
  expect(screen.getByRole('radio', { name: 'Now' })).toBeChecked();
});

test('results whose arrival time has passed report it', async () => {
  await renderPlanner({ from: 'stop:A', to: 'stop:D', arriveBy: new Date(getTestTimeMs('09:35')).toISOString() });
  await advanceToTime('09:40');
  await advanceTimers(30_000);
  expect(screen.getByText('That time has already passed')).toBeOnTheScreen();
});

test('a link with equal ends opens the form on its error', async () => {
  await renderPlanner({ from: 'stop:A', to: 'stop:A' });
  expect(screen.getByText('From and To must be at least 100 m apart')).toBeOnTheScreen();
});

test('a search with no option shows the message of the specification', async () => {
  await renderPlanner({ from: 'stop:A', to: 'stop:H' });
  expect(screen.getByText('No bus route found; try another time')).toBeOnTheScreen();
});

test('a tight change names the departure after it', async () => {
  await renderItinerary();
  expect(screen.getByText('The one after is Route 2 at 09:40.')).toBeOnTheScreen();
});

test('pressing a step frames its leg', async () => {
  const { scope } = await renderItinerary();
  await pressElement(screen.getAllByTestId('timeline-ride')[1]);
  const [west, , east] = scope.cameraRequest.get().bounds;
  expect([west, east]).toEqual([4000, 6000].map((eastMetres) => expect.closeTo(getTestPoint(eastMetres).lon, 4)));
});

test('Share passes the journey as text to the system sheet', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({});
  await renderItinerary();
  await pressElement(screen.getByLabelText('Share'));
  expect(shareSpy).toHaveBeenCalledWith({ message: expect.stringContaining('09:30 Arrive at Stop D') });
});

test('replacing a cancelled connection under Go keeps the current ride', async () => {
  const { entities } = await renderItinerary();
  await pressElement(screen.getByText('Go'));
  await pressElement(screen.getByText('I’m on board'));
  entities.push(createCancellation('connection'));
  await advanceTimers(15_000);
  await flushRequests();
  await pressElement(screen.getByText('Switch to this journey'));
  expect(screen.getByTestId('stage-ride')).toHaveTextContent(/Stop C/);
  expect(screen.getByText('09:40')).toBeOnTheScreen();
});

/** Boards the first ride under Go, which then skips its alighting stop. */
async function renderSkippedAlighting() {
  const { entities } = await renderItinerary();
  await pressElement(screen.getByText('Go'));
  await pressElement(screen.getByText('I’m on board'));
  entities.push(createTripUpdate('feeder', [{ stopSequence: 3, scheduleRelationship: 'SKIPPED' }]));
  await advanceTimers(15_000);
  await flushRequests();
}

test('Go names a skipped alighting stop', async () => {
  await renderSkippedAlighting();
  expect(screen.getByText('Route 1 is not calling at Stop C.')).toBeOnTheScreen();
});

test('Go does not count down to a skipped alighting stop', async () => {
  await renderSkippedAlighting();
  expect(screen.queryByText(/stops left|Get off at|Ride to/)).toBeNull();
});

test('the reminder of a broken itinerary can be turned off', async () => {
  const { entities } = await renderItinerary();
  await pressElement(screen.getByLabelText('Remind me'));
  entities.push(createCancellation('feeder'));
  await advanceTimers(30_000);
  await flushRequests();
  await pressElement(screen.getByText('Turn reminder off'));
  expect(cancelReminderNotification).toHaveBeenCalledTimes(1);
});

test('Go near the departure cancels the reminder', async () => {
  await renderItinerary();
  await pressElement(screen.getByLabelText('Remind me'));
  await pressElement(screen.getByText('Go'));
  expect(cancelReminderNotification).toHaveBeenCalledTimes(1);
});

/** Presses Remind me and Go, 25 minutes before the departure at 09:30. */
async function startGoEarly() {
  const rendered = await renderPlanner({ from: 'stop:D', to: 'stop:A' });
  await pressElement(screen.getByTestId('journey-option'));
  await pressElement(screen.getByLabelText('Remind me'));
  await pressElement(screen.getByText('Go'));
  return rendered;
}

test('Go long before the departure keeps the reminder', async () => {
  await startGoEarly();
  expect(cancelReminderNotification).not.toHaveBeenCalled();
});

test('Go left open cancels the reminder before it is due', async () => {
  await startGoEarly();
  await advanceToTime('09:21');
  expect(cancelReminderNotification).toHaveBeenCalledTimes(1);
});

test('Go cancels the reminder of a journey that breaks', async () => {
  const { entities } = await startGoEarly();
  entities.push(createCancellation('inbound'));
  await advanceTimers(15_000);
  await flushRequests();
  expect(cancelReminderNotification).toHaveBeenCalled();
});
