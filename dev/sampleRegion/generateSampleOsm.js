import { randomLcg } from 'd3-random';
import { addAirport, createAirfield } from './airport.js';
import { addTownBlocks } from './blocks.js';
import { addBusRoutes } from './busRoutes.js';
import { addCountryside } from './countryside.js';
import { addHarbours, createManoelIslandLanes, createPiers } from './harbours.js';
import { addLand, createLand } from './land.js';
import { createOsmBuilder } from './osmBuilder.js';
import { createStreetNetwork } from './streets.js';
import { addCouncils, addTowns } from './towns.js';
import { TERMINUS_AREA } from './valletta.js';

const SEED = 1566;

/**
 * Generates the sample region in the form that `readOsmExtract` returns: Malta's real coast and towns, with invented
 * streets, buildings, stops, routes and hotels. Every call gives the same result.
 */
export function generateSampleOsm() {
  const random = randomLcg(SEED);
  const land = createLand();
  const airfield = createAirfield();
  const piersByTerminal = createPiers(land);
  const offshoreStreets = [...piersByTerminal.values(), ...createManoelIslandLanes(land)];
  const network = createStreetNetwork({ land, airfield, offshoreStreets }, random);

  const builder = createOsmBuilder();
  addHarbours(builder, piersByTerminal);
  const wayIdsByEdge = new Map(network.edges.map((edge) => [edge, builder.addLine(edge.line, edge.tags)]));
  addBusRoutes(builder, wayIdsByEdge, random);
  addLand(builder, land);
  addTowns(builder);
  addCouncils(builder);
  addAirport(builder, airfield);
  builder.addArea(TERMINUS_AREA, { amenity: 'bus_station' });
  addTownBlocks(builder, network, random);
  addCountryside(builder, { ...land, builtUpRings: [airfield, ...network.urbanDistricts] }, random);
  return builder.osm;
}
