import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isWalkable } from './footAccess.js';

const CASES = [
  [{ highway: 'residential' }, true],
  [{ highway: 'primary', oneway: 'yes' }, true],
  [{ man_made: 'pier' }, true],
  [{ highway: 'service', access: 'private', foot: 'yes' }, true],
  [{ highway: 'trunk', tunnel: 'yes', sidewalk: 'left' }, true],
  [{ highway: 'trunk', tunnel: 'yes' }, false],
  [{ highway: 'motorway' }, false],
  [{ highway: 'service', access: 'private' }, false],
  [{ highway: 'secondary', foot: 'no' }, false],
  [{ highway: 'construction', foot: 'yes' }, false],
  [{ route: 'ferry', foot: 'yes' }, false],
];

for (const [tags, expected] of CASES) {
  test(`a way tagged ${JSON.stringify(tags)} is ${expected ? '' : 'not '}walkable`, () => {
    assert.equal(isWalkable(tags), expected);
  });
}
