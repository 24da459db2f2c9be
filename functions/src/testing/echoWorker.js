import { setTimeout } from 'node:timers/promises';
import { threadId, workerData } from 'node:worker_threads';
import { exposeWorkerFunction } from '../workerFunction.js';

exposeWorkerFunction(async ({ text, delayMs = 0, errorMessage, crashMessage, exitCode }) => {
  if (exitCode !== undefined) process.exit(exitCode);
  if (crashMessage) Promise.reject(new Error(crashMessage));
  await setTimeout(delayMs);
  if (errorMessage) throw new Error(errorMessage);
  return { text: workerData.prefix + text, threadId };
});
