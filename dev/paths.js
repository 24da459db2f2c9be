import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');

/** Holds the state and the logs of the running dev stack. */
export const STATE_DIRECTORY = path.join(CACHE_DIRECTORY, 'dev');
