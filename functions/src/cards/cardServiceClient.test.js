import assert from 'node:assert/strict';
import { test } from 'node:test';
import { neverRespond, respondWithError, startFeedServer } from '../testing/feedServer.js';
import { createCardServiceClient } from './cardServiceClient.js';

const CREDENTIALS = { cardNumber: '7391582640', birthDate: '1953-08-17' };

for (const [description, reply, expectedCause, timeoutMs] of [
  ['no response', neverRespond, 'TimeoutError', 50],
  ['a body that never ends', (response) => response.write('{'), 'TimeoutError', 50],
  ['status 500', respondWithError, 'status 500'],
  ['a redirect', (response) => response.writeHead(307, { Location: '/other' }).end(), 'status 307'],
  ['a body that echoes the card number', `No ${CREDENTIALS.cardNumber}`, 'SyntaxError'],
  ['a body that breaks the contract', '{"card":{"id":"1","type":"gold"}}', '$ZodError'],
]) {
  test(`${description} rejects with only its cause`, async (t) => {
    const { url } = await startFeedServer(t, reply);
    await assert.rejects(createCardServiceClient({ url, apiKey: 'key', timeoutMs }).verifyCard(CREDENTIALS), {
      message: `The card service's verify operation failed with ${expectedCause}.`,
    });
  });
}
