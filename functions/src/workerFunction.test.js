import assert from 'node:assert/strict';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { createWorkerFunction } from './workerFunction.js';

/** The worker has the main thread convert `text` to upper case, and adds its prefix. */
function createEchoFunction(t) {
  const { call } = createWorkerFunction(new URL('./testing/echoWorker.js', import.meta.url), {
    getWorkerData: () => ({ prefix: '>' }),
    handleCall: async (text) => text.toUpperCase(),
  });
  const callEcho = promisify(call);
  t.after(() => assert.rejects(callEcho({ exitCode: 0 })));
  return callEcho;
}

test('gives each call its own output when they complete out of order', async (t) => {
  const callEcho = createEchoFunction(t);
  const outputs = await Promise.all([callEcho({ text: 'slow', delayMs: 30 }), callEcho({ text: 'fast' })]);
  assert.deepEqual(
    outputs.map(({ text }) => text),
    ['>SLOW', '>FAST'],
  );
});

test('fails only the call that throws, with the stack of the worker', async (t) => {
  const callEcho = createEchoFunction(t);
  const otherCall = callEcho({ text: 'other', delayMs: 30 });
  await assert.rejects(callEcho({ errorMessage: 'bad input' }), { message: 'bad input', stack: /echoWorker\.js/ });
  assert.equal((await otherCall).text, '>OTHER');
});

test('fails every pending call with the error that crashed the worker', async (t) => {
  const callEcho = createEchoFunction(t);
  const calls = [callEcho({ delayMs: 60_000 }), callEcho({ delayMs: 60_000, crashMessage: 'unhandled' })];
  await Promise.all(calls.map((call) => assert.rejects(call, { message: 'unhandled' })));
});

test('starts a new worker after one has exited', async (t) => {
  const callEcho = createEchoFunction(t);
  const { threadId } = await callEcho({});
  await assert.rejects(callEcho({ exitCode: 3 }), /exited with code 3/);
  assert.notEqual((await callEcho({})).threadId, threadId);
});
