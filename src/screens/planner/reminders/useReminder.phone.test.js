import { act, fireEvent, screen } from '@testing-library/react-native';
import { createDirectOption, getTimeMs } from '@waslet/core/guidance/testing/journeyFixture.js';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { subscribeToReminderOpens } from '../../../services/reminders';
import { synchroniseClock } from '../../../store/networkSlice';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { useReminder } from './useReminder';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const OPTION = createDirectOption();
const LINK = { id: OPTION.id, from: '0,0', to: '0,1', toName: 'Mosta' };

function ReminderToggle({ option }) {
  return <Button label="Toggle" onPress={useReminder(LINK, option).toggleReminder} />;
}

const pressToggle = () => act(async () => fireEvent.press(screen.getByText('Toggle')));
const getLastRequest = () => Notifications.scheduleNotificationAsync.mock.lastCall[0];

/** Presses Remind me at `serverMinute`, on a phone whose own clock is years behind. OPTION leaves at minute 6. */
async function setReminderAt(serverMinute) {
  const { store } = renderWithProviders(<ReminderToggle option={OPTION} />);
  const times = { serverTimeMs: getTimeMs(serverMinute), sentAtMs: Date.now(), receivedAtMs: Date.now() };
  await act(async () => store.dispatch(synchroniseClock(times)));
  await pressToggle();
  return store;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: Date.parse('2020-01-01T00:00:00Z') });
});

test('the trigger is an interval on the server clock that ends five minutes before leaving', async () => {
  await setReminderAt(-9);
  expect(getLastRequest().trigger).toEqual({ type: 'timeInterval', seconds: 600, channelId: 'journey-reminders' });
});

test('the notification names the time to leave and the first ride', async () => {
  await setReminderAt(-9);
  expect(getLastRequest().content).toMatchObject({
    title: 'Leave at 12:06 for Mosta',
    body: 'Route 13 leaves Stop 300 at 12:10',
  });
});

test('only Android gets a notification channel', async () => {
  await setReminderAt(-9);
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('a departure within five minutes gets a shorter lead time', async () => {
  await setReminderAt(2);
  expect(getLastRequest().trigger.seconds).toBe(120);
});

test('an imminent departure requests no permission', async () => {
  await setReminderAt(5);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(screen.getByText('No reminder needed: it’s time to leave')).toBeOnTheScreen();
});

test('denied permission leaves an in-app reminder and offers the settings', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  const store = await setReminderAt(-9);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  expect(store.getState().reminders.items).toMatchObject([{ hasNotification: false }]);
  expect(screen.getByText('Settings')).toBeOnTheScreen();
});

test('a scheduling failure is reported and stores no reminder', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Too many alarms'));
  const store = await setReminderAt(-9);
  expect(store.getState().reminders.items).toEqual([]);
  expect(screen.getByText('The reminder could not be set')).toBeOnTheScreen();
});

test('a second press cancels the notification', async () => {
  await setReminderAt(-9);
  await pressToggle();
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(getLastRequest().identifier);
});

test('scheduling dismisses a delivered notification of the same reminder', async () => {
  await setReminderAt(-9);
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(getLastRequest().identifier);
});

test('a tap that launched the app yields the itinerary link', async () => {
  await setReminderAt(-9);
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request: getLastRequest() } });
  const onOpen = jest.fn();
  subscribeToReminderOpens(onOpen);
  expect(onOpen).toHaveBeenCalledWith(LINK);
});
