import { createStopMatcher } from '@waslet/core/alerts/selectors.js';
import { useMemo } from 'react';
import { useClock } from '../../hooks/useNowMs';
import { useSavedNetwork } from '../../hooks/useSavedNetwork';
import { hasAlertEnded } from '../../utils/describeAlert';
import { useSavedAlerts } from '../alerts/useSavedAlerts';

/** Returns `answer`, a departures answer from the saved timetable or null, with the saved alerts of its stop. */
export function useAnswerWithSavedAlerts(answer) {
  const clock = useClock();
  const timetable = useSavedNetwork()?.timetable;
  const savedAlerts = useSavedAlerts()?.alerts;

  return useMemo(() => {
    if (!answer || !savedAlerts) return answer;
    const matchesStop = createStopMatcher(timetable, timetable.stops.indexById.get(answer.stop.id));
    const alerts = savedAlerts.filter(
      (alert) => !hasAlertEnded(alert, clock.getTimeMs()) && alert.selectors.some(matchesStop),
    );
    return { ...answer, alerts };
  }, [answer, savedAlerts, timetable, clock]);
}
