import assert from 'node:assert/strict';
import { test } from 'node:test';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';
import { createRulesFixture, getOutcome, ROLES } from './testing/rulesFixture.js';

const { adminDatabase, createClient } = await createRulesFixture();

const OWNER_DOCUMENTS = {
  users: { displayName: 'Rider', locale: 'mt', pushEnabled: true },
  favourites: { changedKey: 'stop:A', entries: {} },
};

const SERVER_COLLECTIONS = [
  'alertProgress',
  'cardCaches',
  'cardClaims',
  'deletions',
  'deliveries',
  'devPaymentLedger',
  'devPushQueue',
  'hotels',
  'linkAttempts',
  'pushTokens',
  'quotes',
  'reversals',
  'seats',
  'settings',
  'subscriptions',
  'timetableChunks',
  'timetables',
  'wallets',
];

/** Tries every operation on the document named after its owner, and resolves to those that the rules allow. */
async function listAllowedOperations({ ownerId, client }, collectionName, data) {
  const reference = doc(client, collectionName, ownerId);
  const outcomes = { create: await getOutcome(setDoc(reference, data)) };
  await adminDatabase.doc(reference.path).set(data);
  outcomes.get = await getOutcome(getDoc(reference));
  outcomes.list = await getOutcome(getDocs(collection(client, collectionName)));
  outcomes.update = await getOutcome(setDoc(reference, data));
  outcomes.createChild = await getOutcome(setDoc(doc(reference, 'children', 'child'), data));
  outcomes.delete = await getOutcome(deleteDoc(reference));
  return Object.keys(outcomes).filter((operation) => outcomes[operation] === 'allowed');
}

for (const role of ROLES) {
  for (const [collectionName, data] of Object.entries(OWNER_DOCUMENTS)) {
    const expectedOperations = role === 'owner' ? ['create', 'get', 'update'] : [];
    test(`${collectionName} allows [${expectedOperations}] to the ${role}`, async () => {
      assert.deepEqual(await listAllowedOperations(await createClient(role), collectionName, data), expectedOperations);
    });
  }

  for (const collectionName of SERVER_COLLECTIONS) {
    test(`${collectionName} allows nothing to the ${role}`, async () => {
      const caller = await createClient(role);
      assert.deepEqual(await listAllowedOperations(caller, collectionName, { userId: caller.ownerId }), []);
    });
  }
}
