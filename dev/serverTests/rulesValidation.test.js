import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeSubject, getFavouriteKey } from '@waslet/core/favourites/favourite.js';
import { deleteField, doc, FieldPath, setDoc } from 'firebase/firestore';
import {
  buildPlaceFavourite,
  buildRouteFavourite,
  buildStopFavourite,
  toFavouriteEntries,
} from './testing/pushFixture.js';
import { createRulesFixture, getOutcome } from './testing/rulesFixture.js';

const { adminDatabase, createClient } = await createRulesFixture();

async function writeProfile(fields, storedProfile) {
  const { ownerId, client } = await createClient();
  if (storedProfile) await adminDatabase.doc(`users/${ownerId}`).set(storedProfile);
  return getOutcome(setDoc(doc(client, 'users', ownerId), fields, { merge: true }));
}

/** Stores `storedCount` favourites for a new user, and returns the functions that write as that user. */
async function openFavourites(storedCount = 0) {
  const { ownerId, client } = await createClient();
  const reference = doc(client, 'favourites', ownerId);
  const storedFavourites = Array.from({ length: storedCount }, (_, index) => buildRouteFavourite(`stored-${index}`));
  if (storedCount > 0) await adminDatabase.doc(reference.path).set({ entries: toFavouriteEntries(storedFavourites) });

  function writeEntry(entry, key = getFavouriteKey(entry)) {
    const mergeFields = ['changedKey', new FieldPath('entries', key)];
    return getOutcome(setDoc(reference, { changedKey: key, entries: { [key]: entry } }, { mergeFields }));
  }
  return { writeEntry, writeDocument: (data) => getOutcome(setDoc(reference, data)) };
}

const INVALID_PROFILES = {
  'a role': { role: 'admin' },
  'a displayName of 81 characters': { displayName: 'x'.repeat(81) },
  'a displayName that is not text': { displayName: 7 },
  'an unknown locale': { locale: 'xx' },
  'a pushEnabled that is not a boolean': { pushEnabled: 'yes' },
};

for (const [description, fields] of Object.entries(INVALID_PROFILES)) {
  test(`a profile cannot be created with ${description}`, async () => {
    assert.equal(await writeProfile(fields), 'denied');
  });

  test(`a profile cannot be updated with ${description}`, async () => {
    assert.equal(await writeProfile(fields, { displayName: 'Rider' }), 'denied');
  });
}

test('a displayName of 80 Maltese letters is allowed', async () => {
  assert.equal(await writeProfile({ displayName: 'ħ'.repeat(80) }), 'allowed');
});

test('the owner cannot change a role that the server wrote', async () => {
  assert.equal(await writeProfile({ role: 'admin' }, { role: 'rider' }), 'denied');
});

test('a role that the server wrote does not block the owner from their own fields', async () => {
  assert.equal(await writeProfile({ locale: 'mt' }, { role: 'rider' }), 'allowed');
});

const VALID_FAVOURITES = {
  'a stop': buildStopFavourite(),
  'a route whose id has a dot and a slash': buildRouteFavourite('a.b/c'),
  'a place': buildPlaceFavourite(123),
  'a place at negative, whole coordinates': { ...buildPlaceFavourite(0), lat: -30, lon: -51 },
  'a place with a truncated label': {
    ...buildPlaceFavourite(0),
    ...describeSubject('place', { name: `ħ${'🚌'.repeat(300)}`, lat: -30.03465, lon: -51.21775 }),
  },
};

for (const [description, favourite] of Object.entries(VALID_FAVOURITES)) {
  test(`the owner can save ${description}`, async () => {
    assert.equal(await (await openFavourites()).writeEntry(favourite), 'allowed');
  });
}

const { label, ...stopWithoutLabel } = buildStopFavourite();
const INVALID_FAVOURITES = {
  'a role': { ...buildStopFavourite(), role: 'admin' },
  'a label of 201 characters': { ...buildStopFavourite(), label: 'x'.repeat(201) },
  'no label': stopWithoutLabel,
  'an unknown kind': { ...buildStopFavourite(), kind: 'hotel' },
  'a latitude out of range': { ...buildStopFavourite(), lat: 91 },
  'a notify that is not a boolean': { ...buildStopFavourite(), notify: 1 },
};

for (const [description, favourite] of Object.entries(INVALID_FAVOURITES)) {
  test(`a favourite with ${description} is denied`, async () => {
    assert.equal(await (await openFavourites(1)).writeEntry(favourite), 'denied');
  });
}

test('a stop cannot be duplicated under another key', async () => {
  assert.equal(await (await openFavourites()).writeEntry(buildStopFavourite(), 'stop:copy'), 'denied');
});

test('a place cannot be duplicated under another key', async () => {
  assert.equal(await (await openFavourites()).writeEntry(buildPlaceFavourite(0), 'place:0,0'), 'denied');
});

test('a write that changes an entry other than changedKey is denied', async () => {
  const entries = { 'stop:A': buildStopFavourite(), unchecked: { role: 'admin' } };
  assert.equal(await (await openFavourites()).writeDocument({ changedKey: 'stop:A', entries }), 'denied');
});

test('a field beside the entries is denied', async () => {
  assert.equal(
    await (await openFavourites()).writeDocument({ changedKey: 'stop:A', entries: {}, role: 'admin' }),
    'denied',
  );
});

test('the 50th favourite is allowed', async () => {
  assert.equal(await (await openFavourites(49)).writeEntry(buildStopFavourite()), 'allowed');
});

test('the 51st favourite is denied', async () => {
  assert.equal(await (await openFavourites(50)).writeEntry(buildStopFavourite()), 'denied');
});

test('a full list allows a change to one of its favourites', async () => {
  assert.equal(await (await openFavourites(50)).writeEntry(buildRouteFavourite('stored-0', false)), 'allowed');
});

test('a full list allows a removal', async () => {
  assert.equal(await (await openFavourites(50)).writeEntry(deleteField(), 'route:stored-0'), 'allowed');
});
