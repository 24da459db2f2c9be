import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listRealtimeFeeds } from './realtimeFeeds.js';

test('a kind with no URL is omitted', () => {
  assert.deepEqual(listRealtimeFeeds({ tripUpdates: '', alerts: '/alerts' }), [{ url: '/alerts', kind: 'alerts' }]);
});

test('a URL that serves several kinds is listed once, with no kind', () => {
  assert.deepEqual(listRealtimeFeeds({ tripUpdates: '/all', alerts: '/all' }), [{ url: '/all', kind: undefined }]);
});
