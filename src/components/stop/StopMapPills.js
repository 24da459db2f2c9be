import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useTextFormat } from '../../hooks/useTextFormat';
import { describeService } from '../../utils/describeDeparture';
import { getBaysLabel } from '../../utils/describeStop';
import { RouteBadge } from '../ui/RouteBadge';
import { MapPill } from './MapPill';

export function MapPillRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

/** Selects the next bus, which also serves riders who cannot tap a marker. Without one, it says why. */
export function LiveBusesPill({ nextVehicle, isLoading, isOffline, realtime, onSelectVehicle }) {
  const { t } = useTextFormat();
  if (nextVehicle) {
    const { id, route, headsign } = nextVehicle;
    return (
      <MapPill
        icon="bus"
        label={t('stop.buses.next')}
        aria-label={`${t('stop.buses.next')}, ${describeService(route, headsign, t)}`}
        onPress={() => onSelectVehicle(id)}
      >
        <RouteBadge route={route} size="small" />
      </MapPill>
    );
  }
  if (isOffline) return <MapPill icon="offline" label={t('stop.buses.offline')} />;
  if (isLoading) return <MapPill icon="bus" label={t('stop.buses.searching')} />;
  return <MapPill icon="bus" label={t(realtime === 'fresh' ? 'stop.buses.noneComing' : 'stop.buses.unavailable')} />;
}

/** Opens the stop across the road, or reveals the list of a terminus's other bays. */
export function SiblingsPill({ stop, siblings, onOpenStop, onShowBays }) {
  const { t } = useTextFormat();
  if (siblings.length === 0) return null;
  const oppositeStop = siblings.find(({ relation }) => relation === 'opposite');
  return oppositeStop ? (
    <MapPill icon="swap" label={t('stop.siblings.opposite')} onPress={() => onOpenStop(oppositeStop.id)} />
  ) : (
    <MapPill icon="list" label={getBaysLabel(stop, t)} onPress={onShowBays} />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
