// A browser cannot schedule a notification. There, a reminder appears only as the in-app banner.

export async function scheduleReminderNotification() {
  return 'unsupported';
}

export async function cancelReminderNotification() {}

export function subscribeToReminderOpens() {
  return () => {};
}
