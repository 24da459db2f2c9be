// Line geometry under a sparse spatial grid. A line is decoded on first use, so loading touches no coordinates.
import Pbf from 'pbf';
import { getBounds } from '../geo/bounds.js';
import { measureLine } from '../geo/line.js';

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
  };
}

function decodeLine({ reader, geometryOffsets }, lineIndex) {
  const points = [];
  let latUnits = 0;
  let lonUnits = 0;
  reader.pos = geometryOffsets[lineIndex];
  while (reader.pos < geometryOffsets[lineIndex + 1]) {
    latUnits += reader.readSVarint();
    lonUnits += reader.readSVarint();
    points.push({ lat: latUnits / UNITS_PER_DEGREE, lon: lonUnits / UNITS_PER_DEGREE });
  }
  return measureLine(points);
}

/** Returns line `lineIndex` as a measured line (see geo/line.js). */
export function getLine(lines, lineIndex) {
  if (!lines.decodedLines.has(lineIndex)) lines.decodedLines.set(lineIndex, decodeLine(lines, lineIndex));
  return lines.decodedLines.get(lineIndex);
}

/** Returns the indexes of all lines that intersect `bounds`, and of some that pass nearby. */
export function findLineIndexes({ cellIndexByKey, cellOffsets, cellLineIndexes }, bounds) {
  const lineIndexes = new Set();
  visitCells(bounds, (row, column) => {
    const cellIndex = cellIndexByKey.get(getCellKey(row, column));
    if (cellIndex === undefined) return;
    for (let offset = cellOffsets[cellIndex]; offset < cellOffsets[cellIndex + 1]; offset++) {
      lineIndexes.add(cellLineIndexes[offset]);
    }
  });
  return Array.from(lineIndexes);
}
