// Joins the timetable that is ending with the one that follows it, so that both are searched around the changeover.
// The incoming rows are appended to the outgoing tables. Only stops and routes are shared between the two.
import { getOrCreate } from '../gtfs/collections.js';
import { decodeTimetable, encodeTimetable } from './format.js';

// Marks an incoming stop or route whose id denotes another one in the outgoing timetable.
const REUSED_ID_SUFFIX = '~next';

const createShift = (count) => (index) => (index < 0 ? index : index + count);
const createLookup = (indexes) => (index) => (index < 0 ? index : indexes[index]);

function mapColumns(table, convertColumn) {
  return Object.fromEntries(Object.entries(table).map(([name, values]) => [name, convertColumn(values, name)]));
}

function filterRows(table, isKept) {
  return mapColumns(table, (values) => values.filter((_, index) => isKept(index)));
}

/** `converters` has a function for each column of `addedTable` whose values change. */
function appendRows(table, addedTable, converters = {}) {
  return mapColumns(table, (values, name) => {
    const joinedValues = Array.from(values).concat(Array.from(addedTable[name], converters[name]));
    return values instanceof Int32Array ? Int32Array.from(joinedValues) : joinedValues;
  });
}

/** The keys that identify a stop across feeds, most reliable first. Operators renumber, rename and move stops. */
function listStopKeys({ ids, names, isStation, scaledLats, scaledLons }, index) {
  const [id, name] = [ids[index], names[index]];
  const site = [scaledLats[index], scaledLons[index], isStation[index]];
  return [
    { id, site },
    { name, site },
    { id, name },
  ].map((key) => JSON.stringify(key));
}

function listRouteKeys({ ids, agencyIds, shortNames, longNames }, index) {
  return [
    { id: ids[index], name: shortNames[index] || longNames[index] },
    { agencyId: agencyIds[index], names: [shortNames[index], longNames[index]] },
  ].map((key) => JSON.stringify(key));
}

/** Returns the `addedRows` of `incomingTable` that match no outgoing row, and `convertIndex` into the joined table. */
function matchRows(outgoingTable, incomingTable, listKeys) {
  const outgoingIds = new Set(outgoingTable.ids);
  const indexByKey = new Map(
    outgoingTable.ids.flatMap((_, index) => listKeys(outgoingTable, index).map((key) => [key, index])),
  );
  let rowCount = outgoingIds.size;
  const indexes = incomingTable.ids.map((_, index) => {
    const sharedKey = listKeys(incomingTable, index).find((key) => indexByKey.has(key));
    return indexByKey.get(sharedKey) ?? rowCount++;
  });
  const addedRows = filterRows(incomingTable, (index) => indexes[index] >= outgoingIds.size);
  addedRows.ids = addedRows.ids.map((id) => (outgoingIds.has(id) ? id + REUSED_ID_SUFFIX : id));
  return { addedRows, convertIndex: createLookup(indexes) };
}

/** A shared route keeps its outgoing directions, and gains those that only the incoming timetable has. */
function joinRoutes(outgoing, incoming, addedRows, convert) {
  const routes = appendRows(outgoing.routes, addedRows, { mainPatternIndexes: () => [] });
  incoming.routes.mainPatternIndexes.forEach((patternIndexes, routeIndex) => {
    const joinedIndexes = routes.mainPatternIndexes[convert.route(routeIndex)];
    joinedIndexes.push(...patternIndexes.slice(joinedIndexes.length).map(convert.pattern));
  });
  return routes;
}

/** The outgoing services end on the day before `changeoverDay`. */
function joinServiceTables({ services, serviceExceptions }, incoming, changeoverDay, convert) {
  const endDays = services.endDays.map((day) => Math.min(day, changeoverDay - 1));
  const earlierExceptions = filterRows(serviceExceptions, (index) => serviceExceptions.days[index] < changeoverDay);
  return {
    services: appendRows({ ...services, endDays }, incoming.services),
    serviceExceptions: appendRows(earlierExceptions, incoming.serviceExceptions, { serviceIndexes: convert.service }),
  };
}

