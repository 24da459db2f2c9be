import { getBounds } from '@waslet/core/geo/bounds.js';

/** Neighbouring copies overlap by this fraction of the network's extent, so that journeys can cross between them. */
const OVERLAP_FRACTION = 0.65;

function copyNetwork(network, copyIndex, shift) {
  const getCopyId = (id) => id && `${id}~${copyIndex}`;
  const shiftPoint = ({ lat, lon }) => ({ lat: lat + shift.lat, lon: lon + shift.lon });
  return {
    stations: network.stations.map((station) => ({ ...station, ...shiftPoint(station), id: getCopyId(station.id) })),
    stops: network.stops.map((stop) => ({
      ...stop,
      ...shiftPoint(stop),
      id: getCopyId(stop.id),
      code: getCopyId(stop.code),
      stationId: getCopyId(stop.stationId),
    })),
    routes: network.routes.map((route) => ({
      ...route,
      id: getCopyId(route.id),
      shortName: getCopyId(route.shortName),
    })),
    patterns: network.patterns.map((pattern) => ({
      ...pattern,
      id: getCopyId(pattern.id),
      routeId: getCopyId(pattern.routeId),
      points: pattern.points.map(shiftPoint),
      stopIds: pattern.stopIds.map(getCopyId),
      trips: pattern.trips.map((trip) => ({ ...trip, id: getCopyId(trip.id) })),
    })),
  };
}

/** For benchmarks: `network` and `factor - 1` copies of it, laid out on a grid to its south and east. */
export function scaleNetwork(network, factor) {
  const [west, south, east, north] = getBounds(network.stops);
  const columnCount = Math.ceil(Math.sqrt(factor));
  const networks = [network];
  for (let copyIndex = 1; copyIndex < factor; copyIndex++) {
    const lat = Math.floor(copyIndex / columnCount) * (south - north) * (1 - OVERLAP_FRACTION);
    const lon = (copyIndex % columnCount) * (east - west) * (1 - OVERLAP_FRACTION);
    networks.push(copyNetwork(network, copyIndex, { lat, lon }));
  }
  return {
    hub: network.hub,
    stations: networks.flatMap(({ stations }) => stations),
    stops: networks.flatMap(({ stops }) => stops),
    routes: networks.flatMap(({ routes }) => routes),
    patterns: networks.flatMap(({ patterns }) => patterns),
  };
}
