// A square is mapped as its outline, but pedestrians walk straight across it.
import { isInsideRings } from '../places/rings.js';
import { countCrossings } from './segments.js';

function isChordInside(from, to, outline) {
  const midpoint = { lat: (from.lat + to.lat) / 2, lon: (from.lon + to.lon) / 2 };
  return countCrossings(from, to, outline) === 0 && isInsideRings([outline], midpoint);
}

/** Returns a path between each two entrances of a square that can see each other. A path is `{ tags, nodes }`. */
export function listSquareChords(paths, junctionIds) {
  const squares = paths.filter(({ tags, nodes }) => tags.area === 'yes' && nodes[0] === nodes[nodes.length - 1]);
  return squares.flatMap(({ tags, nodes: outline }) => {
    const entrances = outline.slice(1).filter((node) => junctionIds.has(node.id));
    return entrances.flatMap((from, index) =>
      entrances
        .slice(index + 1)
        .filter((to) => isChordInside(from, to, outline))
        .map((to) => ({ tags, nodes: [from, to] })),
    );
  });
}
