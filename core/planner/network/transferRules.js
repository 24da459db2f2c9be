// The rules of transfers.txt. A side of a change is `{ stopIndex, routeIndex, tripIndex }`.
import { getOrCreate } from '../../gtfs/collections.js';
import { getBayIndexes } from '../../timetable/stops.js';
import { TRANSFER_BUFFER_SECONDS } from '../rules.js';

const TIMED_TRANSFER = 1;
const MINIMUM_TIME_TRANSFER = 2;
const FORBIDDEN_TRANSFER = 3;
const IN_SEAT_TRANSFER = 4;

/** Lists the rules of types 0 to 3, which govern a change of vehicle. */
export function listStopRules(timetable) {
  return timetable.transfers.filter((rule) => rule.type < IN_SEAT_TRANSFER);
}

export function listInSeatRules(timetable) {
  return timetable.transfers.filter((rule) => rule.type === IN_SEAT_TRANSFER);
}

/** Weights that give the GTFS ranking: one trip outranks two routes, and one route outranks naming bays. */
function getSideSpecificity(timetable, stopIndex, routeIndex, tripIndex) {
  const stopWeight = timetable.stops.isStation[stopIndex] ? 0 : 1;
  if (tripIndex !== -1) return 100 + stopWeight;
  return (routeIndex === -1 ? 0 : 10) + stopWeight;
}

function getSpecificity(timetable, rule) {
  return (
    getSideSpecificity(timetable, rule.fromStopIndex, rule.fromRouteIndex, rule.fromTripIndex) +
    getSideSpecificity(timetable, rule.toStopIndex, rule.toRouteIndex, rule.toTripIndex)
  );
}

function getStopPairKey(timetable, fromStopIndex, toStopIndex) {
  return fromStopIndex * timetable.stops.count + toStopIndex;
}

/** Returns the rules by pair of stops, most specific first. */
function indexStopRules(timetable) {
  const rules = listStopRules(timetable).sort(
    (first, second) => getSpecificity(timetable, second) - getSpecificity(timetable, first),
  );
  const rulesByStopPair = new Map();
  for (const rule of rules) {
    for (const fromStopIndex of getBayIndexes(timetable, rule.fromStopIndex)) {
      for (const toStopIndex of getBayIndexes(timetable, rule.toStopIndex)) {
        getOrCreate(rulesByStopPair, getStopPairKey(timetable, fromStopIndex, toStopIndex), () => []).push(rule);
      }
    }
  }
  return rulesByStopPair;
}

function matchesSide(routeIndex, tripIndex, side) {
  if (tripIndex !== -1) return tripIndex === side.tripIndex;
  return routeIndex === -1 || routeIndex === side.routeIndex;
}

/** Lists the rules for a change from side `from` to stop `toStopIndex`, most specific first. */
export function listArrivalRules({ timetable, indexes }, from, toStopIndex) {
  const rulesByStopPair = getOrCreate(indexes, 'stopRules', () => indexStopRules(timetable));
  const rules = rulesByStopPair.get(getStopPairKey(timetable, from.stopIndex, toStopIndex)) ?? [];
  return rules.filter((rule) => matchesSide(rule.fromRouteIndex, rule.fromTripIndex, from));
}

/** Returns the one of `arrivalRules` that governs a change to side `to`, or undefined. */
export function findDepartureRule(arrivalRules, to) {
  return arrivalRules.find((rule) => matchesSide(rule.toRouteIndex, rule.toTripIndex, to));
}

/** The least time between arrival and departure for a change to be offered. Infinity when `rule` forbids it. */
export function getTransferSeconds(rule, walkSeconds) {
  if (rule?.type === FORBIDDEN_TRANSFER) return Infinity;
  if (rule?.type === TIMED_TRANSFER) return walkSeconds;
  if (rule?.type === MINIMUM_TIME_TRANSFER && rule.minTransferSeconds !== null) return rule.minTransferSeconds;
  return walkSeconds + TRANSFER_BUFFER_SECONDS;
}
