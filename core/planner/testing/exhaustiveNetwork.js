// The network as the exhaustive search sees it: a plain list of dated runs, and the rules restated from their
// specification. It shares no code with the planner, and knows no streets.
import { getDistanceMetres } from '../../geo/distance.js';
import { getLiveRuns } from '../../realtime/freshness.js';
import { CAN_ALIGHT, CAN_BOARD, IS_PASSED, IS_SKIPPED } from '../../timetable/callFlags.js';
import { createDatedRun, getRunKey } from '../../timetable/datedRun.js';
import { getActiveServices } from '../../timetable/services.js';
import { getStopPoint } from '../../timetable/stops.js';

const SPEED_BY_PACE = { slow: 1, normal: 1.25, fast: 1.5 };

export function getWalkMetres(from, to) {
  return 1.3 * getDistanceMetres(from, to);
}

/** Times in the exhaustive search are epoch seconds. */
export function getEpochSeconds(run, column, position) {
  return run.dayStartMs / 1000 + run[column][position];
}

function listRuns({ timetable, realtime, nowMs }, { firstDay, lastDay }) {
  const { byKey, extras } = getLiveRuns(realtime, nowMs);
  const runs = [...extras];
  for (let day = firstDay; day <= lastDay; day++) {
    for (let runIndex = 0; runIndex < timetable.runs.count; runIndex++) {
      const liveRun = byKey.get(getRunKey(timetable, runIndex, day));
      const isActive = getActiveServices(timetable, day)[timetable.runs.serviceIndexes[runIndex]];
      if (liveRun || isActive) runs.push(liveRun ?? createDatedRun(timetable, runIndex, day));
    }
  }
  return runs.filter((run) => run.status === 'running');
}

/** Knows the selectors of the random networks only: a stop, with or without a route. */
function isCallClosed({ timetable, realtime }, run, position) {
  const column = position === run.stopIndexes.length - 1 ? 'arrivalSeconds' : 'departureSeconds';
  const timeMs = getEpochSeconds(run, column, position) * 1000;
  const selectsCall = ({ stopId, routeId }) =>
    stopId === timetable.stops.ids[run.stopIndexes[position]] &&
    [null, timetable.routes.ids[run.routeIndex]].includes(routeId);
  return (realtime?.alerts ?? []).some(
    ({ effect, impactPeriods, selectors }) =>
      effect === 'noService' &&
      impactPeriods.some(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs) &&
      selectors.some(selectsCall),
  );
}

function getRuleRank(timetable, rule) {
  const countGiven = (...indexes) => indexes.filter((index) => index >= 0).length;
  const stationCount = timetable.stops.isStation[rule.fromStopIndex] + timetable.stops.isStation[rule.toStopIndex];
  const routeCount = countGiven(
    rule.fromTripIndex >= 0 ? -1 : rule.fromRouteIndex,
    rule.toTripIndex >= 0 ? -1 : rule.toRouteIndex,
  );
  return 9 * countGiven(rule.fromTripIndex, rule.toTripIndex) + 3 * routeCount - stationCount;
}

/** `days` is `{ firstDay, lastDay }`, the service days to include. */
export function buildExhaustiveNetwork(context, days, { pace = 'normal', stepFree = false }) {
  const { timetable } = context;
  const { stops, transfers } = timetable;
  const runs = listRuns(context, days).filter((run) => !stepFree || run.wheelchair !== 2);
  const points = stops.ids.map((_, stopIndex) => getStopPoint(timetable, stopIndex));
  const getWalkSeconds = (metres) => Math.ceil(metres / SPEED_BY_PACE[pace]);

  function permitsCall(run, position, flag) {
    const isBarred = stepFree && stops.wheelchair[run.stopIndexes[position]] === 2;
    const hasFlag = (run.flags[position] & (flag | IS_SKIPPED | IS_PASSED)) === flag;
    return hasFlag && !isBarred && !isCallClosed(context, run, position);
  }

  function listPairRules(fromStopIndex, toStopIndex) {
    const coversStop = (ruleStopIndex, stopIndex) =>
      [stopIndex, stops.parentIndexes[stopIndex]].includes(ruleStopIndex);
    return transfers
      .filter((rule) => rule.type <= 3)
      .filter((rule) => coversStop(rule.fromStopIndex, fromStopIndex) && coversStop(rule.toStopIndex, toStopIndex))
      .sort((first, second) => getRuleRank(timetable, second) - getRuleRank(timetable, first));
  }

  function listFootpaths(point, fromStopIndex) {
    return points
      .flatMap((other, stopIndex) => (getWalkMetres(point, other) <= 500 ? stopIndex : []))
      .map((stopIndex) => ({
        stopIndex,
        metres: getWalkMetres(point, points[stopIndex]),
        rules: listPairRules(fromStopIndex, stopIndex),
      }));
  }

  function getChangeSeconds({ metres, rules }, fromRun, toRun) {
    const namesRun = (routeIndex, tripIndex, run) =>
      tripIndex >= 0 ? tripIndex === run.tripIndex : routeIndex < 0 || routeIndex === run.routeIndex;
    const rule = rules.find(
      (candidate) =>
        namesRun(candidate.fromRouteIndex, candidate.fromTripIndex, fromRun) &&
        namesRun(candidate.toRouteIndex, candidate.toTripIndex, toRun),
    );
    const walkSeconds = getWalkSeconds(metres);
    return [walkSeconds + 60, walkSeconds, rule?.minTransferSeconds ?? walkSeconds + 60, Infinity][rule?.type ?? 0];
  }

  /** Lists the runs on which a rider can stay aboard from the end of `run`. */
  function listContinuations(run) {
    const lastPosition = run.stopIndexes.length - 1;
    const getDayShift = (next) =>
      next.scheduledDepartureSeconds[0] < run.scheduledArrivalSeconds[lastPosition] ? 1 : 0;
    return transfers
      .filter((rule) => rule.type === 4 && rule.fromTripIndex === run.tripIndex && run.runIndex >= 0)
      .flatMap((rule) => runs.filter((next) => next.tripIndex === rule.toTripIndex && next.runIndex >= 0))
      .filter((next) => next.day === run.day + getDayShift(next))
      .filter(
        (next) => getEpochSeconds(next, 'departureSeconds', 0) >= getEpochSeconds(run, 'arrivalSeconds', lastPosition),
      );
  }

  return {
    timetable,
    runs,
    points,
    footpaths: points.map(listFootpaths),
    canBoard: (run, position) => permitsCall(run, position, CAN_BOARD),
    canAlight: (run, position) => permitsCall(run, position, CAN_ALIGHT),
    getWalkSeconds,
    getChangeSeconds,
    listContinuations,
  };
}
