// The functions measure cache lifetimes with an uptime that is handed in. The dev uptime can be advanced for every worker
// of the emulator at once, so that a change to the operator or to Firestore shows in the next answer.
import { appendFileSync, mkdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { STATE_DIRECTORY } from '../paths.js';

// The size of this file counts the expiries. An append is atomic across processes.
const COUNTER_PATH = path.join(STATE_DIRECTORY, 'cache-expiries');
const EXPIRY_STEP_MS = 24 * 60 * 60_000;

export function expireFunctionCaches() {
  mkdirSync(STATE_DIRECTORY, { recursive: true });
  appendFileSync(COUNTER_PATH, '.');
}

export function getDevUptimeMs() {
  const expiryCount = statSync(COUNTER_PATH, { throwIfNoEntry: false })?.size ?? 0;
  return performance.now() + expiryCount * EXPIRY_STEP_MS;
}
