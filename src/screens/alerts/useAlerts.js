import { getAlertPath, getAlertsPath } from '@waslet/core/api/paths.js';
import { useMemo } from 'react';
import { useLastServerAnswer } from '../../hooks/useLastServerAnswer';
import { useNowMs } from '../../hooks/useNowMs';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useTransit } from '../../hooks/useTransit';
import { hasAlertEnded } from '../../utils/describeAlert';
import { useSavedAlert, useSavedAlerts } from './useSavedAlerts';

const ALERT_POLL_INTERVAL_MS = 60_000;
const EXPIRY_TICK_MS = 10_000;
const OFFLINE_ERROR = { code: 'offline' };
const UNAVAILABLE_ERROR = { code: 'alerts_unavailable' };

/**
 * The saved timetable holds no alerts, so its answer would wrongly say that there are none. Offline, this keeps the
 * server's last answer instead, then falls back on `savedAnswer`, and otherwise reports the connection.
 */
function useAlertAnswer(path, savedAnswer) {
  const result = useTransit(path, { pollIntervalMs: ALERT_POLL_INTERVAL_MS });
  const answer = useLastServerAnswer(result, path) ?? (result.isOffline ? savedAnswer : null);
  const offlineError = answer ? undefined : OFFLINE_ERROR;
  return {
    answer,
    error: result.isOffline ? offlineError : result.error,
    isOffline: result.isOffline,
    refetch: result.refetch,
  };
}

/** All active alerts, most severe first, and their `routes`. `alerts` keeps its identity until its content changes. */
export function useAlerts() {
  const { language } = useTextFormat();
  const { answer, error, isOffline, refetch } = useAlertAnswer(getAlertsPath({ lang: language }), useSavedAlerts());
  const nowMs = useNowMs(EXPIRY_TICK_MS);

  const answeredAlerts = answer?.alerts;
  const endedAlerts = answeredAlerts?.filter((alert) => hasAlertEnded(alert, nowMs)) ?? [];
  const lastEndMs = Math.max(...endedAlerts.map(({ endsAt }) => Date.parse(endsAt)));
  const alerts = useMemo(
    () => answeredAlerts?.filter((alert) => !hasAlertEnded(alert, lastEndMs)) ?? [],
    [answeredAlerts, lastEndMs],
  );

  // An empty list proves nothing while the operator's alert feed is absent or not answering.
  const isUnknown = Boolean(answer) && alerts.length === 0 && (isOffline || answer.realtime !== 'fresh');
  const unknownError = isOffline ? OFFLINE_ERROR : UNAVAILABLE_ERROR;
  return {
    alerts,
    routes: answer?.routes ?? [],
    error: isUnknown ? unknownError : error,
    isLoading: !answer && !error,
    isOffline,
    refetch,
  };
}

/**
 * One alert's `answer` (`{ alert, routes, stops }`), which comes from the current list until the server has answered.
 * `hasEnded` is true once it is no longer active.
 */
export function useAlert(alertId) {
  const { language } = useTextFormat();
  const savedAlert = useSavedAlert(alertId, language);
  const result = useAlertAnswer(getAlertPath(alertId, { lang: language }), savedAlert);
  const nowMs = useNowMs(EXPIRY_TICK_MS);
  const isListCurrent = Boolean(savedAlert) && nowMs - Date.parse(savedAlert.now) <= ALERT_POLL_INTERVAL_MS;
  const answer = result.answer ?? (isListCurrent ? savedAlert : null);
  const isPastEnd = Boolean(answer) && hasAlertEnded(answer.alert, nowMs);
  return { ...result, answer, hasEnded: isPastEnd || result.error?.code === 'alert_not_found' };
}
