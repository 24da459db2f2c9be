import assert from 'node:assert/strict';
import { createServer } from 'node:http';
import { test } from 'node:test';
import express from 'express';
import { listenDuringTest } from '../testing/feedServer.js';
import { createManualClock, createRecordingLogger } from '../testing/services.js';
import { createTransitHandler } from './transitHandler.js';

async function requestFailingService(t) {
  const logger = createRecordingLogger();
  const requestReply = (_request, callback) => callback(new Error('out of memory'));
  const handler = createTransitHandler({ clock: createManualClock(0), logger, requestReply });
  const origin = await listenDuringTest(t, createServer(express().use(handler)));
  return { response: await fetch(`${origin}/v1/stops?near=35.9,14.5`), logger };
}

test('a failure of the service is answered with the error code "internal"', async (t) => {
  const { response } = await requestFailingService(t);
  assert.deepEqual([response.status, (await response.json()).error.code], [500, 'internal']);
});

test("a failure of the service is logged without the rider's position", async (t) => {
  const logText = JSON.stringify((await requestFailingService(t)).logger.entries);
  assert.match(logText, /\/v1\/stops.*out of memory/);
  assert.doesNotMatch(logText, /35\.9/);
});
