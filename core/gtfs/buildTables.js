// Turns the importer's records into the column tables of the stored timetable, which docs/feeds.md describes.
import { SHAPE_COORDINATE_SCALE, STOP_COORDINATE_SCALE } from '../timetable/format.js';
import { assignIndex, GrowableColumn } from './collections.js';
import { deriveDirections } from './deriveDirections.js';
import { deriveTowards } from './deriveTowards.js';
import { getShapePoints } from './readShapes.js';

const pluckValues = (records, property) => records.map((record) => record[property]);
const pluckIntegers = (records, property) => Int32Array.from(pluckValues(records, property));

/** Where each of `arrays` starts in their concatenation, and then the total length. */
function buildOffsets(arrays) {
  const offsets = new Int32Array(arrays.length + 1);
  for (const [index, array] of arrays.entries()) offsets[index + 1] = offsets[index] + array.length;
  return offsets;
}

function concatenateIntegers(arrays) {
  const offsets = buildOffsets(arrays);
  const values = new Int32Array(offsets[arrays.length]);
  for (const [index, array] of arrays.entries()) values.set(array, offsets[index]);
  return values;
}

/** Stores each distinct block (an object of equally long arrays) once. Returns the `table` and each block's offset. */
function concatenateBlocks(blocks) {
  const distinctBlocks = [...new Set(blocks)];
  const names = Object.keys(distinctBlocks[0]);
  const distinctOffsets = buildOffsets(pluckValues(distinctBlocks, names[0]));
  const offsetByBlock = new Map(distinctBlocks.map((block, index) => [block, distinctOffsets[index]]));
  return {
    table: Object.fromEntries(names.map((name) => [name, concatenateIntegers(pluckValues(distinctBlocks, name))])),
    offsets: Int32Array.from(blocks, (block) => offsetByBlock.get(block)),
  };
}

function buildStopTable(stops, towardsLabels) {
  return {
    ids: pluckValues(stops, 'id'),
    codes: pluckValues(stops, 'code'),
    names: pluckValues(stops, 'name'),
    platforms: pluckValues(stops, 'platform'),
    scaledLats: Int32Array.from(stops, ({ lat }) => Math.round(lat * STOP_COORDINATE_SCALE)),
    scaledLons: Int32Array.from(stops, ({ lon }) => Math.round(lon * STOP_COORDINATE_SCALE)),
    parentIndexes: pluckIntegers(stops, 'parentIndex'),
    isStation: pluckIntegers(stops, 'isStation'),
    wheelchair: pluckIntegers(stops, 'wheelchair'),
    towardsTripIndexes: pluckIntegers(towardsLabels, 'tripIndex'),
    towardsStopIndexes: pluckIntegers(towardsLabels, 'stopIndex'),
  };
}

function buildRouteTable(routes, mainPatternIndexes) {
  return {
    ids: pluckValues(routes, 'id'),
    shortNames: pluckValues(routes, 'shortName'),
    longNames: pluckValues(routes, 'longName'),
    colours: pluckValues(routes, 'colour'),
    textColours: pluckValues(routes, 'textColour'),
    routeTypes: pluckIntegers(routes, 'routeType'),
    vehicleKinds: pluckValues(routes, 'vehicleKind'),
    agencyIds: pluckValues(routes, 'agencyId'),
    mainPatternIndexes,
  };
}

function buildServiceTables(services) {
  const exceptions = services.flatMap(({ isAddedByDay }, serviceIndex) =>
    [...isAddedByDay]
      .sort(([first], [second]) => first - second)
      .map(([day, isAdded]) => ({ serviceIndex, day, isAdded })),
  );
  return {
    services: {
      startDays: pluckIntegers(services, 'startDay'),
      endDays: pluckIntegers(services, 'endDay'),
      weekdayMasks: pluckIntegers(services, 'weekdayMask'),
    },
    serviceExceptions: {
      serviceIndexes: pluckIntegers(exceptions, 'serviceIndex'),
      days: pluckIntegers(exceptions, 'day'),
      isAdded: pluckIntegers(exceptions, 'isAdded'),
    },
  };
}

