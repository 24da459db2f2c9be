import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { collection, deleteDoc, doc, getDoc, getDocs, query, setDoc, updateDoc, where } from 'firebase/firestore';
import { createRulesFixture, getOutcome, ROLES } from './testing/rulesFixture.js';

const { adminDatabase, createClient } = await createRulesFixture();

/** Tries every operation on a booking of `userId`, and resolves to those that the rules allow. */
async function listAllowedOperations(client, userId) {
  const bookings = collection(client, 'bookings');
  const reference = doc(bookings, randomUUID());
  const outcomes = { create: await getOutcome(setDoc(reference, { userId, status: 'confirmed' })) };
  await adminDatabase.doc(reference.path).set({ userId, status: 'failed' });
  outcomes.get = await getOutcome(getDoc(reference));
  outcomes.listByUser = await getOutcome(getDocs(query(bookings, where('userId', '==', userId))));
  outcomes.listAll = await getOutcome(getDocs(bookings));
  outcomes.update = await getOutcome(updateDoc(reference, { status: 'confirmed' }));
  outcomes.delete = await getOutcome(deleteDoc(reference));
  return Object.keys(outcomes).filter((operation) => outcomes[operation] === 'allowed');
}

for (const role of ROLES) {
  const expectedOperations = role === 'owner' ? ['get', 'listByUser'] : [];
  test(`a booking allows [${expectedOperations}] to the ${role}`, async () => {
    const { client, ownerId } = await createClient(role);
    assert.deepEqual(await listAllowedOperations(client, ownerId), expectedOperations);
  });

  test(`an anonymised booking allows nothing to the ${role}`, async () => {
    const { client } = await createClient(role);
    assert.deepEqual(await listAllowedOperations(client, null), []);
  });
}
