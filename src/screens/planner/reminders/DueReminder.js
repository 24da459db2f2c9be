import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { ReminderBanner } from '../../../components/planner/ReminderBanner';
import { useNowMs } from '../../../hooks/useNowMs';
import { playAlertHaptic } from '../../../services/haptics';
import { removeReminder } from '../../../store/remindersSlice';

const EXPIRY_AFTER_DEPARTURE_MS = 5 * 60_000;

/** Shows the in-app banner of `reminder` once it is due, and removes the reminder when it has expired. */
export function DueReminder({ reminder, onOpen }) {
  const dispatch = useDispatch();
  const nowMs = useNowMs();
  const isExpired = nowMs - reminder.departAtMs > EXPIRY_AFTER_DEPARTURE_MS;
  const isVisible = !reminder.hasNotification && nowMs >= reminder.notifyAtMs && !isExpired;

  useEffect(() => {
    if (isExpired) dispatch(removeReminder(reminder.id));
  }, [dispatch, isExpired, reminder.id]);

  useEffect(() => {
    if (isVisible) playAlertHaptic();
  }, [isVisible, reminder.notifyAtMs]);

  if (!isVisible) return null;
  return (
    <ReminderBanner
      reminder={reminder}
      onOpen={() => onOpen(reminder.link)}
      onDismiss={() => dispatch(removeReminder(reminder.id))}
    />
  );
}
