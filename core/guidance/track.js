// A track is a leg prepared for linear referencing: `{ leg, line, calls }`. `calls` lists the stops after the leg's
// start, its end included, each as `{ place, stopSequence, timeMs, offsetMetres }`. Skipped stops are left out.
import { measureLine, projectOntoLine } from '../geo/line.js';
import { decodePolyline } from '../geo/polyline.js';

const SEARCH_WINDOW_METRES = 250;
const STOP_TOLERANCE_METRES = 50;

export function isRide(leg) {
  return leg.mode === 'bus';
}

/**
 * Projects `point` onto the first part of `line` after `minOffsetMetres` that passes within `toleranceMetres` of it,
 * so that a loop or an out-and-back spur matches its earlier pass. Returns null when no part does.
 */
export function projectOntoFirstPass(line, point, minOffsetMetres, toleranceMetres) {
  for (let startMetres = minOffsetMetres; startMetres <= line.lengthMetres; startMetres += SEARCH_WINDOW_METRES) {
    const endMetres = startMetres + SEARCH_WINDOW_METRES;
    if (projectOntoLine(line, point, startMetres, endMetres).distanceMetres <= toleranceMetres) {
      // The nearest position of this pass can lie just beyond the window.
      return projectOntoLine(line, point, startMetres, endMetres + toleranceMetres);
    }
  }
  return null;
}

function locatePassedStops(line, stops) {
  let offsetMetres = 0;
  return stops.map((stop) => {
    const projection =
      projectOntoFirstPass(line, stop, offsetMetres, STOP_TOLERANCE_METRES) ??
      projectOntoLine(line, stop, offsetMetres);
    offsetMetres = projection.offsetMetres;
    return { place: stop, stopSequence: stop.stopSequence, timeMs: Date.parse(stop.arriveAt), offsetMetres };
  });
}

function buildTrack(leg) {
  const points = decodePolyline(leg.polyline);
  const line = measureLine(points.length > 1 ? points : [leg.from, leg.to]);
  const servedStops = isRide(leg) ? leg.stops.filter((stop) => !stop.skipped) : [];
  const lastCall = {
    place: leg.to,
    stopSequence: leg.toStopSequence,
    timeMs: Date.parse(leg.arriveAt),
    offsetMetres: line.lengthMetres,
  };
  return { leg, line, calls: [...locatePassedStops(line, servedStops), lastCall] };
}

export function buildTracks(legs) {
  return legs.map(buildTrack);
}
