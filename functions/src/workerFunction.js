// Calls an async function that lives in a worker thread. The Functions Framework tracks every promise of the main thread
// with async hooks, so a call takes a callback. With a promise, as piscina has, throughput is about a tenth lower.
import { parentPort, Worker } from 'node:worker_threads';

/** In the worker: serves the calls of the main thread with `handleCall(input)`. */
export function exposeWorkerFunction(handleCall) {
  parentPort.on('message', async ({ callId, input }) => {
    try {
      parentPort.postMessage({ callId, error: null, output: await handleCall(input) });
    } catch (error) {
      parentPort.postMessage({ callId, error });
    }
  });
}

/**
 * In the main thread: returns `{ start(), call(input, callback) }` for the function that the module at `moduleUrl`
 * exposes. `getWorkerData()` gives its `workerData`. When the worker exits, its pending calls fail and the next call
 * starts a new one.
 */
export function createWorkerFunction(moduleUrl, getWorkerData) {
  const callbackByCallId = new Map();
  let callCount = 0;
  let worker = null;

  function completeCall({ callId, error, output }) {
    const callback = callbackByCallId.get(callId);
    callbackByCallId.delete(callId);
    callback(error, output);
  }

  function handleExit(exitCode, cause) {
    worker = null;
    const error = cause ?? new Error(`The worker thread exited with code ${exitCode}.`);
    for (const callId of [...callbackByCallId.keys()]) completeCall({ callId, error });
  }

  function createWorker() {
    let cause;
    return new Worker(moduleUrl, { workerData: getWorkerData() })
      .on('message', completeCall)
      .on('error', (error) => (cause = error))
      .on('exit', (exitCode) => handleExit(exitCode, cause));
  }

  function start() {
    worker ??= createWorker();
  }

  function call(input, callback) {
    start();
    const callId = callCount++;
    callbackByCallId.set(callId, callback);
    worker.postMessage({ callId, input });
  }

  return { start, call };
}
