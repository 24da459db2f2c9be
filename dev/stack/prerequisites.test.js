import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { checkPorts, checkTools } from './prerequisites.js';

/** An environment whose PATH has only `commands`, each of which exits with status 0. */
function createEnvironment(context, commands) {
  const directory = mkdtempSync(path.join(tmpdir(), 'waslet-path-'));
  context.after(() => rmSync(directory, { recursive: true }));
  for (const command of commands) writeFileSync(path.join(directory, command), '#!/bin/sh\n', { mode: 0o755 });
  return { PATH: directory };
}

test('a missing Java runtime is named', (context) => {
  assert.throws(() => checkTools(createEnvironment(context, ['firebase'])), /Java was not found/);
});

test('a missing Firebase CLI is named', (context) => {
  assert.throws(() => checkTools(createEnvironment(context, ['java'])), /Firebase CLI was not found/);
});

test('the tool check passes with both installed', (context) => {
  assert.doesNotThrow(() => checkTools(createEnvironment(context, ['java', 'firebase'])));
});

test('a port is refused only while it is in use', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();

  await assert.rejects(checkPorts({ firestore: port }), new RegExp(`Port ${port} \\(firestore\\) is in use`));
  await once(server.close(), 'close');
  await assert.doesNotReject(checkPorts({ firestore: port }));
});
