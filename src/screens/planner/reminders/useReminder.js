import * as Linking from 'expo-linking';
import { useDispatch, useSelector } from 'react-redux';

import { useToast } from '../../../components/ui/Toast';
import { useClock } from '../../../hooks/useNowMs';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { playLightHaptic } from '../../../services/haptics';
import { cancelReminderNotification, scheduleReminderNotification } from '../../../services/reminders';
import { removeReminder, saveReminder, selectReminder } from '../../../store/remindersSlice';
import { getItineraryKey } from '../itineraryLink';
import { createReminder, getReminderTimeMs } from './createReminder';

/** The reminder of an itinerary: `{ reminder, toggleReminder, cancelReminder }`. */
export function useReminder(link, option) {
  const format = useTextFormat();
  const { t, formatClock } = format;
  const dispatch = useDispatch();
  const clock = useClock();
  const showToast = useToast();
  const reminder = useSelector((state) => selectReminder(state, getItineraryKey(link)));
  const departAtMs = Date.parse(option.departAt);

  /** Resolves to 'scheduled', 'denied', 'unsupported' or 'failed'. The middle two leave an in-app reminder. */
  async function scheduleReminder(notifyAtMs) {
    const nextReminder = createReminder({ link, option, notifyAtMs }, format);
    try {
      const status = await scheduleReminderNotification(nextReminder, {
        clock,
        channelName: t('planner.reminder.channel'),
      });
      dispatch(saveReminder({ ...nextReminder, hasNotification: status === 'scheduled' }));
      return status;
    } catch {
      return 'failed';
    }
  }

  function cancelReminder() {
    if (!reminder) return;
    dispatch(removeReminder(reminder.id));
    cancelReminderNotification(reminder.id);
  }

  async function toggleReminder() {
    playLightHaptic();
    const notifyAtMs = getReminderTimeMs(departAtMs, clock.getTimeMs());
    if (reminder || notifyAtMs === null) {
      cancelReminder();
      showToast({ message: t(reminder ? 'planner.reminder.cancelled' : 'planner.reminder.tooLate') });
      return;
    }
    const status = await scheduleReminder(notifyAtMs);
    showToast({
      message: t(`planner.reminder.${status}`, { time: formatClock(notifyAtMs) }),
      ...(status === 'denied' && { actionLabel: t('planner.reminder.settings'), onAction: Linking.openSettings }),
    });
  }

  return { reminder, toggleReminder, cancelReminder };
}
