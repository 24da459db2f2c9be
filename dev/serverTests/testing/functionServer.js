import { http } from '@google-cloud/functions-framework';
import { getTestServer } from '@google-cloud/functions-framework/testing';

/** An HTTP server that runs `handler` in the Functions Framework, which is its host in production. */
export function createFunctionServer(handler) {
  http('target', handler);
  return getTestServer('target');
}
