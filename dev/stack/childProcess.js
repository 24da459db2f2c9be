import { spawn } from 'node:child_process';
import { createWriteStream, mkdirSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import pidtree from 'pidtree';
import { waitUntil } from './waitUntil.js';

export const DESCENDANT_POLL_INTERVAL_MS = 1500;
const STOP_TIMEOUT_MS = 5000;

function sendSignal(pid, signal) {
  try {
    process.kill(pid, signal);
  } catch (error) {
    if (error.code !== 'ESRCH') throw error;
  }
}

/**
 * Keeps a list of the descendants of `pid`. They cannot be found after their parent has crashed, and the Firebase CLI
 * starts Java in a process group of its own, where no signal from the terminal reaches it.
 */
function trackDescendants(pid) {
  let descendantPids = [];
  async function refreshPids() {
    descendantPids = await pidtree(pid).catch(() => descendantPids);
    return descendantPids;
  }
  const timer = setInterval(refreshPids, DESCENDANT_POLL_INTERVAL_MS);
  return function stopTracking() {
    clearInterval(timer);
    return refreshPids();
  };
}

function forwardOutput(child, logPath, onLine) {
  mkdirSync(path.dirname(logPath), { recursive: true });
  const logStream = createWriteStream(logPath);
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (rawLine) => {
      const line = stripVTControlCharacters(rawLine);
      logStream.write(`${line}\n`);
      onLine(line);
    });
  }
}

/**
 * Starts a long-running command, and writes its output to `logPath` and to `onLine(line)`.
 * Returns `{ exited, stop() }`. `exited` resolves when the command ends; `stop` ends it and all its descendants.
 */
export function startChildProcess({ command, args, cwd, env, logPath, onLine }) {
  const child = spawn(command, args, { cwd, env: { ...process.env, ...env }, stdio: ['ignore', 'pipe', 'pipe'] });
  forwardOutput(child, logPath, onLine);
  const stopTracking = trackDescendants(child.pid);
  const exited = new Promise((resolve) => child.on('exit', resolve).on('error', resolve));

  async function stop() {
    const descendantPids = await stopTracking();
    child.kill('SIGTERM');
    await waitUntil(() => child.exitCode !== null || child.signalCode !== null, STOP_TIMEOUT_MS);
    child.kill('SIGKILL');
    for (const pid of descendantPids) sendSignal(pid, 'SIGKILL');
    await exited;
  }
  return { exited, stop };
}
