import * as logger from 'firebase-functions/logger';

/**
 * Every instance evaluates the entry but runs one function, so a handler is built on its first call.
 * `buildHandler({ database, logger })` imports the handler's modules and resolves to it.
 */
export function createLazyHandler(buildHandler) {
  let handlerPromise;
  async function loadHandler() {
    const { getDatabase } = await import('./database.js');
    return buildHandler({ database: getDatabase(), logger });
  }
  return async (...args) => (await (handlerPromise ??= loadHandler()))(...args);
}
