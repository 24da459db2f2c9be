// Sea and land from `natural=coastline` ways, which have the land on their left. Positions are `[lon, lat]`.
import { polygonArea } from 'd3-polygon';
import { clipPolyline } from 'lineclip';
import { convertToPosition, getCompleteRuns, getNodes } from '../osm/geometry.js';
import { isClosed, joinWays } from '../osm/joinWays.js';

const EDGE_COUNT = 4;

/**
 * The nearest position on the perimeter of `bounds`, and its `offset`: 0 at the north-west corner, rising clockwise
 * by 1 for each edge. `distance` is negative for a position outside the bounds.
 */
function projectOntoPerimeter([lon, lat], [west, south, east, north]) {
  const eastFraction = (lon - west) / (east - west);
  const northFraction = (lat - south) / (north - south);
  const projections = [
    { distance: north - lat, position: [lon, north], offset: eastFraction },
    { distance: east - lon, position: [east, lat], offset: 2 - northFraction },
    { distance: lat - south, position: [lon, south], offset: 3 - eastFraction },
    { distance: lon - west, position: [west, lat], offset: 3 + northFraction },
  ];
  return projections.sort((first, second) => first.distance - second.distance)[0];
}

/** Clips an open coastline to `bounds`, as pieces that start and end on the perimeter. */
function clipCoastline(line, bounds) {
  return clipPolyline(line, bounds)
    .map((piece) => {
      const entry = projectOntoPerimeter(piece[0], bounds);
      const exit = projectOntoPerimeter(piece.at(-1), bounds);
      return {
        positions: [entry.position, ...piece, exit.position],
        entryOffset: entry.offset,
        exitOffset: exit.offset,
      };
    })
    .filter(({ entryOffset, exitOffset }) => entryOffset !== exitOffset);
}

const getClockwiseSpan = (fromOffset, toOffset) => (toOffset - fromOffset + EDGE_COUNT) % EDGE_COUNT;

function getCornersBetween(fromOffset, toOffset, [west, south, east, north]) {
  const corners = [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
  const endOffset = fromOffset + getClockwiseSpan(fromOffset, toOffset);
  const passedCorners = [];
  for (let offset = Math.floor(fromOffset) + 1; offset <= endOffset; offset++) {
    passedCorners.push(corners[offset % EDGE_COUNT]);
  }
  return passedCorners;
}

function findNextPiece(pieces, { exitOffset }) {
  const getSpan = (piece) => getClockwiseSpan(exitOffset, piece.entryOffset);
  return pieces.reduce((nearest, piece) => (getSpan(piece) < getSpan(nearest) ? piece : nearest));
}

/** The sea is on the right of each piece, so its ring continues clockwise along the perimeter to the next piece. */
function closeSeaRings(pieces, bounds) {
  const unused = new Set(pieces);
  const rings = [];
  for (const firstPiece of unused) {
    const parts = [];
    let piece = firstPiece;
    while (unused.delete(piece)) {
      const nextPiece = findNextPiece(pieces, piece);
      parts.push(piece.positions, getCornersBetween(piece.exitOffset, nextPiece.entryOffset, bounds));
      piece = nextPiece;
    }
    rings.push([...parts.flat(), firstPiece.positions[0]]);
  }
  return rings;
}

/**
 * Returns `{ seaRings, islandRings, isSurroundedBySea }`. Islands are drawn over the sea rings. A region of islands
 * alone has no sea ring: it is surrounded by sea, which is then the map's background.
 */
export function assembleCoast(osm, bounds) {
  const runs = [...osm.ways.values()]
    .filter(({ tags }) => tags.natural === 'coastline')
    .flatMap(({ refs }) => getCompleteRuns(osm, refs));
  const chains = joinWays(runs, { keepsDirection: true });
  const getPositions = (refs) => getNodes(osm, refs).map(convertToPosition);

  const pieces = chains.filter((refs) => !isClosed(refs)).flatMap((refs) => clipCoastline(getPositions(refs), bounds));
  const closedRings = chains.filter(isClosed).map(getPositions);
  // d3's y axis points down, so a ring that is anticlockwise on the map has a negative area.
  const islandRings = closedRings.filter((ring) => polygonArea(ring) < 0);
  const enclosedSeaRings = closedRings.filter((ring) => polygonArea(ring) > 0);
  return {
    seaRings: [...closeSeaRings(pieces, bounds), ...enclosedSeaRings],
    islandRings,
    isSurroundedBySea: pieces.length === 0 && islandRings.length > 0,
  };
}
