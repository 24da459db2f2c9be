import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, utimesSync } from 'node:fs';
import path from 'node:path';
import { writeFileAtomically } from './files.js';
import { CACHE_DIRECTORY, resolveProjectPath } from './paths.js';

const LOCKFILE_PATH = resolveProjectPath('package-lock.json');
const MAX_UNUSED_MS = 7 * 24 * 60 * 60_000;

/** `inputPath` itself when it is a file, else the files below it in a stable order, without tests and fixtures. */
function listInputFiles(inputPath) {
  if (!statSync(inputPath).isDirectory()) return [inputPath];
  return readdirSync(inputPath)
    .filter((name) => name !== 'testing' && !name.endsWith('.test.js'))
    .sort()
    .flatMap((name) => listInputFiles(path.join(inputPath, name)));
}

function getCacheKey(inputPaths, variant) {
  const hash = createHash('sha256').update(variant);
  for (const filePath of [LOCKFILE_PATH, ...inputPaths].flatMap(listInputFiles)) {
    const content = readFileSync(filePath);
    hash.update(`:${content.length}:`).update(content);
  }
  return hash.digest('hex').slice(0, 20);
}

/** An entry is a directory whose modification time is that of its last use. */
function removeUnusedEntries(cacheDirectory) {
  for (const name of readdirSync(cacheDirectory)) {
    const entryDirectory = path.join(cacheDirectory, name);
    // Another process may be removing the same entry.
    const stats = statSync(entryDirectory, { throwIfNoEntry: false });
    if (stats && Date.now() - stats.mtimeMs > MAX_UNUSED_MS) rmSync(entryDirectory, { recursive: true, force: true });
  }
}

/**
 * Returns the path of a cached file, calling `createContent()` on a miss. The key covers `variant` (text or bytes),
 * the lockfile and the content of `inputPaths` (files or directories). Concurrent processes may each build; all get a
 * complete file. A miss also removes the entries that have not been used for a week.
 */
export async function getCachedFile(
  { fileName, inputPaths, variant = '', cacheDirectory = CACHE_DIRECTORY },
  createContent,
) {
  const entryDirectory = path.join(cacheDirectory, getCacheKey(inputPaths, variant));
  const filePath = path.join(entryDirectory, fileName);
  if (existsSync(filePath)) {
    utimesSync(entryDirectory, new Date(), new Date());
  } else {
    await writeFileAtomically(filePath, await createContent());
    removeUnusedEntries(cacheDirectory);
  }
  return filePath;
}
