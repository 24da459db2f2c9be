import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { writeFileAtomically } from './files.js';
import { CACHE_DIRECTORY, resolveProjectPath } from './paths.js';

const LOCKFILE_PATH = resolveProjectPath('package-lock.json');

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

/**
 * Returns the path of a cached file, calling `createContent()` on a miss. The key covers `variant`, the lockfile and
 * the content of `inputPaths` (files or directories). Concurrent processes may each build; all get a complete file.
 */
export async function getCachedFile(
  { fileName, inputPaths, variant = '', cacheDirectory = CACHE_DIRECTORY },
  createContent,
) {
  const filePath = path.join(cacheDirectory, getCacheKey(inputPaths, variant), fileName);
  if (!existsSync(filePath)) await writeFileAtomically(filePath, await createContent());
  return filePath;
}
