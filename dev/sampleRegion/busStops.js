// A site is where a pair of stops faces each other across a road: `{ point, angle, name }` on an edge.
import { BLOCK_LANDMARKS } from './blocks.js';
import { reversePath } from './busPaths.js';
import { findNearest, getDistance, getLength, getPositionAlong } from './geometry/plane.js';
import { createStopNamer } from './naming.js';
import { findNearestTown, isInTown } from './towns.js';
import { TERMINUS_BAYS } from './valletta.js';
import { POINTS_BY_NAME } from './waypoints.js';

const URBAN_SPACING_METRES = 240;
const RURAL_SPACING_METRES = 480;
const MIN_EDGE_METRES = 30;
const TERMINAL_OFFSET_METRES = 40;
const MAX_NAMESAKE_METRES = 280;

const canHoldStop = (edge) => edge.tags.highway !== 'service' && getLength(edge.line) > MIN_EDGE_METRES;

/** The site at which a route that starts with `path` begins, as an `[edge, site]` entry. */
function createTerminalSite(path, name) {
  const { edge, isForward } = path.find((step) => canHoldStop(step.edge));
  const fraction = Math.min(0.5, TERMINAL_OFFSET_METRES / getLength(edge.line));
  return [edge, { ...getPositionAlong(edge.line, isForward ? fraction : 1 - fraction), name }];
}

function placeSites(routes) {
  const sitesByEdge = new Map([
    ...routes.filter(({ bay }) => !bay).map(({ path, from }) => createTerminalSite(path, from)),
    ...routes.map(({ path, to }) => createTerminalSite(reversePath(path), to)),
  ]);
  const edges = routes.flatMap(({ path }) => path.map(({ edge }) => edge));
  for (const edge of new Set(edges.filter(canHoldStop))) {
    const site = getPositionAlong(edge.line, 0.5);
    const nearestSite = findNearest([...sitesByEdge.values(), ...TERMINUS_BAYS], site.point);
    const spacingMetres = isInTown(site.point) ? URBAN_SPACING_METRES : RURAL_SPACING_METRES;
    if (!sitesByEdge.has(edge) && getDistance(nearestSite.point, site.point) > spacingMetres)
      sitesByEdge.set(edge, site);
  }
  return sitesByEdge;
}

/** Names the site nearest to each landmark, town centre and waypoint after it. The terminus alone is "Valletta". */
function nameSitesAfterPlaces(sites) {
  const landmarks = BLOCK_LANDMARKS.filter(({ stopName }) => stopName).map(({ stopName, point }) => [stopName, point]);
  for (const [name, point] of [...POINTS_BY_NAME, ...landmarks]) {
    if (name === 'Valletta' || sites.some((site) => site.name === name)) continue;
    const unnamedSites = sites.filter((site) => !site.name);
    const nearestSite = findNearest(unnamedSites, point);
    if (getDistance(nearestSite.point, point) < MAX_NAMESAKE_METRES) nearestSite.name = name;
  }
}

/** As in Malta, a name recurs across the islands, but not within one town or one route. */
function nameRemainingSites(sitesByEdge, routes, random) {
  const getStopName = createStopNamer(random);
  const sites = [...sitesByEdge.values()];
  const townsBySite = new Map(sites.map((site) => [site, findNearestTown(site.point)]));
  const sitesByRoute = routes.map(({ path }) => path.flatMap(({ edge }) => sitesByEdge.get(edge) ?? []));
  for (const site of sites.filter(({ name }) => !name)) {
    const townSites = sites.filter((other) => townsBySite.get(other) === townsBySite.get(site));
    const routeSites = sitesByRoute.filter((servedSites) => servedSites.includes(site)).flat();
    site.name = getStopName(new Set([...townSites, ...routeSites].map(({ name }) => name)));
  }
}

/** Returns a Map from edge to named site, for the routes of `findBusPaths`. */
export function createStopSites(routes, random) {
  const sitesByEdge = placeSites(routes);
  nameSitesAfterPlaces([...sitesByEdge.values()]);
  nameRemainingSites(sitesByEdge, routes, random);
  return sitesByEdge;
}
