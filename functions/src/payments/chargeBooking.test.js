import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createRecordingLogger } from '../testing/services.js';
import { chargeBooking } from './chargeBooking.js';

test('a payment service that hangs is abandoned after two timeouts of 8 s, with a reversal owed', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const charge = t.mock.fn(() => new Promise(() => {}));
  const services = { paymentService: { charge }, logger: createRecordingLogger() };
  const resultPromise = chargeBooking(services, { id: 'booking', paymentSource: 'card' }, {});
  for (const expectedCallCount of [1, 2]) {
    await setImmediate();
    assert.equal(charge.mock.callCount(), expectedCallCount);
    t.mock.timers.tick(8000);
  }
  assert.deepEqual(await resultPromise, { failureReason: 'payment_unavailable', isReversalOwed: true });
});
