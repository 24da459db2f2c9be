import pLimit from 'p-limit';
import { callFirebase } from '../services/callFirebase';

const runInOrder = pLimit(1);

/**
 * Runs the Firestore calls of `task` after all earlier tasks, and after Auth has restored its session.
 * In this order a slow read or write can never overwrite a later one.
 */
export function enqueueUserTask({ auth }, task) {
  return runInOrder(async () => {
    await callFirebase(auth.authStateReady());
    return task();
  });
}
