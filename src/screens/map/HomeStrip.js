import { useDispatch, useSelector } from 'react-redux';
import { AlertStrip } from '../../components/alerts/AlertStrip';
import { LocationStrip } from '../../components/home/LocationStrip';
import { useServices } from '../../hooks/useServices';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { dismissAlerts } from '../../store/mapSlice';
import { ResumeJourneyBar } from '../planner/ResumeJourneyBar';
import { useHasActiveJourney } from '../planner/useActiveJourney';

/** The one strip under the search capsule: a journey under way, else a location problem, else the worst alert. */
export function HomeStrip({ fallbackReason, alerts, onEnableLocation }) {
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const { capital } = useServices().operator;
  const hasActiveJourney = useHasActiveJourney();
  const dismissedAlertIds = useSelector((state) => state.map.dismissedAlertIds);

  if (hasActiveJourney) return <ResumeJourneyBar />;
  if (fallbackReason)
    return <LocationStrip reason={fallbackReason} capitalName={capital.name} onEnable={onEnableLocation} />;

  const alert = alerts.find(({ id }) => !dismissedAlertIds.includes(id));
  if (!alert) return null;
  return (
    <AlertStrip
      alert={alert}
      onPress={() => openScreen('AlertDetail', { alertId: alert.id })}
      // Dismissing covers every current alert, so the strip returns only for a new one.
      onDismiss={() => dispatch(dismissAlerts(alerts.map(({ id }) => id)))}
    />
  );
}
