import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { DESCENDANT_POLL_INTERVAL_MS, startChildProcess } from './childProcess.js';
import { isResponding } from './http.js';
import { waitUntil } from './waitUntil.js';

const TIMEOUT_MS = 10_000;

const SERVER_SCRIPT = `
  const server = require('node:http').createServer((request, response) => response.end());
  server.listen(0, '127.0.0.1', () => console.log(JSON.stringify({ port: server.address().port, parentPid: process.ppid })));
`;
const PARENT_SCRIPT = `
  require('node:child_process').spawn(process.execPath, ['-e', process.argv[1]], { detached: true, stdio: 'inherit' });
`;

/** Starts a process that starts an HTTP server in another process group, as the Firebase CLI does with Java. */
async function startProcessTree(context) {
  const directory = mkdtempSync(path.join(tmpdir(), 'waslet-child-'));
  context.after(() => rmSync(directory, { recursive: true }));
  const logPath = path.join(directory, 'child.log');
  const lines = [];
  const child = startChildProcess({
    command: process.execPath,
    args: ['-e', PARENT_SCRIPT, SERVER_SCRIPT],
    logPath,
    onLine: (line) => lines.push(line),
  });
  await waitUntil(() => lines.length > 0, TIMEOUT_MS);
  const { port, parentPid } = JSON.parse(lines[0]);
  const isServerStopped = async () => !(await isResponding(`http://127.0.0.1:${port}`));
  return { child, logPath, parentPid, isServerStopped };
}

test('stop ends a descendant in another process group', async (context) => {
  const { child, isServerStopped } = await startProcessTree(context);
  assert.equal(await isServerStopped(), false);
  await child.stop();
  assert.ok(await waitUntil(isServerStopped, TIMEOUT_MS));
});

test('stop ends a descendant whose parent has crashed', async (context) => {
  const { child, parentPid, isServerStopped } = await startProcessTree(context);
  await sleep(2 * DESCENDANT_POLL_INTERVAL_MS);
  process.kill(parentPid, 'SIGKILL');
  await child.exited;
  assert.equal(await isServerStopped(), false);
  await child.stop();
  assert.ok(await waitUntil(isServerStopped, TIMEOUT_MS));
});

test('output is written to the log file', async (context) => {
  const { child, logPath } = await startProcessTree(context);
  await child.stop();
  assert.match(readFileSync(logPath, 'utf8'), /"port":\d+/);
});
