import { rmSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ID, TRANSIT_URL } from '../addresses.js';
import { ROOT_DIRECTORY, STATE_DIRECTORY } from '../paths.js';
import { fetchText } from './http.js';

const CONFIG_PATH = path.join(ROOT_DIRECTORY, 'firebase.dev.json');
const WARM_WORKER_COUNT = 3;

export function startEmulators(supervisor) {
  // The CLI appends to this file in its working directory, across runs.
  rmSync(path.join(STATE_DIRECTORY, 'firebase-debug.log'), { force: true });
  return supervisor.startService({
    name: 'Firebase',
    command: 'firebase',
    args: ['emulators:start', '--only', 'auth,firestore,functions', '--config', CONFIG_PATH, '--project', PROJECT_ID],
    cwd: STATE_DIRECTORY,
    env: {
      // Without this, Google's libraries probe for a cloud host.
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      // The CLI asks npm for the latest firebase-functions, which takes 10 s to time out with no internet.
      npm_config_offline: 'true',
      // The default of 10 s is too short while a region or a bundle is being built on the same cores.
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
    readyPattern: /All emulators ready/,
    problemPattern: /^Error|^⬢ +functions|"severity":"ERROR"|functions: \w*Error/,
  });
}

/** The emulator starts a process for each overlapping request, so concurrent requests start that many in advance. */
export async function warmWorkers() {
  await Promise.all(Array.from({ length: WARM_WORKER_COUNT }, () => fetchText(`${TRANSIT_URL}/v1/alerts`)));
}
