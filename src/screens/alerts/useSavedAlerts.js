import { listStopRecords } from '@waslet/core/api/records.js';
import { MS_PER_DAY } from '@waslet/core/time/serviceDay.js';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useClock } from '../../hooks/useNowMs';
import { useSavedNetwork } from '../../hooks/useSavedNetwork';
import { selectSavedAlerts } from '../../store/alertsSlice';

// Most alerts have no end time, so an older list would mostly hold alerts that are over.
const MAX_AGE_MS = MS_PER_DAY;

/** The saved answer of `/v1/alerts`, or null. */
export function useSavedAlerts() {
  const answer = useSelector(selectSavedAlerts);
  const nowMs = useClock().getTimeMs();
  return answer && nowMs - Date.parse(answer.now) <= MAX_AGE_MS ? answer : null;
}

/** `{ now, alert, routes, stops }` from the saved alerts and the saved timetable, or null. */
export function useSavedAlert(alertId, language) {
  const answer = useSavedAlerts();
  const network = useSavedNetwork();
  return useMemo(() => {
    const alert = answer?.alerts.find(({ id }) => id === alertId);
    if (!alert) return null;
    return {
      now: answer.now,
      alert,
      routes: answer.routes.filter(({ id }) => alert.routeIds.includes(id)),
      stops: network ? listStopRecords({ network, timetable: network.timetable, language }, alert.stopIds) : [],
    };
  }, [answer, network, alertId, language]);
}
