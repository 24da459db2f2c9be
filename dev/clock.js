import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { STATE_DIRECTORY } from './paths.js';
import { writeFileAtomically } from './writeFileAtomically.js';

const SYSTEM_TIME_STATE = { heldAtMs: null, offsetMs: 0 };

/** A settable clock. Its state is the file at `statePath`, so every process that uses that path reads the same time. */
export function createDevClock(statePath) {
  const readState = () => (existsSync(statePath) ? JSON.parse(readFileSync(statePath, 'utf8')) : SYSTEM_TIME_STATE);
  const writeState = (state) => writeFileAtomically(statePath, JSON.stringify(state));

  return {
    getTimeMs() {
      const { heldAtMs, offsetMs } = readState();
      return heldAtMs ?? Date.now() + offsetMs;
    },
    holdAt: (epochMs) => writeState({ heldAtMs: epochMs, offsetMs: 0 }),
    runFrom: (epochMs) => writeState({ heldAtMs: null, offsetMs: epochMs - Date.now() }),
    reset: () => writeState(SYSTEM_TIME_STATE),
  };
}

/** The clock of the dev stack, shared by the local operator and every worker of the functions emulator. */
export const devClock = createDevClock(path.join(STATE_DIRECTORY, 'clock.json'));
