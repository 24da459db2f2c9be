import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { neverRespond, respondWithError, startFeedServer } from '../testing/feedServer.js';
import { downloadFile } from './downloadFile.js';

const OPTIONS = { sizeLimit: { max: 1000, label: '1000 bytes' }, timeoutMs: 20_000 };
const SHORT_TIMEOUT_OPTIONS = { ...OPTIONS, timeoutMs: 50 };

test('a file of exactly the size limit is downloaded', async (t) => {
  const { url } = await startFeedServer(t, Buffer.alloc(1000, 7));
  assert.deepEqual(await downloadFile(url, OPTIONS), Buffer.alloc(1000, 7));
});

test('a declared size over the limit is refused before the body arrives', async (t) => {
  const { url } = await startFeedServer(t, (response) =>
    response.writeHead(200, { 'Content-Length': 1001 }).write('a'),
  );
  await assert.rejects(downloadFile(url, OPTIONS), /exceeds the limit of 1000 bytes/);
});

test('a body that inflates past the limit is refused', async (t) => {
  const { url } = await startFeedServer(t, (response) =>
    response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync(Buffer.alloc(50_000))),
  );
  await assert.rejects(downloadFile(url, OPTIONS), /exceeds the limit of 1000 bytes/);
});

test('a server that sends no headers times out', async (t) => {
  const { url } = await startFeedServer(t, neverRespond);
  await assert.rejects(downloadFile(url, SHORT_TIMEOUT_OPTIONS), /timed out after 50 ms/);
});

test('a body that stalls times out', async (t) => {
  const { url } = await startFeedServer(t, (response) => response.write('a'));
  await assert.rejects(downloadFile(url, SHORT_TIMEOUT_OPTIONS), /timed out after 50 ms/);
});

test('an error names the status and omits the query of the URL', async (t) => {
  const { url } = await startFeedServer(t, respondWithError);
  await assert.rejects(downloadFile(`${url}?key=secret`, OPTIONS), { message: `GET ${url} failed: status 500.` });
});
