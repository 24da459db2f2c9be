import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatInstant } from './formatInstant.js';

test('formatInstant equals toISOString', () => {
  const offsetSeconds = fc.integer({ min: -5000, max: 5000 });
  const property = fc.property(offsetSeconds, fc.constantFrom(0, 0, 250), (seconds, milliseconds) => {
    const timeMs = Date.UTC(2026, 0, 1) + seconds * 1000 + milliseconds;
    assert.equal(formatInstant(timeMs), new Date(timeMs).toISOString());
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
