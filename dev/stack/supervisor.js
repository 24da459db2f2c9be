import { constants } from 'node:os';
import path from 'node:path';
import { STATE_DIRECTORY } from '../paths.js';
import { startChildProcess } from './childProcess.js';
import { waitUntil } from './waitUntil.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const START_TIMEOUT_MS = 240_000;

/** Owns the child processes of this process, and stops all of them on a signal, an error, or the exit of any one. */
export function createSupervisor() {
  const children = [];
  let isStopping = false;

  async function stopAndExit(exitCode) {
    if (isStopping) return;
    isStopping = true;
    await Promise.allSettled(children.map((child) => child.stop()));
    process.exit(exitCode);
  }

  /** Silent while the stack stops, when requests in flight are expected to fail. */
  function printError(error) {
    const isProgrammingError = (error instanceof TypeError || error instanceof ReferenceError) && !error.code;
    if (!isStopping) console.error(isProgrammingError ? error : error.message);
  }

  function reportFailure(error) {
    printError(error);
    stopAndExit(1);
  }

  /** Starts a command and resolves once a line of its output matches `readyPattern`. */
  async function startService({ name, readyPattern, problemPattern, ...options }) {
    if (isStopping) throw new Error(`${name} was not started, because the stack is stopping.`);
    const logPath = path.join(STATE_DIRECTORY, `${name.toLowerCase()}.log`);
    const logHint = `see ${path.relative(process.cwd(), logPath)}`;
    let isReady = false;
    function onLine(line) {
      isReady ||= readyPattern.test(line);
      if (!isStopping && problemPattern.test(line)) console.error(`${name}: ${line.trim()}`);
    }

    const child = startChildProcess({ ...options, logPath, onLine });
    children.push(child);
    child.exited.then(() => reportFailure(new Error(`${name} exited unexpectedly: ${logHint}.`)));
    if (!(await waitUntil(() => isReady, START_TIMEOUT_MS))) {
      throw new Error(`${name} did not start within ${START_TIMEOUT_MS / 1000} s: ${logHint}.`);
    }
  }

  for (const signal of STOP_SIGNALS) process.on(signal, () => stopAndExit(128 + constants.signals[signal]));
  process.on('uncaughtException', reportFailure);
  return { startService, printError, stopAndExit };
}
