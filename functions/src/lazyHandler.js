import * as logger from 'firebase-functions/logger';

/**
 * Every instance evaluates the entry but runs one function, so a handler is built on its first call.
 * `buildHandler({ database, logger })` imports the handler's modules and resolves to it.
 */
export function createLazyHandler(buildHandler) {
  let handler;
  let pendingLoad;
  async function loadHandler() {
    const { getDatabase } = await import('./database.js');
    handler = await buildHandler({ database: getDatabase(), logger });
  }
  return (...args) => (handler ? handler(...args) : (pendingLoad ??= loadHandler()).then(() => handler(...args)));
}
