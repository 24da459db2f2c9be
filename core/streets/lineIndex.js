// Line geometry under a sparse spatial grid. A line is decoded on first use, so loading touches no coordinates.
import Pbf from 'pbf';
import { getBounds } from '../geo/bounds.js';
import { measureLine } from '../geo/line.js';
import { getOrCreate } from '../gtfs/collections.js';

const UNITS_PER_DEGREE = 1e6;
const CELLS_PER_DEGREE = 1000;
const CELLS_PER_ROW = 360 * CELLS_PER_DEGREE + 1;

/** Rounds `point` to the stored precision. */
export function quantisePoint({ lat, lon }) {
  return {
    lat: Math.round(lat * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
    lon: Math.round(lon * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
  };
}

function getCellKey(row, column) {
  return row * CELLS_PER_ROW + column;
}

function visitCells([west, south, east, north], visitCell) {
  for (let row = Math.floor(south * CELLS_PER_DEGREE); row <= north * CELLS_PER_DEGREE; row++) {
    for (let column = Math.floor(west * CELLS_PER_DEGREE); column <= east * CELLS_PER_DEGREE; column++) {
      visitCell(row, column);
    }
  }
}

function encodeGeometry(lines) {
  const pbf = new Pbf();
  const geometryOffsets = [0];
  for (const points of lines) {
    let previous = { lat: 0, lon: 0 };
    for (const point of points) {
      pbf.writeSVarint(Math.round((point.lat - previous.lat) * UNITS_PER_DEGREE));
      pbf.writeSVarint(Math.round((point.lon - previous.lon) * UNITS_PER_DEGREE));
      previous = point;
    }
    geometryOffsets.push(pbf.pos);
  }
  return { geometry: pbf.finish(), geometryOffsets };
}

function encodeGrid(lines) {
  const cellsByKey = new Map();
  lines.forEach((points, lineIndex) => {
    for (let index = 1; index < points.length; index++) {
      visitCells(getBounds([points[index - 1], points[index]]), (row, column) => {
        const key = getCellKey(row, column);
        if (!cellsByKey.has(key)) cellsByKey.set(key, { key, row, column, lineIndexes: new Set() });
        cellsByKey.get(key).lineIndexes.add(lineIndex);
      });
    }
  });

  const cells = [...cellsByKey.values()].sort((first, second) => first.key - second.key);
  const cellOffsets = [0];
  const cellLineIndexes = [];
  for (const cell of cells) {
    cellLineIndexes.push(...cell.lineIndexes);
    cellOffsets.push(cellLineIndexes.length);
  }
  return {
    cellRows: cells.map((cell) => cell.row),
    cellColumns: cells.map((cell) => cell.column),
    cellOffsets,
    cellLineIndexes,
  };
}

/** Returns the stored columns for `lines`, each an array of quantised points. */
export function encodeLineIndex(lines) {
  return { ...encodeGeometry(lines), ...encodeGrid(lines) };
}

export function loadLineIndex({ geometry, geometryOffsets, cellRows, cellColumns, cellOffsets, cellLineIndexes }) {
  const cellIndexByKey = new Map();
  cellRows.forEach((row, cellIndex) => cellIndexByKey.set(getCellKey(row, cellColumns[cellIndex]), cellIndex));
  return {
    reader: new Pbf(geometry),
    geometryOffsets,
    cellIndexByKey,
    cellOffsets,
    cellLineIndexes,
    decodedLines: new Map(),
    // Four entries a line: west, south, east and north in stored units. Each line's are decoded on first use.
    lineBounds: new Int32Array(4 * geometryOffsets.length),
    hasBounds: new Uint8Array(geometryOffsets.length),
  };
}

/** Calls `visitPoint(latUnits, lonUnits)` for each point of line `lineIndex`. */
function visitPoints({ reader, geometryOffsets }, lineIndex, visitPoint) {
  const endOffset = geometryOffsets[lineIndex + 1];
  let latUnits = 0;
  let lonUnits = 0;
  reader.pos = geometryOffsets[lineIndex];
  while (reader.pos < endOffset) {
    latUnits += reader.readSVarint();
    lonUnits += reader.readSVarint();
    visitPoint(latUnits, lonUnits);
  }
}

export function decodeLinePoints(lines, lineIndex) {
  const points = [];
  visitPoints(lines, lineIndex, (latUnits, lonUnits) => {
    points.push({ lat: latUnits / UNITS_PER_DEGREE, lon: lonUnits / UNITS_PER_DEGREE });
  });
  return points;
}

/** Returns line `lineIndex` as a measured line (see geo/line.js). */
export function getLine(lines, lineIndex) {
  return getOrCreate(lines.decodedLines, lineIndex, () => measureLine(decodeLinePoints(lines, lineIndex)));
}

function decodeBounds(lines, lineIndex) {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  visitPoints(lines, lineIndex, (latUnits, lonUnits) => {
    if (lonUnits < west) west = lonUnits;
    if (latUnits < south) south = latUnits;
    if (lonUnits > east) east = lonUnits;
    if (latUnits > north) north = latUnits;
  });
  lines.lineBounds.set([west, south, east, north], 4 * lineIndex);
  lines.hasBounds[lineIndex] = 1;
}

function overlapsBounds(lines, lineIndex, bounds) {
  if (!lines.hasBounds[lineIndex]) decodeBounds(lines, lineIndex);
  const { lineBounds } = lines;
  const offset = 4 * lineIndex;
  return (
    lineBounds[offset] / UNITS_PER_DEGREE <= bounds[2] &&
    lineBounds[offset + 1] / UNITS_PER_DEGREE <= bounds[3] &&
    lineBounds[offset + 2] / UNITS_PER_DEGREE >= bounds[0] &&
    lineBounds[offset + 3] / UNITS_PER_DEGREE >= bounds[1]
  );
}

/** Returns the indexes, from `minLineIndex` on, of all lines that intersect `bounds`, and of some that pass nearby. */
export function findLineIndexes(lines, bounds, minLineIndex = 0) {
  const { cellIndexByKey, cellOffsets, cellLineIndexes } = lines;
  const lineIndexes = new Set();
  visitCells(bounds, (row, column) => {
    const cellIndex = cellIndexByKey.get(getCellKey(row, column));
    if (cellIndex === undefined) return;
    const endOffset = cellOffsets[cellIndex + 1];
    for (let offset = cellOffsets[cellIndex]; offset < endOffset; offset++) {
      const lineIndex = cellLineIndexes[offset];
      if (lineIndex >= minLineIndex && overlapsBounds(lines, lineIndex, bounds)) lineIndexes.add(lineIndex);
    }
  });
  return Array.from(lineIndexes);
}
