import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { loadPlaces } from '@waslet/core/places/loadPlaces.js';
import { loadStreetGraph } from '@waslet/core/streets/loadStreetGraph.js';

/** Returns `{ streets, places }` from a built region. Both are null for a region that was built without an extract. */
export function readRegion(regionDirectory) {
  function loadFile(fileName, load) {
    const filePath = path.join(regionDirectory, fileName);
    return existsSync(filePath) ? load(readFileSync(filePath)) : null;
  }
  return { streets: loadFile('streets.pbf', loadStreetGraph), places: loadFile('places.pbf', loadPlaces) };
}