/** A column of range offsets ends with a total, which replaces the leading 0 of the incoming column. */
function joinPatternTables(outgoing, { patterns, calls, shapes }, convert) {
  return {
    patterns: appendRows(
      outgoing.patterns,
      { ...patterns, callOffsets: patterns.callOffsets.slice(1), runOffsets: patterns.runOffsets.slice(1) },
      {
        routeIndexes: convert.route,
        shapeIndexes: createShift(outgoing.shapes.pointOffsets.length - 1),
        callOffsets: createShift(outgoing.calls.stopIndexes.length),
        runOffsets: createShift(outgoing.runs.tripIndexes.length),
      },
    ),
    calls: appendRows(outgoing.calls, calls, { stopIndexes: convert.stop }),
    shapes: appendRows(
      outgoing.shapes,
      { ...shapes, pointOffsets: shapes.pointOffsets.slice(1) },
      { pointOffsets: createShift(outgoing.shapes.scaledLats.length) },
    ),
  };
}

function joinTripTables(outgoing, incoming, convert) {
  const convertHeadsign = createShift(outgoing.headsigns.texts.length);
  return {
    trips: appendRows(outgoing.trips, incoming.trips, {
      patternIndexes: convert.pattern,
      serviceIndexes: convert.service,
      timeOffsets: createShift(outgoing.times.arrivalSeconds.length),
      labelOffsets: createShift(outgoing.labels.sequences.length),
      headsignIndexes: convertHeadsign,
    }),
    runs: appendRows(outgoing.runs, incoming.runs, { tripIndexes: convert.trip }),
    times: appendRows(outgoing.times, incoming.times),
    labels: appendRows(outgoing.labels, incoming.labels, { headsignIndexes: convertHeadsign }),
    headsigns: appendRows(outgoing.headsigns, incoming.headsigns),
  };
}

function convertTransfer(transfer, convert) {
  return {
    ...transfer,
    fromStopIndex: convert.stop(transfer.fromStopIndex),
    toStopIndex: convert.stop(transfer.toStopIndex),
    fromRouteIndex: convert.route(transfer.fromRouteIndex),
    toRouteIndex: convert.route(transfer.toRouteIndex),
    fromTripIndex: convert.trip(transfer.fromTripIndex),
    toTripIndex: convert.trip(transfer.toTripIndex),
  };
}

/** A key with two different translations may denote two records, so it gets neither. */
function joinTranslations(outgoingTranslations, incomingTranslations) {
  const dictionaryByLanguage = new Map(outgoingTranslations.map(([language, entries]) => [language, new Map(entries)]));
  for (const [language, entries] of incomingTranslations) {
    const dictionary = getOrCreate(dictionaryByLanguage, language, () => new Map());
    for (const [key, text] of entries) {
      if (getOrCreate(dictionary, key, () => text) !== text) dictionary.delete(key);
    }
  }
  return [...dictionaryByLanguage].map(([language, dictionary]) => [language, [...dictionary]]);
}

function joinProperties(outgoing, incoming, convert) {
  return {
    ...outgoing,
    firstDay: Math.min(outgoing.firstDay, incoming.firstDay),
    lastDay: incoming.lastDay,
    timeZone: incoming.timeZone,
    transfers: outgoing.transfers.concat(incoming.transfers.map((transfer) => convertTransfer(transfer, convert))),
    translations: joinTranslations(outgoing.translations, incoming.translations),
  };
}

/**
 * Returns a stored timetable with the runs of `incomingBytes` from its first service day, and those of `outgoingBytes`
 * on the days before. A trip id may occur once from each, on different days.
 */
export function joinTimetables(outgoingBytes, incomingBytes) {
  const { tables: outgoing, properties: outgoingProperties } = decodeTimetable(outgoingBytes);
  const { tables: incoming, properties: incomingProperties } = decodeTimetable(incomingBytes);
  const stops = matchRows(outgoing.stops, incoming.stops, listStopKeys);
  const routes = matchRows(outgoing.routes, incoming.routes, listRouteKeys);
  const convert = {
    stop: stops.convertIndex,
    route: routes.convertIndex,
    pattern: createShift(outgoing.patterns.routeIndexes.length),
    trip: createShift(outgoing.trips.ids.length),
    service: createShift(outgoing.services.startDays.length),
  };
  const tables = {
    stops: appendRows(outgoing.stops, stops.addedRows, {
      parentIndexes: convert.stop,
      towardsTripIndexes: convert.trip,
      towardsStopIndexes: convert.stop,
    }),
    routes: joinRoutes(outgoing, incoming, routes.addedRows, convert),
    ...joinServiceTables(outgoing, incoming, incomingProperties.firstDay, convert),
    ...joinPatternTables(outgoing, incoming, convert),
    ...joinTripTables(outgoing, incoming, convert),
  };
  return encodeTimetable({ properties: joinProperties(outgoingProperties, incomingProperties, convert), tables });
}
