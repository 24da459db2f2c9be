// The emulator runs any query, but production refuses one that lacks its composite index.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { Query } from 'firebase-admin/firestore';
import { ROOT_DIRECTORY } from '../paths.js';
import { createMoneyFixture } from './testing/moneyFixture.js';

const EQUALITY_OPERATORS = ['==', 'in', 'array-contains', 'array-contains-any'];
const ORDER_BY_DIRECTION = { asc: 'ASCENDING', desc: 'DESCENDING' };

const formatIndex = (collectionId, fields) => `${collectionId}: ${fields.map((field) => field.join(' ')).join(', ')}`;

function readDeclaredIndexes() {
  const { indexes } = JSON.parse(readFileSync(join(ROOT_DIRECTORY, 'firestore.indexes.json'), 'utf8'));
  return indexes.map(({ collectionGroup, fields }) =>
    formatIndex(
      collectionGroup,
      fields.map(({ fieldPath, order }) => [fieldPath, order]),
    ),
  );
}

/**
 * Returns a Set that gains the index of each query that is built during `t` and needs one: a query on several fields
 * with a range or an ordering. Firestore answers equality filters alone by merging single-field indexes.
 */
function recordRequiredIndexes(t) {
  const requiredIndexes = new Set();
  const shapeByQuery = new WeakMap();

  function recordClauses(methodName, describeClause) {
    const addClause = Query.prototype[methodName];
    t.mock.method(Query.prototype, methodName, function (field, ...args) {
      const query = addClause.call(this, field, ...args);
      const parent = shapeByQuery.get(this) ?? { collectionId: this.id, orderByField: {}, isOrdered: false };
      const { order, isOrdered } = describeClause(...args);
      // Every index ends with the document id, which is not declared.
      const { __name__, ...orderByField } = { ...parent.orderByField, [field]: order };
      const shape = { collectionId: parent.collectionId, orderByField, isOrdered: parent.isOrdered || isOrdered };
      const fields = Object.entries(orderByField);
      if (shape.isOrdered && fields.length > 1) requiredIndexes.add(formatIndex(shape.collectionId, fields));
      shapeByQuery.set(query, shape);
      return query;
    });
  }

  recordClauses('where', (operator) => ({ order: 'ASCENDING', isOrdered: !EQUALITY_OPERATORS.includes(operator) }));
  recordClauses('orderBy', (direction = 'asc') => ({ order: ORDER_BY_DIRECTION[direction], isOrdered: true }));
  return requiredIndexes;
}

test('firestore.indexes.json declares exactly the indexes that the account function and the sweep need', async (t) => {
  const requiredIndexes = recordRequiredIndexes(t);
  const { createPayer, runSweep } = await createMoneyFixture(t);
  const payer = await createPayer('travel_card');
  await payer.requestCancel(await payer.createBooking());
  await payer.sendRequest('PUT', '/v1/push-token', { token: 'token' });
  for (const path of ['/v1/bookings?list=upcoming', '/v1/bookings?list=past', '/v1/user/deletion-summary']) {
    await payer.sendRequest('GET', path);
  }
  await payer.sendRequest('DELETE', '/v1/user');
  await runSweep();
  assert.deepEqual([...requiredIndexes].sort(), readDeclaredIndexes().sort());
});
