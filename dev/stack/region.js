import path from 'node:path';
import { Worker } from 'node:worker_threads';
import { ROOT_DIRECTORY } from '../paths.js';

export const DEV_REGION_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/app/region');

/** Fills DEV_REGION_DIRECTORY. Resolves to the local operator's `{ network, zipBytes }`, or to null with --feed. */
export function buildDevRegion(flags) {
  const workerData = { flags, regionDirectory: DEV_REGION_DIRECTORY };
  const worker = new Worker(new URL('./regionWorker.js', import.meta.url), { workerData });
  return new Promise((resolve, reject) => {
    worker.on('error', reject).on('message', ({ progressText, operatorFeed }) => {
      if (progressText) console.log(`${progressText}…`);
      else resolve(operatorFeed);
    });
  });
}
