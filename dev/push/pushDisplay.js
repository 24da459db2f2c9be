import * as Notifications from 'expo-notifications';
import { subscribeToNotificationOpens } from '../../src/services/notifications';
import { ALERT_CHANNEL_ID } from '../../src/services/pushService';

/** A phone draws its notifications itself. */
export const pushOverlays = [];

export function showPush(message) {
  return Notifications.scheduleNotificationAsync({
    content: { title: message.title, body: message.body, data: { pushMessage: message } },
    trigger: { channelId: ALERT_CHANNEL_ID },
  });
}

export function subscribeToPushOpens(handler) {
  return subscribeToNotificationOpens('pushMessage', handler);
}
