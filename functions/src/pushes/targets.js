// A target is what joins an alert to a favourite: 'stop:ID', 'route:ID' or 'network'.
import { listPlaceStopIds, resolveRefId } from '@waslet/core/favourites/resolveFavourite.js';

const NETWORK_TARGET = 'network';

const toStopTarget = (stopId) => `stop:${stopId}`;
const toRouteTarget = (routeId) => `route:${routeId}`;

export function listAlertTargets({ isNetworkWide, stopIds, routeIds }) {
  return isNetworkWide ? [NETWORK_TARGET] : [...stopIds.map(toStopTarget), ...routeIds.map(toRouteTarget)];
}

function listOwnTargets(network, favourite) {
  if (favourite.kind === 'place') return listPlaceStopIds(network, favourite).map(toStopTarget);
  const currentId = resolveRefId(network, favourite);
  if (currentId === null) return [];
  return [favourite.kind === 'stop' ? toStopTarget(currentId) : toRouteTarget(currentId)];
}

/** The distinct targets, in the current timetable, of the `favourites` that have `notify`. */
export function listFavouriteTargets(network, favourites) {
  const notifyingFavourites = favourites.filter(({ notify }) => notify);
  return [
    ...new Set(notifyingFavourites.flatMap((favourite) => [NETWORK_TARGET, ...listOwnTargets(network, favourite)])),
  ];
}
