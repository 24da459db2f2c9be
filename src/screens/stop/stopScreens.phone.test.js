import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { getAlertsPath } from '@waslet/core/api/paths.js';
import { transitApi } from '../../store/transitApi';
import { RouteDetailScreen } from '../route/RouteDetailScreen';
import { StopDetailScreen } from './StopDetailScreen';
import { advanceTimers, renderTransitScreen } from './testing/renderTransitScreen';
import { TimetableScreen } from './TimetableScreen';

// The heart imports this module, whose Android half jest-expo does not mock.
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => ({ status: 'undetermined' }),
}));

afterEach(() => AsyncStorage.clear());

async function showBuses() {
  fireEvent.press(screen.getByLabelText('Show buses live'));
  await advanceTimers(100);
}

describe('Stop Detail', () => {
  test('speaks each departure as one sentence', async () => {
    await renderTransitScreen(StopDetailScreen, { stopId: 'B' });
    expect(screen.getByLabelText('Route 1 to Stop D, 7 minutes, live, 2 minutes late')).toBeOnTheScreen();
  });

  test('a route chip filters the board and draws the route', async () => {
    const { scope } = await renderTransitScreen(StopDetailScreen, { stopId: 'B' });
    fireEvent.press(screen.getByLabelText('Route 2'));
    await advanceTimers(100);
    expect(screen.getByTestId('departure')).toHaveAccessibleName(/^Route 2 to/);
    expect(scope.scene.get().lines).toMatchObject([{ kind: 'ride' }]);
  });

  test('by route, a row also has the following times', async () => {
    await renderTransitScreen(StopDetailScreen, { stopId: 'B' });
    fireEvent.press(screen.getByText('By route'));
    await advanceTimers(100);
    expect(screen.getByLabelText(/^Route 1 to Stop D, 7 minutes, .+, then 35 minutes, scheduled/)).toBeOnTheScreen();
  });

  test('a failed call keeps the rows even without a saved timetable', async () => {
    const { disconnect } = await renderTransitScreen(StopDetailScreen, { stopId: 'B' }, { hasSavedTimetable: false });
    disconnect();
    await advanceTimers(31_000);
    expect(screen.getByLabelText('Route 1 to Stop D, 5 minutes, scheduled')).toBeOnTheScreen();
  });

  test.each([
    ['H', 1],
    ['B', 0],
  ])('offline, stop %s shows %d of the saved alerts', async (stopId, expectedCount) => {
    const { store, disconnect } = await renderTransitScreen(StopDetailScreen, { stopId });
    store.dispatch(transitApi.endpoints.getAnswer.initiate(getAlertsPath({ lang: 'en' })));
    await advanceTimers(100);
    disconnect();
    await advanceTimers(31_000);
    expect(screen.getByText('Offline – showing timetable')).toBeOnTheScreen();
    expect(screen.queryAllByText('Roadworks')).toHaveLength(expectedCount);
  });

  test('says when the next bus is on an empty board', async () => {
    await renderTransitScreen(StopDetailScreen, { stopId: 'E' });
    expect(screen.getByText(/Fri 13 Mar at 07:00/)).toBeOnTheScreen();
  });

  test("counts a bus's stops to the rider's stop", async () => {
    await renderTransitScreen(StopDetailScreen, { stopId: 'C' });
    await showBuses();
    fireEvent.press(screen.getByText('Next bus'));
    expect(screen.getByText('1 stop away')).toBeOnTheScreen();
  });

  test('keeps a bus through failed fetches until its position is 2 minutes old', async () => {
    const { scope, disconnect } = await renderTransitScreen(StopDetailScreen, { stopId: 'C' });
    await showBuses();
    disconnect();
    await advanceTimers(110_000);
    expect(scope.scene.get().vehicles).toHaveLength(1);
    await advanceTimers(16_000);
    expect(scope.scene.get().vehicles).toHaveLength(0);
  });
});

describe('Route Detail', () => {
  const runParams = { routeId: 'r1', tripId: 't1', serviceDate: '2026-03-10', stopId: 'C', stopSequence: 3 };

  test("shows the run's countdown at the rider's stop", async () => {
    await renderTransitScreen(RouteDetailScreen, runParams);
    expect(screen.getByLabelText(/Your stop, 1 stop away, 12 minutes, live/)).toBeOnTheScreen();
  });

  test('falls back on the whole route when the run is unknown', async () => {
    await renderTransitScreen(RouteDetailScreen, { ...runParams, tripId: 'unknown' });
    expect(screen.getByText(/no longer in the timetable/)).toBeOnTheScreen();
  });
});

test('the timetable moves on from a day with no buses', async () => {
  await renderTransitScreen(TimetableScreen, { stopId: 'E', date: '2026-03-12' });
  fireEvent.press(screen.getByText('Try the next day'));
  await advanceTimers(100);
  expect(screen.getByText('Only at 07:00')).toBeOnTheScreen();
});
