// A site is where a pair of stops faces each other across a road: `{ point, angle, name }` at the middle of an edge.
import { BLOCK_LANDMARKS } from './blocks.js';
import { findNearest, getDistance, getLength, getPositionAlong } from './geometry/plane.js';
import { createStopNamer } from './naming.js';
import { findNearestTown, isInTown } from './towns.js';
import { POINTS_BY_NAME } from './waypoints.js';

const URBAN_SPACING_METRES = 240;
const RURAL_SPACING_METRES = 480;
const MIN_EDGE_METRES = 30;
const MAX_NAMESAKE_METRES = 280;

const canHoldStop = (edge) => edge.tags.highway !== 'service' && getLength(edge.line) > MIN_EDGE_METRES;

function placeSites(routes) {
  const sitesByEdge = new Map();
  const edgesByRoute = routes.map(({ path }) => path.map(({ edge }) => edge).filter(canHoldStop));
  routes.forEach(({ from, to, bay }, index) => {
    const [firstEdge, lastEdge] = [edgesByRoute[index][0], edgesByRoute[index].at(-1)];
    if (!bay) sitesByEdge.set(firstEdge, { ...getPositionAlong(firstEdge.line, 0.5), name: from });
    sitesByEdge.set(lastEdge, { ...getPositionAlong(lastEdge.line, 0.5), name: to });
  });
  for (const edge of new Set(edgesByRoute.flat())) {
    const site = getPositionAlong(edge.line, 0.5);
    const nearestSite = findNearest([...sitesByEdge.values()], site.point);
    const spacingMetres = isInTown(site.point) ? URBAN_SPACING_METRES : RURAL_SPACING_METRES;
    if (getDistance(nearestSite.point, site.point) > spacingMetres) sitesByEdge.set(edge, site);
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
