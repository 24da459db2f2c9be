import { csvFormat, csvFormatBody } from 'd3-dsv';
import { zipSync } from 'fflate';
import { ROW_LISTERS } from './tables.js';

// A fixed modification time makes the archive, and so its ETag, depend only on the network.
const ZIP_OPTIONS = { level: 1, mtime: '2026-01-01T12:00:00' };

function encodeTable(rowBatches) {
  const chunks = [];
  for (const rows of rowBatches) {
    const text = chunks.length === 0 ? csvFormat(rows) : csvFormatBody(rows, Object.keys(rows[0]));
    chunks.push(Buffer.from(`${text}\n`));
  }
  return Buffer.concat(chunks);
}

export function buildGtfsZip(network) {
  const files = Object.entries(ROW_LISTERS).map(([fileName, listRows]) => [fileName, encodeTable(listRows(network))]);
  return zipSync(Object.fromEntries(files), ZIP_OPTIONS);
}
