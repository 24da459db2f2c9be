import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// Without a handler, a phone shows no notification while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 reports 'denied' before the first prompt, so only `canAskAgain` tells the two apart there. */
function toPermissionStatus({ granted, status, canAskAgain }) {
  if (granted) return 'granted';
  return status === 'undetermined' || (Platform.OS === 'android' && canAskAgain) ? 'undetermined' : 'denied';
}

/** Resolves to 'granted', 'denied' or 'undetermined'. */
export async function readNotificationPermission() {
  return toPermissionStatus(await Notifications.getPermissionsAsync());
}

/** Prompts if the system allows it, and resolves to 'granted' or 'denied'. `channel` is `{ id, name }`. */
export async function requestNotificationPermission(channel) {
  await createNotificationChannel(channel);
  const { granted } = await Notifications.requestPermissionsAsync();
  return granted ? 'granted' : 'denied';
}

/** Android 13 shows its prompt only after the app has created a channel. Other platforms have no channels. */
export async function createNotificationChannel({ id, name }) {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(id, { name, importance: Notifications.AndroidImportance.HIGH });
}

/**
 * Calls `onOpen(data[dataKey])` when a notification with that key is tapped, also when the tap launched the app.
 * Returns the function that unsubscribes. Phones only.
 */
export function subscribeToNotificationOpens(dataKey, onOpen) {
  function handleResponse(response) {
    const value = response?.notification.request.content.data?.[dataKey];
    if (!value) return;
    Notifications.clearLastNotificationResponse();
    onOpen(value);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
