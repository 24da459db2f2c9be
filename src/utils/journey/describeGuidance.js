import { describeService } from '../describeDeparture';
import { describeStop } from '../describeStop';
import { formatDistance } from '../formatDistance';
import { describeProblem, formatDuration, joinDetails, MS_PER_MINUTE } from './describeJourney';

// The error of a position, in seconds of walking. A smaller deficit does not tell the rider to hurry.
const SPARE_TIME_TOLERANCE_SECONDS = 20;

function describeWalk({ remainingMetres, remainingSeconds, spareSeconds }, _nowMs, { t }) {
  const distance = t('planner.go.distanceLeft', { distance: formatDistance(remainingMetres, t) });
  const walkTime = t('stop.walkTime', { minutes: Math.max(1, Math.round(remainingSeconds / 60)) });
  if (spareSeconds === null) return { headline: distance, detail: walkTime };

  const detail = joinDetails([distance, walkTime]);
  if (spareSeconds >= 60) {
    const duration = formatDuration(Math.floor(spareSeconds / 60), t);
    return { headline: t('planner.go.inHand', { duration }), detail, tone: 'green' };
  }
  if (spareSeconds >= -SPARE_TIME_TOLERANCE_SECONDS)
    return { headline: t('planner.go.noSpareTime'), detail, tone: 'amber' };
  const duration = formatDuration(Math.ceil(-spareSeconds / 60), t);
  return { headline: t('planner.go.behind', { duration }), detail, tone: 'red' };
}

function describeWait({ ride }, nowMs, { t }) {
  const minutes = Math.ceil((Date.parse(ride.departAt) - nowMs) / MS_PER_MINUTE);
  return {
    headline: minutes > 0 ? t('planner.go.leavesIn', { duration: formatDuration(minutes, t) }) : t('planner.go.due'),
    detail: describeStop(ride.from, t),
  };
}

function describeRide({ remainingStopCount, nextStop, alightTimeMs }, _nowMs, { t, formatClock }) {
  return {
    headline: t('planner.go.stopsLeft', { count: remainingStopCount }),
    detail: [
      t('stop.buses.nextStop', { name: nextStop.name }),
      t('planner.go.getOffAt', { time: formatClock(alightTimeMs) }),
    ].join('\n'),
  };
}

function describeAlighting({ ride }, _nowMs, { t }) {
  const detail = t(ride.route.vehicleKind === 'bus' ? 'planner.go.ringBell' : 'planner.go.getReady');
  return { headline: t('planner.go.yoursIsNext'), detail, tone: 'red' };
}

function describeArrival(_guidance, _nowMs, { t }) {
  return { headline: t('planner.go.arrived'), detail: t('planner.go.arrivedMessage') };
}

const DESCRIBERS = {
  walk: describeWalk,
  wait: describeWait,
  ride: describeRide,
  alight: describeAlighting,
  arrived: describeArrival,
};

/** The `{ headline, detail, tone }` of a `getGuidance` result. */
export function describeGuidance(guidance, nowMs, format) {
  return { tone: 'ink', ...DESCRIBERS[guidance.stage](guidance, nowMs, format) };
}

/** The sentence that explains the `problem` of a `getGuidance` result. */
export function describeGuidanceProblem({ problem, isTargetSkipped, ride, target }, legs, format) {
  const { t } = format;
  if (problem.kind === 'off_route') return t('planner.problem.off_route');
  if (!isTargetSkipped) return describeProblem(problem, legs, format);
  return t('planner.problem.skippedTarget', { service: describeService(ride.route, null, t), stop: target.name });
}
