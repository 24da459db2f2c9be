import { gunzipSync, gzipSync } from 'node:zlib';

// A smaller body fits one packet uncompressed.
const MIN_GZIP_BYTES = 1024;
const PREFLIGHT_MAX_AGE_SECONDS = 86_400;

const acceptsGzip = (request) => request.acceptsEncodings('gzip') === 'gzip';

/** Extends `headers`, and writes them in one call. No function uses cookies, so any origin may read a response. */
function sendResponse(response, { status, headers, content, isGzipped }) {
  headers['Access-Control-Allow-Origin'] = '*';
  headers.Vary = 'Accept-Encoding';
  if (content) headers['Content-Length'] = content.length;
  if (isGzipped) headers['Content-Encoding'] = 'gzip';
  response.writeHead(status, headers).end(content);
}

export function sendPreflight(response) {
  const headers = { 'Access-Control-Allow-Headers': '*', 'Access-Control-Max-Age': PREFLIGHT_MAX_AGE_SECONDS };
  sendResponse(response, { status: 204, headers });
}

/** Every JSON body carries the server's time, from which the app counts, so none may be cached. */
export function sendJsonText(request, response, { status, json }) {
  const bytes = Buffer.from(json);
  const isGzipped = bytes.length >= MIN_GZIP_BYTES && acceptsGzip(request);
  const headers = { 'Content-Type': 'application/json; charset=utf-8', 'Cache-Control': 'no-store' };
  sendResponse(response, { status, headers, content: isGzipped ? gzipSync(bytes) : bytes, isGzipped });
}

export function sendJson(request, response, { status, body }) {
  sendJsonText(request, response, { status, json: JSON.stringify(body) });
}

export function sendTimetable(request, response, { version, gzippedBytes }) {
  const headers = { ETag: `"${version}"`, 'Cache-Control': 'no-cache', 'Access-Control-Expose-Headers': 'ETag' };
  // Not request.fresh: fetch adds `Cache-Control: no-cache` to a request with If-None-Match, and that makes it false.
  if (request.get('If-None-Match')?.includes(headers.ETag)) {
    sendResponse(response, { status: 304, headers });
    return;
  }
  const isGzipped = acceptsGzip(request);
  headers['Content-Type'] = 'application/octet-stream';
  const content = isGzipped ? gzippedBytes : gunzipSync(gzippedBytes);
  sendResponse(response, { status: 200, headers, content, isGzipped });
}
