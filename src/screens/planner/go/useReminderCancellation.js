import { useWatchedEffect } from '../../../hooks/useWatchedEffect';
import { MS_PER_MINUTE } from '../../../utils/journey/describeJourney';
import { useReminder } from '../reminders/useReminder';

// Guidance stops in the background, so a rider who opens Go earlier than this still needs the reminder.
const CANCELLATION_LEAD_MS = 10 * MS_PER_MINUTE;

/** Cancels the journey's reminder once the watched Go screen shows the same: a near departure, or a problem. */
export function useReminderCancellation({ link, option, nowMs }) {
  const { reminder, cancelReminder } = useReminder(link, option);
  const isRedundant = Boolean(reminder && (reminder.isBroken || reminder.departAtMs - nowMs <= CANCELLATION_LEAD_MS));
  useWatchedEffect(() => {
    if (isRedundant) cancelReminder();
  }, isRedundant);
}
