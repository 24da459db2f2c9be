import { measureLine } from '../geo/line.js';
import { encodePolyline } from '../geo/polyline.js';
import { getOrCreate, IntegerArraysMap } from './collections.js';
import { matchStopsToShape } from './matchStopsToShape.js';
import { getShapePoints } from './readShapes.js';

/**
 * Deduplicates patterns: `{ index, routeIndex, directionId, shapeId, stopIndexes, flags, offsetsMetres, trips }`.
 * `shapeId` is null when the pattern has no usable shape; `offsetsMetres` then follow straight lines between stops.
 */
export class PatternRegistry {
  #stops;
  #shapes;
  #issueLog;
  #patterns = [];
  #patternByKey = new IntegerArraysMap();
  #canonicalIdByShapeId = new Map();
  #canonicalIdByPolyline = new Map();

  constructor({ stops, shapes }, issueLog) {
    this.#stops = stops;
    this.#shapes = shapes;
    this.#issueLog = issueLog;
  }

  registerPattern({ routeIndex, directionId, shapeId }, { stopIndexes, flags }) {
    const canonicalId = getOrCreate(this.#canonicalIdByShapeId, shapeId, () => this.#findCanonicalShapeId(shapeId));
    if (shapeId && canonicalId === null) this.#issueLog.addIssue('unknown_shape', `trips.txt: shape_id "${shapeId}"`);
    const shapeIndex = this.#shapes.indexById.get(canonicalId) ?? -1;
    return this.#patternByKey.getOrCreate([[routeIndex, directionId, shapeIndex], stopIndexes, flags], () => {
      const geometry = this.#locateStops(canonicalId, stopIndexes);
      const pattern = {
        index: this.#patterns.length,
        routeIndex,
        directionId,
        stopIndexes,
        flags,
        trips: [],
        ...geometry,
      };
      this.#patterns.push(pattern);
      return pattern;
    });
  }

  listPatterns() {
    return this.#patterns;
  }

  /** Some exporters write one copy of a shape per trip. Equal shapes share the id of the first. */
  #findCanonicalShapeId(shapeId) {
    const points = getShapePoints(this.#shapes, shapeId);
    if (points.length < 2) return null;
    return getOrCreate(this.#canonicalIdByPolyline, encodePolyline(points), () => shapeId);
  }

  #locateStops(shapeId, stopIndexes) {
    const stopPoints = stopIndexes.map((stopIndex) => this.#stops.list[stopIndex]);
    if (shapeId !== null) {
      const offsetsMetres = matchStopsToShape(measureLine(getShapePoints(this.#shapes, shapeId)), stopPoints);
      if (offsetsMetres) return { shapeId, offsetsMetres };
      this.#issueLog.addIssue('shape_far_from_stops', `shapes.txt: shape_id "${shapeId}"`);
    }
    return { shapeId: null, offsetsMetres: measureLine(stopPoints).offsetsMetres };
  }
}
