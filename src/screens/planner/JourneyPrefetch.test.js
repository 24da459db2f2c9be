import { act } from '@testing-library/react-native';
import { getJourneysPath } from '@waslet/core/api/paths.js';
import { getTestPoint } from '@waslet/core/testing/feedBuilder.js';

import { setIsOffline } from '../../store/networkSlice';
import { transitApi } from '../../store/transitApi';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { fetchFromTestNetwork, START_MS } from '../../testing/testNetwork';
import { useRiderEnd } from './form/useRiderEnd';
import { JourneyPrefetch } from './JourneyPrefetch';

jest.mock('./form/useRiderEnd');

const POSITION = getTestPoint(0);
const DESTINATION = getTestPoint(6000);

const advanceTimers = () => act(() => jest.advanceTimersByTimeAsync(1000));

function renderPrefetch(position) {
  jest.useFakeTimers({ now: START_MS });
  jest.spyOn(globalThis, 'fetch').mockClear().mockImplementation(fetchFromTestNetwork);
  useRiderEnd.mockReturnValue({ position });
  return renderWithProviders(<JourneyPrefetch to={DESTINATION} />);
}

test("caches the options from the rider's position", async () => {
  const { store } = renderPrefetch(POSITION);
  await advanceTimers();
  const path = getJourneysPath({ from: POSITION, to: DESTINATION, pace: 'normal', lang: 'en' });
  expect(transitApi.endpoints.getAnswer.select(path)(store.getState()).data.options).not.toHaveLength(0);
});

test('sends no further request when the rider moves', async () => {
  const { rerender } = renderPrefetch(POSITION);
  await advanceTimers();
  useRiderEnd.mockReturnValue({ position: getTestPoint(100) });
  rerender(<JourneyPrefetch to={DESTINATION} />);
  await advanceTimers();
  expect(fetch).toHaveBeenCalledTimes(1);
});

test('sends no request without a position', async () => {
  renderPrefetch(null);
  await advanceTimers();
  expect(fetch).not.toHaveBeenCalled();
});

test('sends no request offline', async () => {
  const { store } = renderPrefetch(POSITION);
  await act(() => store.dispatch(setIsOffline(true)));
  await advanceTimers();
  expect(fetch).not.toHaveBeenCalled();
});
