import { act, screen } from '@testing-library/react-native';
import { getAlertsPath } from '@waslet/core/api/paths.js';
import { MS_PER_DAY } from '@waslet/core/time/serviceDay.js';
import { persistStore } from 'redux-persist';
import { transitApi } from '../../store/transitApi';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { fetchFromTestNetwork, START_MS, testNetwork } from '../../testing/testNetwork';
import { AlertDetailScreen } from './AlertDetailScreen';
import { AlertsScreen } from './AlertsScreen';

jest.mock('../../navigation/useOpenScreen', () => ({ useOpenScreen: () => jest.fn() }));
jest.mock('../../components/map/EmbeddedMap', () => ({ EmbeddedMap: () => null }));

const advanceTimers = () => act(() => jest.advanceTimersByTimeAsync(300));
const rejectRequest = () => Promise.reject(new TypeError('Network request failed'));

/** Fetches the alerts in one launch, then renders `element` in a second launch, by default with no connection. */
async function renderAfterRestart(element, elapsedMs = 0, fetchAfterRestart = rejectRequest) {
  jest.spyOn(globalThis, 'fetch').mockImplementation(fetchFromTestNetwork);
  const { store, unmount } = renderWithProviders(<></>);
  persistStore(store);
  await advanceTimers();
  store.dispatch(transitApi.endpoints.getAnswer.initiate(getAlertsPath({ lang: 'en' })));
  await advanceTimers();
  unmount();

  jest.setSystemTime(Date.now() + elapsedMs);
  fetch.mockImplementation(fetchAfterRestart);
  persistStore(renderWithProviders(element, { network: testNetwork }).store);
  await advanceTimers();
}

beforeEach(() => jest.useFakeTimers({ now: START_MS }));

test('the list shows the saved alerts after an offline restart', async () => {
  await renderAfterRestart(<AlertsScreen />);
  expect(screen.getByText(/Roadworks/)).toBeOnTheScreen();
  expect(screen.getByText('Offline – alerts may be out of date')).toBeOnTheScreen();
});

test('an alert that was never opened online shows its stops offline', async () => {
  await renderAfterRestart(<AlertDetailScreen route={{ params: { alertId: 'Roadworks' } }} />);
  expect(screen.getByText('Stop H')).toBeOnTheScreen();
});

test('alerts saved over a day ago are not shown', async () => {
  await renderAfterRestart(<AlertsScreen />, MS_PER_DAY + 1000);
  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
});

test.each([
  [30_000, 1],
  [90_000, 0],
])('while an alert loads, a list that is %d ms old shows %d of its stops', async (elapsedMs, expectedCount) => {
  const element = <AlertDetailScreen route={{ params: { alertId: 'Roadworks' } }} />;
  await renderAfterRestart(element, elapsedMs, () => new Promise(() => {}));
  expect(screen.queryAllByText('Stop H')).toHaveLength(expectedCount);
});
