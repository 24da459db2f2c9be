import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useStore } from 'react-redux';

import { useClock, useNowMs } from '../../../hooks/useNowMs';
import { useTextFormat } from '../../../hooks/useTextFormat';
import { cancelReminderNotification, scheduleReminderNotification } from '../../../services/reminders';
import { saveReminder, selectReminder } from '../../../store/remindersSlice';
import { MS_PER_MINUTE } from '../../../utils/journey/describeJourney';
import { useJourneyAnswer } from '../useJourneyAnswer';
import { reviseReminder } from './reviseReminder';

const NEAR_DEPARTURE_LEAD_MS = 60 * MS_PER_MINUTE;
const NEAR_POLL_INTERVAL_MS = 30_000;
const DISTANT_POLL_INTERVAL_MS = 15 * MS_PER_MINUTE;

/** Keeps `reminder` and its notification in step with the live journey, on whichever screen is open. */
export function ReminderTracker({ reminder }) {
  const format = useTextFormat();
  const dispatch = useDispatch();
  const store = useStore();
  const clock = useClock();
  const isNear = reminder.departAtMs - useNowMs(MS_PER_MINUTE) <= NEAR_DEPARTURE_LEAD_MS;
  const { data } = useJourneyAnswer(reminder.link, isNear ? NEAR_POLL_INTERVAL_MS : DISTANT_POLL_INTERVAL_MS);

  /** Falls back to the in-app banner on failure. The rider may also remove the reminder during the system call. */
  async function replaceNotification(revisedReminder) {
    const options = { clock, channelName: format.t('planner.reminder.channel') };
    const status = await scheduleReminderNotification(revisedReminder, options).catch(() => 'failed');
    const storedReminder = selectReminder(store.getState(), reminder.id);
    if (storedReminder && status === 'scheduled') return;
    cancelReminderNotification(reminder.id);
    if (storedReminder) dispatch(saveReminder({ ...storedReminder, hasNotification: false }));
  }

  const applyLiveOption = useEffectEvent((option) => {
    const revisedReminder = reviseReminder({ reminder, option, nowMs: clock.getTimeMs() }, format);
    if (!revisedReminder) return;
    dispatch(saveReminder(revisedReminder));
    const isRescheduled = revisedReminder.notifyAtMs !== reminder.notifyAtMs;
    if (reminder.hasNotification && isRescheduled) replaceNotification(revisedReminder);
  });

  // A failed request or a stale feed yields timetabled times, which must not undo a known delay or problem.
  const liveOption = data?.realtime === 'fresh' ? data.option : null;
  useEffect(() => {
    if (liveOption) applyLiveOption(liveOption);
  }, [liveOption]);

  return null;
}
