import { useEffect, useEffectEvent, useState } from 'react';
import { useMapCamera } from '../../components/map/useMapCamera';
import { useMapScene } from '../../components/map/useMapScene';
import { playLightHaptic } from '../../services/haptics';
import { findById } from '../../utils/findById';
import { listFramePoints } from './approachingVehicles';
import { SNAP_INDEXES } from './useSnapPoints';

const NO_SELECTION = { vehicleId: null, isFollowing: false };

/**
 * Draws `vehicles` and tracks the tapped one. Selecting a bus lowers the sheet and frames the bus with `riderStop`,
 * if there is one. Following ends when the rider moves the map. `riderVehicle` has the halo while none is selected.
 */
export function useBusSelection({ vehicles, riderStop, riderVehicle, onSnapSheet }) {
  const camera = useMapCamera();
  const [selection, setSelection] = useState(NO_SELECTION);
  const selectedVehicle = findById(vehicles, selection.vehicleId);
  const isFollowing = Boolean(selectedVehicle) && selection.isFollowing;

  // A bus can finish its run or stop reporting while it is selected.
  const [lostSelection, setLostSelection] = useState(null);
  if (!selectedVehicle && selection !== NO_SELECTION) {
    setLostSelection(selection);
    setSelection(NO_SELECTION);
  }
  const restoreView = useEffectEvent(() => {
    onSnapSheet(SNAP_INDEXES.middle);
    if (lostSelection.isFollowing && riderStop) camera.centreOn(riderStop);
  });
  useEffect(() => {
    if (lostSelection) restoreView();
  }, [lostSelection]);

  function selectVehicle(vehicleId) {
    setSelection({ vehicleId, isFollowing: false });
    onSnapSheet(SNAP_INDEXES.low);
    const vehicle = findById(vehicles, vehicleId);
    camera.fitPoints(riderStop ? listFramePoints(riderStop, [vehicle]) : [vehicle]);
  }

  function clearSelection() {
    setSelection(NO_SELECTION);
    if (selectedVehicle) onSnapSheet(SNAP_INDEXES.middle);
  }

  function toggleFollow() {
    playLightHaptic();
    setSelection({ ...selection, isFollowing: !isFollowing });
  }

  useMapScene({
    vehicles,
    selectedVehicleId: (selectedVehicle ?? riderVehicle)?.id,
    followedVehicleId: isFollowing ? selectedVehicle.id : null,
    onPressVehicle: selectVehicle,
    onPressMap: clearSelection,
    onUserMove: () => isFollowing && setSelection({ ...selection, isFollowing: false }),
  });

  return { selectedVehicle, isFollowing, selectVehicle, clearSelection, toggleFollow };
}
