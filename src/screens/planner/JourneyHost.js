import { Fragment, useCallback, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useOpenScreen } from '../../navigation/useOpenScreen';
import { subscribeToReminderOpens } from '../../services/reminders';
import { removeReminder } from '../../store/remindersSlice';
import { ActiveJourneyTracker } from './go/ActiveJourneyTracker';
import { getItineraryKey } from './itineraryLink';
import { DueReminder } from './reminders/DueReminder';
import { ReminderTracker } from './reminders/ReminderTracker';
import { useHasActiveJourney } from './useActiveJourney';

/** The planner's work that outlives its screens: reminders and the journey under Go. Mount it once, above all screens. */
export function JourneyHost() {
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const hasActiveJourney = useHasActiveJourney();
  const reminders = useSelector((state) => state.reminders.items);

  const openReminder = useCallback(
    (link) => {
      dispatch(removeReminder(getItineraryKey(link)));
      openScreen('Itinerary', link);
    },
    [dispatch, openScreen],
  );
  useEffect(() => subscribeToReminderOpens(openReminder), [openReminder]);

  return (
    <>
      {hasActiveJourney && <ActiveJourneyTracker />}
      {reminders.map((reminder) => (
        <Fragment key={reminder.id}>
          <ReminderTracker reminder={reminder} />
          <DueReminder reminder={reminder} onOpen={openReminder} />
        </Fragment>
      ))}
    </>
  );
}
