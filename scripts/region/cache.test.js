import assert from 'node:assert/strict';
import { mkdirSync, readdirSync, readFileSync, utimesSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { MS_PER_DAY } from '@waslet/core/time/serviceDay.js';
import { getCachedFile } from './cache.js';
import { createTemporaryDirectory } from './testing/temporaryDirectory.js';

function createCache(context) {
  const resolvePath = createTemporaryDirectory(context);
  mkdirSync(resolvePath('source'));
  const entry = { fileName: 'output.txt', inputPaths: [resolvePath('source')], cacheDirectory: resolvePath('cache') };
  return {
    writeInput: (fileName, content) => writeFileSync(resolvePath(`source/${fileName}`), content),
    setEntriesAgeDays(dayCount) {
      const usedAt = new Date(Date.now() - dayCount * MS_PER_DAY);
      for (const name of readdirSync(resolvePath('cache'))) utimesSync(resolvePath(`cache/${name}`), usedAt, usedAt);
    },
    readOrCreate: async (createContent, variant) =>
      readFileSync(await getCachedFile({ ...entry, variant }, createContent), 'utf8'),
  };
}

test('getCachedFile reuses the file while its inputs are unchanged', async (context) => {
  const { readOrCreate } = createCache(context);
  await readOrCreate(() => 'first');
  assert.equal(await readOrCreate(() => 'second'), 'first');
});

test('getCachedFile rebuilds when a file in an input directory changes', async (context) => {
  const { readOrCreate, writeInput } = createCache(context);
  writeInput('build.js', 'before');
  await readOrCreate(() => 'first');
  writeInput('build.js', 'after');
  assert.equal(await readOrCreate(() => 'second'), 'second');
});

test('getCachedFile keeps variants apart', async (context) => {
  const { readOrCreate } = createCache(context);
  await readOrCreate(() => 'first', 'a');
  assert.equal(await readOrCreate(() => 'second', 'b'), 'second');
});

test('a miss removes an entry that has not been used for a week', async (context) => {
  const { readOrCreate, setEntriesAgeDays } = createCache(context);
  await readOrCreate(() => 'first', 'a');
  setEntriesAgeDays(8);
  await readOrCreate(() => 'other', 'b');
  assert.equal(await readOrCreate(() => 'second', 'a'), 'second');
});

test('a miss keeps an old entry that was used recently', async (context) => {
  const { readOrCreate, setEntriesAgeDays } = createCache(context);
  await readOrCreate(() => 'first', 'a');
  setEntriesAgeDays(8);
  await readOrCreate(() => 'second', 'a');
  await readOrCreate(() => 'other', 'b');
  assert.equal(await readOrCreate(() => 'third', 'a'), 'first');
});

test('getCachedFile caches nothing when the build fails', async (context) => {
  const { readOrCreate } = createCache(context);
  await assert.rejects(readOrCreate(() => Promise.reject(new Error('build failed'))));
  assert.equal(await readOrCreate(() => 'second'), 'second');
});

test('concurrent getCachedFile calls each return a complete file', async (context) => {
  const { readOrCreate } = createCache(context);
  const content = 'x'.repeat(3_000_000);
  const results = await Promise.all(Array.from({ length: 4 }, () => readOrCreate(() => content)));
  assert.ok(results.every((result) => result === content));
});
