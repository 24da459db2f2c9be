import { decodePolyline } from '@waslet/core/geo/polyline.js';
import { isRide } from '@waslet/core/guidance/track.js';

function getLineKind(leg) {
  if (!isRide(leg)) return 'walk';
  return leg.route.vehicleKind === 'ferry' ? 'ferry' : 'ride';
}

function listRideStops({ from, stops, to, route }) {
  return [from, ...stops, to].map(({ stopId, name, lat, lon }) => ({
    id: stopId,
    name,
    lat,
    lon,
    colour: route.colour,
  }));
}

function createWaypoint(kind, { lat, lon }) {
  return { kind, lat, lon };
}

export function listLegPoints(legs) {
  return legs.flatMap((leg) => decodePolyline(leg.polyline));
}

/** The `lines`, `passedStops` and `waypoints` of a map scene. A leg for which `isDimmed(leg, index)` holds is grey. */
export function buildJourneyScene(legs, isDimmed = () => false) {
  const lines = legs.map((leg, index) => ({
    kind: getLineKind(leg),
    polyline: leg.polyline,
    colour: leg.route?.colour,
    isDimmed: isDimmed(leg, index),
  }));
  return {
    lines: [...lines.filter((line) => line.isDimmed), ...lines.filter((line) => !line.isDimmed)],
    passedStops: legs.filter((leg, index) => isRide(leg) && !lines[index].isDimmed).flatMap(listRideStops),
    waypoints: [
      ...legs.filter((leg) => leg.change).map((leg) => createWaypoint('change', leg.from)),
      createWaypoint('origin', legs[0].from),
      createWaypoint('destination', legs[legs.length - 1].to),
    ],
  };
}
