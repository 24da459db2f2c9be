import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Writes through a rename, so that another process never reads a partial file. Creates the parent directory. */
export function writeFileAtomically(filePath, data) {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(temporaryPath, data);
  renameSync(temporaryPath, filePath);
}
