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
  const exited = new Promise((resolve) => child.on('exit', resolve).on('error', resolve));
  const hasExited = () => child.exitCode !== null || child.signalCode !== null;

  // Descendants cannot be listed after their parent has exited, and the Firebase CLI starts Java in its own process
  // group, where no signal from the terminal reaches it. So the list is refreshed while the child runs and stops.
  let descendantPids = [];
  async function refreshDescendants() {
    if (!hasExited()) descendantPids = await pidtree(child.pid).catch(() => descendantPids);
  }
  const refreshTimer = setInterval(refreshDescendants, DESCENDANT_POLL_INTERVAL_MS);

  async function stop() {
    clearInterval(refreshTimer);
    await refreshDescendants();
    const initialPids = descendantPids;
    child.kill('SIGTERM');
    await waitUntil(() => refreshDescendants().then(hasExited), STOP_TIMEOUT_MS);
    child.kill('SIGKILL');
    for (const pid of new Set([...initialPids, ...descendantPids])) sendSignal(pid, 'SIGKILL');
    await exited;
  }
  return { exited, stop };
}
