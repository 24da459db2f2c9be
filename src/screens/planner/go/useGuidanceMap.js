import { findRideVehicle } from '@waslet/core/guidance/estimateProgress.js';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { useMapCamera } from '../../../components/map/useMapCamera';
import { useMapScene } from '../../../components/map/useMapScene';
import { buildJourneyScene } from '../../../utils/journey/journeyScene';

// The camera is framed again each time the rider advances this far.
const REFRAME_STEP_METRES = 50;

/** Only the current leg and the one after it keep their colours. The origin's mark would cover the rider's. */
function buildGuidanceScene(legs, legIndex) {
  const scene = buildJourneyScene(legs, (_leg, index) => index !== legIndex && index !== legIndex + 1);
  return { ...scene, waypoints: scene.waypoints.filter(({ kind }) => kind !== 'origin') };
}

/**
 * Draws the journey, and keeps the rest of the current leg in view until the rider
 * moves the map. Returns `{ isFollowing, resumeFollowing }`.
 */
export function useGuidanceMap({ legs, guidance, vehicles, nowMs }) {
  const camera = useMapCamera();
  const [isFollowing, setIsFollowing] = useState(true);
  const { stage, position, problemPosition, ride, target, progress } = guidance;
  const { legIndex } = progress;
  const vehicle = ride ? findRideVehicle(vehicles, ride, nowMs) : null;

  const scene = useMemo(() => buildGuidanceScene(legs, legIndex), [legs, legIndex]);
  const selectedStop = useMemo(() => (target?.stopId ? { ...target, id: target.stopId } : null), [target]);
  useMapScene({
    ...scene,
    selectedStop,
    vehicles,
    selectedVehicleId: vehicle?.id,
    onUserMove: () => setIsFollowing(false),
  });

  const frameStage = useEffectEvent(() => {
    if (stage === 'arrived') camera.centreOn(legs[legs.length - 1].to);
    else if (stage === 'wait' && problemPosition) camera.fitPoints([ride.from, problemPosition]);
    else if (stage === 'wait') camera.fitPoints(vehicle ? [ride.from, vehicle] : [ride.from]);
    else camera.fitPoints(position ? [position, ...guidance.remainingPoints] : guidance.remainingPoints);
  });
  const stepIndex = Math.floor(progress.offsetMetres / REFRAME_STEP_METRES);
  const problemKind = guidance.problem?.kind;
  useEffect(() => {
    if (isFollowing) frameStage();
  }, [isFollowing, legs, stage, legIndex, stepIndex, vehicle, problemKind]);

  return { isFollowing, resumeFollowing: () => setIsFollowing(true) };
}
