import { getVehiclesPath } from '@waslet/core/api/paths.js';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useMapCamera } from '../../components/map/useMapCamera';
import { useMapScene } from '../../components/map/useMapScene';
import { BusCard } from '../../components/stop/BusCard';
import { LiveBusesPill, MapPillRow, SiblingsPill } from '../../components/stop/StopMapPills';
import { useLiveVehicles } from '../../hooks/useLiveVehicles';
import { useTextFormat } from '../../hooks/useTextFormat';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { listApproachingVehicles, listFramedVehicles, listFramePoints } from './approachingVehicles';
import { useBusSelection } from './useBusSelection';
import { useRouteLines } from './useRouteLines';

/**
 * What Stop Detail draws on the map for its stop or floats over it. It polls the vehicles itself, so that the board does
 * not render when they move. `answer` is the departures answer, and `routeId` the board's filter or null.
 */
export function StopMapLayer({ answer, routeId, walk, showsBuses, onSnapSheet, onOpenStop, onShowBays }) {
  const { stop, alerts, siblings } = answer;
  const { language } = useTextFormat();
  const openScreen = useOpenScreen();
  const camera = useMapCamera();

  const live = useLiveVehicles(showsBuses ? getVehiclesPath({ stopId: stop.id, lang: language }) : null);
  const vehicles = useMemo(
    () => live.vehicles.filter((vehicle) => !routeId || vehicle.routeId === routeId),
    [live.vehicles, routeId],
  );
  const selection = useBusSelection({ vehicles, riderStop: stop, onSnapSheet });

  const routeLines = useRouteLines(routeId ?? selection.selectedVehicle?.routeId, stop.id);
  const walkPolyline = walk?.polyline;
  const lines = useMemo(
    () => (walkPolyline ? [...routeLines, { kind: 'walk', polyline: walkPolyline }] : routeLines),
    [routeLines, walkPolyline],
  );

  useMapScene({
    selectedStop: stop,
    alerts,
    lines,
    onPressStop: onOpenStop,
    onPressAlert: (alertId) => openScreen('AlertDetail', { alertId }),
  });

  // The camera moves when the rider changes what is shown, and never because of a poll.
  const hasVehicleAnswer = Boolean(live.answeredAt);
  const drawnRouteId = routeLines.length > 0 ? routeId : null;
  const frameMap = useEffectEvent(() => {
    if (vehicles.length > 0) camera.fitPoints(listFramePoints(stop, listFramedVehicles(vehicles, stop)));
    else if (drawnRouteId) camera.fitPoints(routeLines.flatMap(({ points }) => points));
    else camera.centreOn(stop);
  });
  useEffect(() => frameMap(), [hasVehicleAnswer, drawnRouteId]);

  if (selection.selectedVehicle) {
    return (
      <BusCard
        vehicle={selection.selectedVehicle}
        hasRiderStop
        answeredAt={live.answeredAt}
        isOffline={live.isOffline}
        isFollowing={selection.isFollowing}
        onToggleFollow={selection.toggleFollow}
        onClose={selection.clearSelection}
      />
    );
  }
  return (
    <MapPillRow>
      {showsBuses && (
        <LiveBusesPill
          nextVehicle={listApproachingVehicles(vehicles)[0]}
          isLoading={live.isLoading}
          isOffline={live.isOffline}
          realtime={live.realtime}
          onSelectVehicle={selection.selectVehicle}
        />
      )}
      <SiblingsPill stop={stop} siblings={siblings} onOpenStop={onOpenStop} onShowBays={onShowBays} />
    </MapPillRow>
  );
}
