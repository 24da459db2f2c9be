import { getDistanceMetres } from '@waslet/core/geo/distance.js';
import { findMinimum } from '../collections.js';
import { getRandomFraction, getRandomInteger } from '../random.js';

const INACCESSIBLE_PROBABILITY = 0.04;
const STATION_RADIUS_METRES = 300;

/** Matches "Valletta A5", "Buġibba Bay 6" and "Bay C1". */
const BAY_SUFFIX = /(?:^|\s)(?:Bay ([A-Z]?\d+)|([A-Z]\d+))\b.*$/;

/** Matches the town that mappers put before some names, as in "Il-Mosta - Rotunda". The app shows the locality itself. */
const TOWN_PREFIX = /^.+? - (?=\p{L}{2})/u;

function getPlatformCode(tags) {
  const match = BAY_SUFFIX.exec(tags.name);
  return tags.local_ref ?? match?.[1] ?? match?.[2] ?? null;
}

/** Maps node ids to unique codes. A node keeps its `ref` unless an earlier node has the same one. */
function assignCodes(nodes) {
  const nodeByCode = new Map();
  for (const node of nodes) {
    if (/^\d+$/.test(node.tags.ref) && !nodeByCode.has(node.tags.ref)) nodeByCode.set(node.tags.ref, node);
  }
  for (const node of nodes) {
    if (nodeByCode.get(node.tags.ref) === node) continue;
    let number = getRandomInteger(`code/${node.id}`, 7000, 9900);
    while (nodeByCode.has(String(number))) number++;
    nodeByCode.set(String(number), node);
  }
  return new Map([...nodeByCode].map(([code, node]) => [node.id, code]));
}

function createStop({ id, lat, lon, tags }, code, isTerminus) {
  const platformCode = getPlatformCode(tags);
  const isRoadside = !isTerminus && platformCode === null;
  const hasHighKerb = isRoadside && getRandomFraction(`kerb/${id}`) < INACCESSIBLE_PROBABILITY;
  const isAccessible = tags.wheelchair ? tags.wheelchair !== 'no' : !hasHighKerb;
  const name = tags.name.replace(TOWN_PREFIX, '');
  return { id: code, code, name, lat, lon, platformCode, stationId: null, isAccessible };
}

function clusterBays(bays) {
  const clusters = [];
  for (const bay of bays) {
    const cluster = clusters.find(([first]) => getDistanceMetres(first, bay) < STATION_RADIUS_METRES);
    if (cluster) cluster.push(bay);
    else clusters.push([bay]);
  }
  return clusters.filter((cluster) => cluster.length > 1);
}

/** Creates the station of `bays` and links them to it. A bay named only "Bay C1" also gets the station's name. */
function createStation(bays) {
  const getStationName = (bay) => bay.name.replace(BAY_SUFFIX, '');
  const getMean = (key) => bays.reduce((sum, bay) => sum + bay[key], 0) / bays.length;
  const name = findMinimum(bays.map(getStationName).filter(Boolean), ({ length }) => length) ?? 'Bus Station';
  const station = { id: `station-${bays[0].id}`, name, lat: getMean('lat'), lon: getMean('lon') };
  for (const bay of bays) {
    bay.stationId = station.id;
    if (!getStationName(bay)) bay.name = `${name} ${bay.platformCode}`;
  }
  return station;
}

/** Returns `{ stopByNodeId, stations }` for the stops that `lines` call at. */
export function buildStops(lines) {
  const nodeById = new Map(lines.flatMap(({ calls }) => calls.map(({ stop }) => [stop.id, stop])));
  const terminusIds = new Set(lines.flatMap(({ calls }) => [calls[0].stop.id, calls.at(-1).stop.id]));
  const codeByNodeId = assignCodes([...nodeById.values()]);
  const stopByNodeId = new Map(
    [...nodeById].map(([id, node]) => [id, createStop(node, codeByNodeId.get(id), terminusIds.has(id))]),
  );
  const bays = [...stopByNodeId.values()].filter(({ platformCode }) => platformCode !== null);
  return { stopByNodeId, stations: clusterBays(bays).map(createStation) };
}
