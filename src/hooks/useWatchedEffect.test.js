import { NavigationContext } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { getDeparturesPath } from '@waslet/core/api/paths.js';
import { Text } from 'react-native';
import { renderWithProviders } from '../testing/renderWithProviders';
import { fetchFromTestNetwork, START_MS } from '../testing/testNetwork';
import { useNowMs } from './useNowMs';
import { useTransit } from './useTransit';

const INTERVAL_MS = 5000;

const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Renders a screen that polls and shows its age in whole seconds, and then covers it. */
async function renderCoveredScreen() {
  jest.useFakeTimers({ now: START_MS });
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockImplementation(fetchFromTestNetwork);
  const onRender = jest.fn();
  const listeners = new Set();
  const navigation = {
    isFocused: () => true,
    addListener(_type, listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  async function setIsFocused(isFocused) {
    navigation.isFocused = () => isFocused;
    act(() => listeners.forEach((listener) => listener()));
    await advanceTimers(100);
  }

  function Screen() {
    onRender();
    useTransit(getDeparturesPath('B'), { pollIntervalMs: INTERVAL_MS });
    return <Text>{Math.floor((useNowMs(INTERVAL_MS) - START_MS) / 1000)} s</Text>;
  }

  renderWithProviders(
    <NavigationContext value={navigation}>
      <Screen />
    </NavigationContext>,
  );
  await advanceTimers(100);
  fetchMock.mockClear();
  onRender.mockClear();
  await setIsFocused(false);
  return { fetchMock, onRender, setIsFocused };
}

test('a covered screen does not render', async () => {
  const { onRender } = await renderCoveredScreen();
  await advanceTimers(2 * INTERVAL_MS);
  expect(onRender).not.toHaveBeenCalled();
});

test('a covered screen does not poll', async () => {
  const { fetchMock } = await renderCoveredScreen();
  await advanceTimers(2 * INTERVAL_MS);
  expect(fetchMock).not.toHaveBeenCalled();
});

test('an uncovered screen fetches at once, and again after the poll interval', async () => {
  const { fetchMock, setIsFocused } = await renderCoveredScreen();
  await setIsFocused(true);
  expect(fetchMock).toHaveBeenCalledTimes(1);
  await advanceTimers(INTERVAL_MS);
  expect(fetchMock).toHaveBeenCalledTimes(2);
});

test('an uncovered screen that missed a tick shows the current time at once', async () => {
  const { fetchMock, setIsFocused } = await renderCoveredScreen();
  fetchMock.mockReturnValue(new Promise(() => {}));
  await advanceTimers(60_000);
  await setIsFocused(true);
  expect(screen.getByText('60 s')).toBeOnTheScreen();
});
