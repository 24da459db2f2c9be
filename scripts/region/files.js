import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

/**
 * Writes through a temporary file and a rename, so that a concurrent process never reads a partial file. An unchanged
 * file is not touched, so that Metro does not reload.
 */
export async function writeFileAtomically(filePath, content) {
  if (existsSync(filePath) && (await readFile(filePath)).equals(Buffer.from(content))) return;
  await mkdir(path.dirname(filePath), { recursive: true });
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await writeFile(temporaryPath, content);
  await rename(temporaryPath, filePath);
}
