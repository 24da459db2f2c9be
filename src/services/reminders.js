import * as Notifications from 'expo-notifications';

import { requestNotificationPermission, subscribeToNotificationOpens } from './notifications';

const CHANNEL_ID = 'journey-reminders';

const getNotificationId = (reminderId) => `reminder:${reminderId}`;

/**
 * Schedules the local notification of `reminder`, replacing a pending or delivered one with its id, and asks for
 * permission if the system still may. Resolves to 'scheduled' or 'denied'.
 *
 * The trigger is an interval on `clock`, the server's time, because a date trigger would follow a wrong phone clock.
 */
export async function scheduleReminderNotification(reminder, { clock, channelName }) {
  const permission = await requestNotificationPermission({ id: CHANNEL_ID, name: channelName });
  if (permission !== 'granted') return 'denied';

  await Notifications.dismissNotificationAsync(getNotificationId(reminder.id));
  await Notifications.scheduleNotificationAsync({
    identifier: getNotificationId(reminder.id),
    content: { title: reminder.title, body: reminder.body, sound: true, data: { itineraryLink: reminder.link } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      seconds: Math.max(1, Math.round((reminder.notifyAtMs - clock.getTimeMs()) / 1000)),
      channelId: CHANNEL_ID,
    },
  });
  return 'scheduled';
}

export function cancelReminderNotification(reminderId) {
  return Notifications.cancelScheduledNotificationAsync(getNotificationId(reminderId));
}

/** Calls `onOpen(link)` when a reminder is tapped, also when the tap launched the app. Returns the unsubscriber. */
export function subscribeToReminderOpens(onOpen) {
  return subscribeToNotificationOpens('itineraryLink', onOpen);
}
