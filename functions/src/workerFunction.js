// Lets the main thread and one worker thread call an async function of each other. The Functions Framework tracks every
// promise of the main thread with async hooks, so a call takes a callback. With a promise, as piscina has, throughput
// is about a tenth lower.
import { parentPort, Worker } from 'node:worker_threads';

/** Serves the calls that arrive on `port` with `handleCall(input)`, and returns the means to call the other end. */
function connectPort(port, handleCall) {
  const callbackByCallId = new Map();
  let callCount = 0;

  async function serveCall({ callId, input }) {
    try {
      port.postMessage({ isResult: true, callId, error: null, output: await handleCall(input) });
    } catch (error) {
      port.postMessage({ isResult: true, callId, error });
    }
  }

  function completeCall({ callId, error, output }) {
    const callback = callbackByCallId.get(callId);
    callbackByCallId.delete(callId);
    callback(error, output);
  }

  port.on('message', (message) => (message.isResult ? completeCall(message) : serveCall(message)));

  return {
    call(input, callback) {
      const callId = callCount++;
      callbackByCallId.set(callId, callback);
      port.postMessage({ isResult: false, callId, input });
    },
    failPendingCalls(error) {
      for (const callId of callbackByCallId.keys()) completeCall({ callId, error });
    },
  };
}

/** In the worker: serves the main thread with `handleCall(input)`. Returns `call(input, callback)` to the main thread. */
export function connectToMainThread(handleCall) {
  return connectPort(parentPort, handleCall).call;
}

/**
 * In the main thread: returns `{ start(), call(input, callback) }` for a worker that runs the module at `moduleUrl` with
 * `getWorkerData()`, and serves its calls with `handleCall(input)`. When the worker exits, its pending calls fail and
 * the next call starts a new one.
 */
export function createWorkerFunction(moduleUrl, { getWorkerData, handleCall }) {
  let connection = null;

  function start() {
    const worker = new Worker(moduleUrl, { workerData: getWorkerData() });
    connection = connectPort(worker, handleCall);
    let crashError = null;
    worker.on('error', (error) => {
      crashError = error;
    });
    worker.on('exit', (exitCode) => {
      const { failPendingCalls } = connection;
      connection = null;
      failPendingCalls(crashError ?? new Error(`The worker thread exited with code ${exitCode}.`));
    });
  }

  function call(input, callback) {
    if (!connection) start();
    connection.call(input, callback);
  }

  return { start, call };
}
