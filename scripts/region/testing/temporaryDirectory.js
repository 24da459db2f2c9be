import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Creates a directory that is removed after the test of `context`. Returns a function that resolves paths in it. */
export function createTemporaryDirectory(context) {
  const directory = mkdtempSync(path.join(tmpdir(), 'waslet-region-'));
  context.after(() => rmSync(directory, { recursive: true }));
  return (relativePath) => path.join(directory, relativePath);
}