function buildShapeTable(shapes, shapeIds) {
  const pointOffsets = new Int32Array(shapeIds.length + 1);
  const scaledLats = new GrowableColumn(shapes.scaledLats.length);
  const scaledLons = new GrowableColumn(shapes.scaledLats.length);
  for (const [shapeIndex, shapeId] of shapeIds.entries()) {
    for (const { lat, lon } of getShapePoints(shapes, shapeId)) {
      scaledLats.push(Math.round(lat * SHAPE_COORDINATE_SCALE));
      scaledLons.push(Math.round(lon * SHAPE_COORDINATE_SCALE));
    }
    pointOffsets[shapeIndex + 1] = scaledLats.length;
  }
  return { pointOffsets, scaledLats: scaledLats.toArray(), scaledLons: scaledLons.toArray() };
}

function buildPatternRuns(pattern, trips) {
  const runs = pattern.trips
    .flatMap(({ id, runStarts }) => runStarts.map((start) => ({ tripIndex: trips.indexById.get(id), start })))
    .sort((first, second) => first.start - second.start);
  return { tripIndexes: pluckIntegers(runs, 'tripIndex'), startSeconds: pluckIntegers(runs, 'start') };
}

function buildPatternTables({ patterns, trips, shapes }, directionIndexes) {
  const indexByShapeId = new Map();
  const shapeIndexes = Int32Array.from(patterns, ({ shapeId }) => assignIndex(indexByShapeId, shapeId));
  const runsByPattern = patterns.map((pattern) => buildPatternRuns(pattern, trips));
  return {
    patterns: {
      routeIndexes: pluckIntegers(patterns, 'routeIndex'),
      directionIds: pluckIntegers(patterns, 'directionId'),
      directionIndexes,
      shapeIndexes,
      callOffsets: buildOffsets(pluckValues(patterns, 'stopIndexes')),
      runOffsets: buildOffsets(pluckValues(runsByPattern, 'tripIndexes')),
    },
    calls: {
      stopIndexes: concatenateIntegers(pluckValues(patterns, 'stopIndexes')),
      flags: concatenateIntegers(pluckValues(patterns, 'flags')),
      shapeOffsetsMetres: concatenateIntegers(patterns.map(({ offsetsMetres }) => offsetsMetres.map(Math.round))),
    },
    runs: concatenateBlocks(runsByPattern).table,
    shapes: buildShapeTable(shapes, [...indexByShapeId.keys()]),
  };
}

function buildTripTables(trips, stopHeadsigns) {
  const indexByHeadsign = new Map();
  const times = concatenateBlocks(pluckValues(trips, 'profile'));
  const labels = concatenateBlocks(pluckValues(trips, 'labels'));
  const tripHeadsignIndexes = Int32Array.from(trips, ({ headsign }) => assignIndex(indexByHeadsign, headsign));
  const headsignIndexes = labels.table.headsignIndexes.map((index) =>
    assignIndex(indexByHeadsign, stopHeadsigns[index]),
  );
  return {
    trips: {
      ids: pluckValues(trips, 'id'),
      patternIndexes: Int32Array.from(trips, ({ pattern }) => pattern.index),
      serviceIndexes: pluckIntegers(trips, 'serviceIndex'),
      timeOffsets: times.offsets,
      labelOffsets: labels.offsets,
      headsignIndexes: tripHeadsignIndexes,
      wheelchair: pluckIntegers(trips, 'wheelchair'),
      isHeadway: Int32Array.from(trips, ({ headways }) => headways.length > 0),
      hasExactTimes: Int32Array.from(trips, ({ headways }) => headways.every(({ isExact }) => isExact)),
    },
    times: times.table,
    labels: { sequences: labels.table.sequences, headsignIndexes },
    headsigns: { texts: [...indexByHeadsign.keys()] },
  };
}

export function buildTables({ stops, routes, services, shapes, trips, patterns, stopHeadsigns }) {
  const { directionIndexes, mainPatternIndexes } = deriveDirections(patterns, routes.list.length);
  return {
    stops: buildStopTable(stops.list, deriveTowards(stops.list, trips, patterns)),
    routes: buildRouteTable(routes.list, mainPatternIndexes),
    ...buildServiceTables(services.list),
    ...buildPatternTables({ patterns, trips, shapes }, directionIndexes),
    ...buildTripTables(trips.list, stopHeadsigns),
  };
}
