import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getAlertPath } from '../paths.js';
import { createTestApi, formatRefusal } from '../testing/apiFixture.js';

test('an alert is unavailable, not ended, while there is no alert feed', () => {
  const requestPath = createTestApi({ trips: { t1: 'A 09:00 > B 09:10' } });
  assert.equal(formatRefusal(requestPath(getAlertPath('roadworks'))), '503 alerts_unavailable');
});
