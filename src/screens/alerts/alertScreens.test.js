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

/** Fetches the alerts in one launch, then renders `element` in a second launch with no connection. */
async function renderAfterOfflineRestart(element, elapsedMs = 0) {
  jest.spyOn(globalThis, 'fetch').mockImplementation(fetchFromTestNetwork);
  const { store, unmount } = renderWithProviders(<></>);
  persistStore(store);
  await advanceTimers();
  store.dispatch(transitApi.endpoints.getAnswer.initiate(getAlertsPath({ lang: 'en' })));
  await advanceTimers();
  unmount();

  jest.setSystemTime(Date.now() + elapsedMs);
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  persistStore(renderWithProviders(element, { network: testNetwork }).store);
  await advanceTimers();
}

beforeEach(() => jest.useFakeTimers({ now: START_MS }));

test('the list shows the saved alerts after an offline restart', async () => {
  await renderAfterOfflineRestart(<AlertsScreen />);
  expect(screen.getByText(/Roadworks/)).toBeOnTheScreen();
  expect(screen.getByText('Offline – alerts may be out of date')).toBeOnTheScreen();
});

test('an alert that was never opened online shows its stops offline', async () => {
  await renderAfterOfflineRestart(<AlertDetailScreen route={{ params: { alertId: 'Roadworks' } }} />);
  expect(screen.getByText('Stop H')).toBeOnTheScreen();
});

test('alerts saved over a day ago are not shown', async () => {
  await renderAfterOfflineRestart(<AlertsScreen />, MS_PER_DAY + 1000);
  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
});
