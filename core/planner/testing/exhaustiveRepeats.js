// The exhaustive search's rule that the same trips are one option. Its outcomes keep one path to each journey, so where
// that path repeats the runs of an earlier journey, all other paths are enumerated.
//
// A path is `{ runs, metres }`.
import { getEpochSeconds, getWalkMetres } from './exhaustiveNetwork.js';

function listRuns(outcome) {
  return outcome ? [outcome.run, ...listRuns(outcome.next)] : [];
}

function extendPath({ runs, metres }, run, walkMetres) {
  return { runs: [...runs, run], metres: metres + walkMetres };
}

/** Lists every path with the times and changes of `journey`. */
function listPaths(network, { rounds, from, to, maxMetres }, journey) {
  const paths = [];

  function boardRuns(path, stopIndex, walkMetres, changes, canCatch) {
    for (const departure of rounds[changes][stopIndex]) {
      if (departure.outcome.arrival > journey.arrival || !canCatch(departure)) continue;
      rideRun(extendPath(path, departure.outcome.run, walkMetres), departure.position, changes);
    }
  }

  function alightFromRun(path, stopIndex, time, changes) {
    if (changes === 0) {
      const metres = getWalkMetres(network.points[stopIndex], to);
      const arrives = metres <= maxMetres && time + network.getWalkSeconds(metres) === journey.arrival;
      if (arrives) paths.push({ ...path, metres: path.metres + metres });
      return;
    }
    for (const footpath of network.footpaths[stopIndex]) {
      const canCatch = (next) =>
        next.time >= time + network.getChangeSeconds(footpath, path.runs.at(-1), next.outcome.run);
      boardRuns(path, footpath.stopIndex, footpath.metres, changes - 1, canCatch);
    }
  }

  function rideRun(path, fromPosition, changes) {
    const run = path.runs.at(-1);
    for (let position = fromPosition + 1; position < run.stopIndexes.length; position++) {
      const time = getEpochSeconds(run, 'arrivalSeconds', position);
      if (network.canAlight(run, position)) alightFromRun(path, run.stopIndexes[position], time, changes);
    }
    for (const nextRun of network.listContinuations(run)) {
      if (!path.runs.includes(nextRun)) rideRun(extendPath(path, nextRun, 0), 0, changes);
    }
  }

  network.points.forEach((point, stopIndex) => {
    const metres = getWalkMetres(from, point);
    const canCatch = ({ time }) => time === journey.departure + network.getWalkSeconds(metres);
    if (metres <= maxMetres) boardRuns({ runs: [], metres: 0 }, stopIndex, metres, journey.changes, canCatch);
  });
  return paths;
}

/**
 * Returns `journeys` with each sequence of runs once. Runs that tie in times and walking are equally correct, so those
 * that the planner shows, from `search.findShownRuns(journey)`, are the ones that count as used.
 */
export function removeRepeats(network, search, journeys) {
  const usedRunLists = [];
  const isUnused = ({ runs }) =>
    !usedRunLists.some((used) => used.length === runs.length && used.every((run, index) => run === runs[index]));

  return journeys.flatMap((journey) => {
    const bestPath = { runs: listRuns(journey.outcome), metres: journey.metres };
    const paths = isUnused(bestPath) ? [bestPath] : listPaths(network, search, journey).filter(isUnused);
    const [path] = paths.sort((first, second) => first.metres - second.metres);
    if (!path || !search.savesWalking(path)) return [];
    usedRunLists.push(search.findShownRuns(journey) ?? path.runs);
    return { ...journey, metres: path.metres };
  });
}
