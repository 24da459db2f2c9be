import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { createDirectOption, createPoint, getTimeMs } from '@waslet/core/guidance/testing/journeyFixture.js';
import { persistStore } from 'redux-persist';

import { useRiderLocation } from '../../../hooks/useRiderLocation';
import { playAlertHaptic } from '../../../services/haptics';
import { startJourney } from '../../../store/activeJourneySlice';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { useHasActiveJourney } from '../useActiveJourney';
import { useJourneyAnswer } from '../useJourneyAnswer';
import { ActiveJourneyTracker } from './ActiveJourneyTracker';

jest.mock('../../../services/haptics');
jest.mock('../useJourneyAnswer');
jest.mock('../../../hooks/useRiderLocation', () => ({
  RiderLocationProvider: ({ children }) => children,
  useRiderLocation: jest.fn(),
}));

const OPTION = createDirectOption();
const DELAYED_OPTION = { ...OPTION, arriveAt: new Date(getTimeMs(30)).toISOString() };

function Host() {
  return useHasActiveJourney() && <ActiveJourneyTracker />;
}

/** Starts OPTION at `minute`. Returns a function that reads the stored journey. */
function startTracking(minute, { riderEastMetres, data } = {}) {
  jest.useFakeTimers({ now: getTimeMs(minute) });
  const position = riderEastMetres ? { ...createPoint(riderEastMetres), timeMs: getTimeMs(minute) } : null;
  useRiderLocation.mockReturnValue({ position });
  useJourneyAnswer.mockReturnValue({ data, vehicles: [] });
  const { store } = renderWithProviders(<Host />);
  act(() => {
    store.dispatch(startJourney({ link: { id: OPTION.id }, option: OPTION }));
  });
  return () => store.getState().activeJourney;
}

const advanceMinutes = (minutes) => act(() => jest.advanceTimersByTime(minutes * 60_000));

beforeEach(() => jest.clearAllMocks());
afterEach(() => AsyncStorage.clear());

test('no haptic plays while two stops remain', () => {
  startTracking(15);
  expect(playAlertHaptic).not.toHaveBeenCalled();
});

test('the haptic plays once when the alighting stop becomes next', () => {
  startTracking(15);
  advanceMinutes(2);
  advanceMinutes(1);
  expect(playAlertHaptic).toHaveBeenCalledTimes(1);
});

test('progress from the position of the rider is stored', () => {
  const getJourney = startTracking(14, { riderEastMetres: 1500 });
  expect(getJourney().confirmed).toMatchObject({ legIndex: 1, isAboard: true });
});

test('progress over an hour before the departure is not stored', () => {
  const getJourney = startTracking(-120, { riderEastMetres: 300 });
  expect(getJourney().confirmed.legIndex).toBe(0);
});

test('estimated progress is not stored', () => {
  const getJourney = startTracking(14);
  expect(getJourney().confirmed.legIndex).toBe(0);
});

test('the position that shows a missed ride is kept once it is stale', () => {
  const getJourney = startTracking(12, { riderEastMetres: 300 });
  advanceMinutes(3);
  expect(getJourney().problemPosition).toMatchObject(createPoint(300));
});

test('a position that shows no problem is not stored', () => {
  const getJourney = startTracking(14, { riderEastMetres: 1500 });
  expect(getJourney().problemPosition).toBeNull();
});

test('a journey stored without problemPosition resumes at its progress', async () => {
  const confirmed = { legIndex: 1, isAboard: true, offsetMetres: 500 };
  const stored = { link: { id: OPTION.id }, option: OPTION, confirmed, alertedLegIndex: null };
  const fields = Object.entries({ ...stored, _persist: { version: 1, rehydrated: true } });
  const encodedFields = fields.map(([key, value]) => [key, JSON.stringify(value)]);
  await AsyncStorage.setItem('waslet:activeJourney', JSON.stringify(Object.fromEntries(encodedFields)));
  jest.useFakeTimers({ now: getTimeMs(12) });
  useRiderLocation.mockReturnValue({ position: null });
  useJourneyAnswer.mockReturnValue({ vehicles: [] });
  const { store } = renderWithProviders(<Host />);
  await act(async () => {
    persistStore(store);
    await jest.advanceTimersByTimeAsync(100);
  });
  expect(store.getState().activeJourney).toMatchObject({ ...stored, problemPosition: null });
});

test('a live answer replaces the stored option', () => {
  const getJourney = startTracking(14, { data: { realtime: 'fresh', option: DELAYED_OPTION } });
  expect(getJourney().option).toEqual(DELAYED_OPTION);
});

test('a timetable-only answer keeps the last live option', () => {
  const getJourney = startTracking(14, { data: { realtime: 'none', option: DELAYED_OPTION } });
  expect(getJourney().option).toEqual(OPTION);
});

test('the journey expires an hour after its arrival', () => {
  const getJourney = startTracking(23);
  advanceMinutes(61);
  expect(getJourney().link).toBeNull();
});
