import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import { threadId, workerData } from 'node:worker_threads';
import { connectToMainThread } from '../workerFunction.js';

const callMainThread = connectToMainThread(async ({ text = '', delayMs = 0, errorMessage, crashMessage, exitCode }) => {
  if (exitCode !== undefined) process.exit(exitCode);
  if (crashMessage) Promise.reject(new Error(crashMessage));
  await setTimeout(delayMs);
  if (errorMessage) throw new Error(errorMessage);
  return { text: workerData.prefix + (await promisify(callMainThread)(text)), threadId };
});
