import { assertWithinLimit } from '@waslet/core/gtfs/limits.js';

async function readBody(response, sizeLimit) {
  if (!response.ok) throw new Error(`status ${response.status}`);
  assertWithinLimit('the file', Number(response.headers.get('content-length')), sizeLimit);

  const chunks = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    assertWithinLimit('the file', byteCount, sizeLimit);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/**
 * Downloads `url` into a Buffer. `sizeLimit` is one of FEED_LIMITS, and `timeoutMs` covers the headers and the body.
 * An error names the URL without its query, which may contain an API key.
 */
export async function downloadFile(url, { sizeLimit, timeoutMs }) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(new Error(`timed out after ${timeoutMs} ms`)), timeoutMs);
  try {
    return await readBody(await fetch(url, { signal: controller.signal }), sizeLimit);
  } catch (error) {
    throw new Error(`GET ${url.split('?')[0]} failed: ${error.cause?.message || error.message}.`, { cause: error });
  } finally {
    clearTimeout(timer);
    // Releases the connection of a response whose body was not read to its end.
    controller.abort();
  }
}
