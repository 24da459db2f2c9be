// The command-line flags shared by `npm run dev` and scripts/ask.js.
import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { assertWithinLimit, FEED_LIMITS } from '@waslet/core/gtfs/limits.js';
import { z } from 'zod';
import { downloadFile } from '../functions/src/operator/downloadFile.js';

const DOWNLOAD_TIMEOUT_MS = 120_000;
const INSTANT_SCHEMA = z.union([
  z.iso.datetime({ offset: true }),
  z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
]);

const OPTIONS = {
  osm: { type: 'string' },
  feed: { type: 'string' },
  realtime: { type: 'string', multiple: true, default: [] },
  now: { type: 'string' },
};

export function isUrl(source) {
  return /^https?:\/\//i.test(source);
}

function resolveFile(flagName, filePath) {
  if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`--${flagName}: "${filePath}" is not a file.`);
  }
  return path.resolve(filePath);
}

function resolveSource(flagName, source) {
  return isUrl(source) ? source : resolveFile(flagName, source);
}

function parseInstant(text) {
  if (!INSTANT_SCHEMA.safeParse(text).success) {
    throw new Error(`--now: "${text}" is not an ISO 8601 instant such as 2026-01-15T16:34:13Z.`);
  }
  return Date.parse(text);
}

/** Returns `{ osmPath, feedSource, realtimeSources, nowMs }`. A source is an absolute path or a URL. */
export function parseDevFlags(args) {
  const { osm, feed, realtime, now } = parseArgs({ args, options: OPTIONS }).values;
  if (realtime.length > 0 && feed === undefined) throw new Error('--realtime requires --feed.');
  return {
    osmPath: osm === undefined ? null : resolveFile('osm', osm),
    feedSource: feed === undefined ? null : resolveSource('feed', feed),
    realtimeSources: realtime.map((source) => resolveSource('realtime', source)),
    nowMs: now === undefined ? null : parseInstant(now),
  };
}

/** `sizeLimit` is one of FEED_LIMITS. A file that exceeds it is refused before it is read. */
export async function readSourceBytes(source, sizeLimit = FEED_LIMITS.zippedBytes) {
  if (isUrl(source)) return downloadFile(source, { sizeLimit, timeoutMs: DOWNLOAD_TIMEOUT_MS });
  assertWithinLimit(source, statSync(source).size, sizeLimit);
  return readFile(source);
}
