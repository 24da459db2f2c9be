// Alerts that are active at any time. Their subjects depend only on the network, and their periods move with the date.
import { getDistanceMetres } from '@waslet/core/geo/distance.js';
import { findMinimum, groupItems } from '../collections.js';
import { listNearbyServiceDays } from '../network/calendar.js';

const MS_PER_HOUR = 3_600_000;
const ROADWORKS_HUB_DISTANCE_METRES = 400;
const CLOSED_STOP_HUB_DISTANCE_METRES = 2500;
const PENALTY_METRES_PER_PATTERN = 150;

/** A stop about `distanceMetres` from the hub that is neither a terminus nor a bay, and that few journeys use. */
function findRoadsideStop({ hub, stops, patterns }, distanceMetres) {
  const terminusIds = new Set(patterns.flatMap(({ stopIds }) => [stopIds[0], stopIds.at(-1)]));
  const roadsideStops = stops.filter((stop) => !terminusIds.has(stop.id) && stop.stationId === null);
  const callsByStopId = groupItems(
    patterns.flatMap(({ stopIds }) => stopIds),
    (stopId) => stopId,
  );
  return findMinimum(roadsideStops, (stop) => {
    const patternCount = callsByStopId.get(stop.id)?.length ?? Infinity;
    return Math.abs(getDistanceMetres(stop, hub) - distanceMetres) + patternCount * PENALTY_METRES_PER_PATTERN;
  });
}

function createRoadworksAlert(network) {
  const stop = findRoadsideStop(network, ROADWORKS_HUB_DISTANCE_METRES);
  if (!stop) return null;
  return {
    id: 'roadworks',
    severity: 'warning',
    cause: 'CONSTRUCTION',
    effect: 'SIGNIFICANT_DELAYS',
    stopIds: [stop.id],
    durationHours: 5 * 24 + 11,
    title: { en: `Roadworks near ${stop.name}`, mt: `Xogħlijiet fit-triq ħdejn ${stop.name}` },
    description: {
      en: 'One lane is closed for resurfacing. The stop stays open, but allow up to 10 minutes more for your journey.',
      mt: 'Korsija waħda hija magħluqa minħabba xogħol ta’ asfaltar. Il-waqfa tibqa’ miftuħa, iżda l-vjaġġ jista’ jieħu sa 10 minuti aktar.',
    },
  };
}

function createClosedStopAlert(network) {
  const stop = findRoadsideStop(network, CLOSED_STOP_HUB_DISTANCE_METRES);
  if (!stop) return null;
  return {
    id: 'closed-stop',
    severity: 'severe',
    cause: 'MAINTENANCE',
    effect: 'NO_SERVICE',
    stopIds: [stop.id],
    title: { en: `${stop.name} stop is closed`, mt: `Il-waqfa ${stop.name} hija magħluqa` },
    description: {
      en: 'Buses are not stopping here while a burst water main is repaired. Please use the stop before or after it.',
      mt: 'Il-karozzi tal-linja mhumiex jieqfu hawn sakemm jissewwa pajp tal-ilma. Jekk jogħġbok uża l-waqfa ta’ qabel jew ta’ wara.',
    },
  };
}

function createFeastAlert({ routes, patterns }) {
  const busRoutes = routes.filter(({ kind }) => kind === 'bus');
  const route = busRoutes[Math.floor(busRoutes.length / 3)];
  const pattern = patterns.find(({ routeId }) => routeId === route.id);
  if (!pattern) return null;
  return {
    id: 'village-feast',
    severity: 'info',
    cause: 'HOLIDAY',
    effect: 'OTHER_EFFECT',
    routeIds: [route.id],
    durationHours: 3 * 24 + 16,
    title: { en: `Village feast in ${pattern.headsign}`, mt: `${pattern.headsign}: il-festa tar-raħal` },
    description: {
      en: `Route ${route.shortName} will be busier than usual in the evenings. Band marches may hold buses up near the square.`,
      mt: `Ir-rotta ${route.shortName} se tkun aktar iffullata mis-soltu filgħaxija. Il-marċi tal-banda jistgħu jdewmu l-karozzi ħdejn il-pjazza.`,
    },
  };
}

function createSwellAlert({ routes }) {
  const route = routes.find(({ kind }) => kind === 'ferry');
  if (!route) return null;
  return {
    id: 'ferry-swell',
    severity: 'warning',
    cause: 'WEATHER',
    effect: 'SIGNIFICANT_DELAYS',
    routeIds: [route.id],
    durationHours: 2 * 24 + 13,
    title: {
      en: `Swell may delay the ${route.longName} ferry`,
      mt: `L-imbatt jista’ jdewwem il-lanċa ${route.longName}`,
    },
    description: {
      en: 'A north-easterly swell is slowing crossings. The open deck is closed.',
      mt: 'L-imbatt mill-grigal qed idewwem il-vjaġġi. Il-gverta ta’ barra hija magħluqa.',
    },
  };
}

export function listStandingAlerts(network, nowSeconds) {
  const [yesterday] = listNearbyServiceDays(nowSeconds * 1000);
  const startsAtMs = yesterday.startMs + 7 * MS_PER_HOUR;
  return [createClosedStopAlert, createRoadworksAlert, createSwellAlert, createFeastAlert]
    .flatMap((createAlert) => createAlert(network) ?? [])
    .map(({ durationHours, ...alert }) => ({
      routeIds: [],
      stopIds: [],
      startsAtMs,
      endsAtMs: durationHours && startsAtMs + durationHours * MS_PER_HOUR,
      ...alert,
    }));
}
