import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { createDirectOption, getTimeMs } from '@waslet/core/guidance/testing/journeyFixture.js';
import { persistStore } from 'redux-persist';

import { cancelReminderNotification, scheduleReminderNotification } from '../../../services/reminders';
import { removeReminder } from '../../../store/remindersSlice';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { getItineraryKey } from '../itineraryLink';
import { JourneyHost } from '../JourneyHost';
import { useJourneyAnswer } from '../useJourneyAnswer';

jest.mock('../../../navigation/useOpenScreen', () => ({ useOpenScreen: () => jest.fn() }));
jest.mock('../../../services/reminders', () => ({
  subscribeToReminderOpens: jest.fn(),
  scheduleReminderNotification: jest.fn(),
  cancelReminderNotification: jest.fn(),
}));
jest.mock('../useJourneyAnswer');

const OPTION = createDirectOption();
const CANCELLED_OPTION = { ...OPTION, problem: { kind: 'cancelled', legIndex: 1 } };
const LINK = { id: OPTION.id, from: '0,0', to: '0,1', toName: 'Mosta' };
// Format version 1 as first released. OPTION leaves at minute 6.
const STORED_REMINDER = {
  id: getItineraryKey(LINK),
  link: LINK,
  title: 'Leave at 12:06 for Mosta',
  body: 'Route 13 leaves Stop 300 at 12:10',
  notifyAtMs: getTimeMs(1),
  departAtMs: getTimeMs(6),
  hasNotification: true,
};

let store;
const getReminder = () => store.getState().reminders.items[0];
const getLastNotification = () => scheduleReminderNotification.mock.lastCall[0];
const createOptionLeavingAt = (minute) => ({ ...OPTION, departAt: new Date(getTimeMs(minute)).toISOString() });

async function receiveOption(option, realtime = 'fresh') {
  useJourneyAnswer.mockReturnValue({ data: { realtime, option } });
  await act(async () => screen.rerender(<JourneyHost />));
}

async function startAppAt(minute, overrides) {
  jest.useFakeTimers({ now: getTimeMs(minute) });
  const items = JSON.stringify([{ ...STORED_REMINDER, ...overrides }]);
  await AsyncStorage.setItem('waslet:reminders', JSON.stringify({ items, _persist: '{"version":1}' }));
  useJourneyAnswer.mockReturnValue({});
  ({ store } = renderWithProviders(<JourneyHost />));
  await act(() => new Promise((resolve) => persistStore(store, null, resolve)));
}

beforeEach(() => {
  jest.clearAllMocks();
  scheduleReminderNotification.mockResolvedValue('scheduled');
});

test('a stored reminder of a punctual journey is unchanged', async () => {
  await startAppAt(-9);
  await receiveOption(OPTION);
  expect(getReminder()).toEqual(STORED_REMINDER);
});

test.each([
  [-50, 30_000],
  [-60, 900_000],
])('at minute %i the poll interval is %i ms', async (minute, expectedIntervalMs) => {
  await startAppAt(minute);
  expect(useJourneyAnswer).toHaveBeenLastCalledWith(LINK, expectedIntervalMs);
});

test('a delay moves the notification', async () => {
  await startAppAt(-9);
  await receiveOption(createOptionLeavingAt(26));
  expect(getLastNotification()).toMatchObject({
    id: STORED_REMINDER.id,
    title: 'Leave at 12:26 for Mosta',
    notifyAtMs: getTimeMs(21),
  });
});

test.each(['none', 'stale'])('an answer whose realtime is %s keeps a known delay', async (realtime) => {
  await startAppAt(-9);
  await receiveOption(createOptionLeavingAt(26));
  await receiveOption(OPTION, realtime);
  expect(getReminder().notifyAtMs).toBe(getTimeMs(21));
});

test('a cancellation replaces the notification with an immediate notice', async () => {
  await startAppAt(-9);
  await receiveOption(CANCELLED_OPTION);
  expect(getLastNotification()).toMatchObject({
    id: STORED_REMINDER.id,
    title: 'Your journey to Mosta no longer works',
    body: 'Route 13 at 12:10 is cancelled.',
    notifyAtMs: getTimeMs(-9),
  });
});

test('a problem is reported once', async () => {
  await startAppAt(-9);
  await receiveOption(CANCELLED_OPTION);
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  await receiveOption({ ...CANCELLED_OPTION });
  expect(scheduleReminderNotification).toHaveBeenCalledTimes(1);
});

test('a journey that works again restores the reminder', async () => {
  await startAppAt(-9);
  await receiveOption(CANCELLED_OPTION);
  await receiveOption(OPTION);
  expect(getLastNotification()).toEqual(STORED_REMINDER);
});

test.each([
  ['a short delay does not repeat', 8, 0],
  ['a long delay repeats', 26, 1],
  ['an earlier departure repeats', 4, 1],
])('%s a delivered notification', async (_description, departureMinute, expectedCount) => {
  await startAppAt(2);
  await receiveOption(createOptionLeavingAt(departureMinute));
  expect(scheduleReminderNotification).toHaveBeenCalledTimes(expectedCount);
});

test('revising an in-app reminder schedules no notification', async () => {
  await startAppAt(-9, { hasNotification: false });
  await receiveOption(CANCELLED_OPTION);
  expect(scheduleReminderNotification).not.toHaveBeenCalled();
});

test('a scheduling failure falls back to the banner', async () => {
  scheduleReminderNotification.mockRejectedValue(new Error('Too many alarms'));
  await startAppAt(-9);
  await receiveOption(CANCELLED_OPTION);
  expect(screen.getByText('Your journey to Mosta no longer works')).toBeOnTheScreen();
});

test('a reminder removed during scheduling leaves no notification', async () => {
  scheduleReminderNotification.mockImplementation(async ({ id }) => {
    store.dispatch(removeReminder(id));
    return 'scheduled';
  });
  await startAppAt(-9);
  await receiveOption(createOptionLeavingAt(26));
  expect(cancelReminderNotification).toHaveBeenCalledWith(STORED_REMINDER.id);
});
