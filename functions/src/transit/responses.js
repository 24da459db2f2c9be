import { gunzipSync, gzipSync } from 'node:zlib';

// A smaller body fits one packet uncompressed.
const MIN_GZIP_LENGTH = 1024;

const acceptsGzip = (request) => request.acceptsEncodings('gzip') === 'gzip';

/** Every JSON body carries the server's time, from which the app counts, so none may be cached. */
export function sendJson(request, response, { status, body }) {
  const json = JSON.stringify(body);
  const isGzipped = json.length >= MIN_GZIP_LENGTH && acceptsGzip(request);
  response.status(status).vary('Accept-Encoding');
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Cache-Control', 'no-store');
  if (isGzipped) response.setHeader('Content-Encoding', 'gzip');
  response.end(isGzipped ? gzipSync(json) : json);
}

export function sendTimetable(request, response, { version, gzippedBytes }) {
  const etag = `"${version}"`;
  response.vary('Accept-Encoding');
  response.set({ ETag: etag, 'Cache-Control': 'no-cache', 'Access-Control-Expose-Headers': 'ETag' });
  // Not request.fresh: fetch adds `Cache-Control: no-cache` to a request with If-None-Match, and that makes it false.
  if (request.get('If-None-Match')?.includes(etag)) {
    response.status(304).end();
    return;
  }
  const isGzipped = acceptsGzip(request);
  response.setHeader('Content-Type', 'application/octet-stream');
  if (isGzipped) response.setHeader('Content-Encoding', 'gzip');
  response.end(isGzipped ? gzippedBytes : gunzipSync(gzippedBytes));
}
