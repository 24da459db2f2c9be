import { getOrCreate } from '../gtfs/collections.js';
import { getRunIdentity, getRunKey } from '../timetable/datedRun.js';
import { applyTripUpdate } from './applyTripUpdate.js';
import { createDuplicatedRun, createListedRun } from './extraRuns.js';
import { matchRun } from './matchRun.js';

/** Readers find a timetabled run through its timetabled stops. A run whose stops change therefore becomes an extra. */
function updateTimetabledRun(timetable, run, tripUpdate, nowMs) {
  const isReplacement = tripUpdate.trip.scheduleRelationship === 'REPLACEMENT';
  const replacement = isReplacement ? createListedRun(timetable, tripUpdate, nowMs) : null;
  const liveRun = applyTripUpdate(timetable, replacement ?? run, tripUpdate);
  const hasOtherStops = liveRun.stopIndexes.some((stopIndex, position) => stopIndex !== run.stopIndexes[position]);
  if (!replacement && !hasOtherStops) return [liveRun];
  return [
    { ...run, status: 'deleted' },
    { ...liveRun, runIndex: -1, startTime: run.startTime },
  ];
}

/** The dated runs that one trip update yields; none when its trip is unknown. */
function resolveTripUpdate(timetable, tripUpdate, nowMs) {
  const applyPredictions = (run) => (run ? [applyTripUpdate(timetable, run, tripUpdate)] : []);
  const relationship = tripUpdate.trip.scheduleRelationship;
  if (relationship === 'NEW' || relationship === 'ADDED') {
    return applyPredictions(createListedRun(timetable, tripUpdate, nowMs));
  }
  if (relationship === 'DUPLICATED') return applyPredictions(createDuplicatedRun(timetable, tripUpdate, nowMs));

  const run = matchRun(timetable, tripUpdate.trip, tripUpdate.stopTimeUpdate, nowMs);
  if (!run) return [];
  if (relationship === 'CANCELED') return [{ ...run, status: 'cancelled' }];
  if (relationship === 'DELETED') return [{ ...run, status: 'deleted' }];
  return updateTimetabledRun(timetable, run, tripUpdate, nowMs);
}

function indexRuns(timetable, timetabledRuns, extraRuns) {
  const byKey = new Map();
  const extras = [...extraRuns];
  for (const run of timetabledRuns) {
    const runKey = getRunKey(timetable, run.runIndex, run.day);
    // Two vehicles of a headway trip without exact times can both be nearest to one nominal run.
    if (byKey.has(runKey)) extras.push({ ...run, runIndex: -1 });
    else byKey.set(runKey, run);
  }
  const byPattern = new Map();
  for (const run of byKey.values()) getOrCreate(byPattern, run.patternIndex, () => []).push(run);
  const byTripId = new Map();
  for (const run of [...extras, ...byKey.values()]) getOrCreate(byTripId, run.tripId, () => []).push(run);
  return { byKey, byPattern, byTripId, extras };
}

/** Returns `{ liveRuns, report }`. Of two `entities` for one run, the later one wins. */
export function mergeTripUpdates(timetable, entities, nowMs) {
  const timetabledByIdentity = new Map();
  const extraByIdentity = new Map();
  let unknownTripCount = 0;
  for (const { tripUpdate } of entities) {
    const runs = resolveTripUpdate(timetable, tripUpdate, nowMs);
    if (runs.length === 0) unknownTripCount++;
    for (const run of runs) (run.runIndex >= 0 ? timetabledByIdentity : extraByIdentity).set(getRunIdentity(run), run);
  }
  const liveRuns = indexRuns(timetable, timetabledByIdentity.values(), extraByIdentity.values());
  const report = { matchedCount: liveRuns.byKey.size, extraTripCount: liveRuns.extras.length, unknownTripCount };
  return { liveRuns, report };
}
