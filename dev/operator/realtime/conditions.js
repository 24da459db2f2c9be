// How one run deviates from its timetable: `{ status, startDelaySeconds, delayGrowth, occupancy, skippedStopIds,
// vehicleAgeSeconds }`. `status` is tracked, silent or cancelled. `delayGrowth` is the delay gained per timetabled
// second, and is negative for a run that gets ahead of its timetable.
import { getRandomInteger, pickWeighted } from '../random.js';

const MAX_DELAY_GROWTH = 0.15;

const PUNCTUAL_CONDITIONS = {
  status: 'tracked',
  startDelaySeconds: 0,
  delayGrowth: 0,
  occupancy: 'MANY_SEATS_AVAILABLE',
  skippedStopIds: [],
  vehicleAgeSeconds: 0,
};

const STATUS_OPTIONS = [
  { status: 'cancelled', probability: 0.02 },
  { status: 'silent', probability: 0.06 },
  { status: 'tracked', probability: 0.92 },
];

/** Each range is `[min, max]` in seconds: the delay at the first stop, and the delay added by the last stop. */
const DELAY_OPTIONS = [
  { startRange: [0, 20], addedRange: [-45, 35], probability: 0.55 },
  { startRange: [30, 150], addedRange: [30, 210], probability: 0.28 },
  { startRange: [240, 480], addedRange: [0, 300], probability: 0.07 },
  { startRange: [0, 0], addedRange: [-220, -120], probability: 0.1 },
];

const OFF_PEAK_OCCUPANCY_OPTIONS = [
  { occupancy: 'FULL', probability: 0.03 },
  { occupancy: 'STANDING_ROOM_ONLY', probability: 0.08 },
  { occupancy: 'FEW_SEATS_AVAILABLE', probability: 0.29 },
  { occupancy: 'MANY_SEATS_AVAILABLE', probability: 0.6 },
];
const PEAK_OCCUPANCY_OPTIONS = [
  { occupancy: 'FULL', probability: 0.07 },
  { occupancy: 'STANDING_ROOM_ONLY', probability: 0.2 },
  { occupancy: 'FEW_SEATS_AVAILABLE', probability: 0.43 },
  { occupancy: 'MANY_SEATS_AVAILABLE', probability: 0.3 },
];

function getRandomConditions({ key, period, durationSeconds }) {
  const { startRange, addedRange } = pickWeighted(`delay/${key}`, DELAY_OPTIONS);
  const delayGrowth = getRandomInteger(`addedDelay/${key}`, ...addedRange) / durationSeconds;
  const occupancyOptions = period === 'peak' ? PEAK_OCCUPANCY_OPTIONS : OFF_PEAK_OCCUPANCY_OPTIONS;
  return {
    ...PUNCTUAL_CONDITIONS,
    // Few runs operate at night, so all of them are tracked to keep live buses on the map.
    status: period === 'night' ? 'tracked' : pickWeighted(`status/${key}`, STATUS_OPTIONS).status,
    startDelaySeconds: getRandomInteger(`startDelay/${key}`, ...startRange),
    delayGrowth: Math.max(-MAX_DELAY_GROWTH, Math.min(MAX_DELAY_GROWTH, delayGrowth)),
    occupancy: pickWeighted(`occupancy/${key}`, occupancyOptions).occupancy,
  };
}

/** `run` is `{ key, tripId, period, durationSeconds }`. An overridden run is tracked unless its override has a status. */
export function getConditions(scenario, run) {
  const conditions = scenario.hasDisruptions ? getRandomConditions(run) : PUNCTUAL_CONDITIONS;
  if (!scenario.tripOverrides.has(run.tripId)) return conditions;

  const { delaySeconds, ...override } = scenario.tripOverrides.get(run.tripId);
  const delay = delaySeconds === undefined ? {} : { startDelaySeconds: delaySeconds, delayGrowth: 0 };
  return { ...conditions, status: 'tracked', ...delay, ...override };
}
