import { SHAPE_COORDINATE_SCALE } from '../timetable/format.js';
import { getGroup, groupIndexesByKey } from '../timetable/groups.js';
import { estimateRowCount, readTable } from './archive.js';
import { assignIndex, GrowableColumn } from './collections.js';

/** Reads shapes.txt into typed arrays, with coordinates at the stored precision, for `getShapePoints`. */
export function readShapes(archive, issueLog) {
  const indexById = new Map();
  const capacity = estimateRowCount(archive, 'shapes.txt');
  const shapeIndexes = new GrowableColumn(capacity);
  const sequences = new GrowableColumn(capacity, Float64Array);
  const scaledLats = new GrowableColumn(capacity);
  const scaledLons = new GrowableColumn(capacity);
  readTable(archive, 'shapes.txt', ['shape_id', 'shape_pt_lat', 'shape_pt_lon', 'shape_pt_sequence'], (row) => {
    // Exporters write a blank or 0, 0 for a point that they lack.
    if (!row.parseNumber('shape_pt_lat') && !row.parseNumber('shape_pt_lon')) {
      issueLog.addRowIssue('shape_point_without_position', row, 'shape_id');
      return;
    }
    const { lat, lon } = row.getPoint('shape_pt_lat', 'shape_pt_lon');
    shapeIndexes.push(assignIndex(indexById, row.getRequiredText('shape_id')));
    sequences.push(row.getNumber('shape_pt_sequence'));
    scaledLats.push(Math.round(lat * SHAPE_COORDINATE_SCALE));
    scaledLons.push(Math.round(lon * SHAPE_COORDINATE_SCALE));
  });
  return {
    indexById,
    rowsByShape: groupIndexesByKey(shapeIndexes.toArray(), indexById.size),
    sequences: sequences.toArray(),
    scaledLats: scaledLats.toArray(),
    scaledLons: scaledLons.toArray(),
  };
}

/** The points of a shape in order, without consecutive duplicates; none for an unknown `shapeId`. */
export function getShapePoints({ indexById, rowsByShape, sequences, scaledLats, scaledLons }, shapeId) {
  if (!indexById.has(shapeId)) return [];
  const rows = [...getGroup(rowsByShape, indexById.get(shapeId))];
  return rows
    .sort((first, second) => sequences[first] - sequences[second])
    .map((row) => ({ lat: scaledLats[row] / SHAPE_COORDINATE_SCALE, lon: scaledLons[row] / SHAPE_COORDINATE_SCALE }))
    .filter(
      ({ lat, lon }, index, points) => index === 0 || lat !== points[index - 1].lat || lon !== points[index - 1].lon,
    );
}
