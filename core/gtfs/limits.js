import { FeedError } from './feedError.js';

const MEGABYTE = 1_000_000;

export const FEED_LIMITS = {
  zippedBytes: { max: 200 * MEGABYTE, label: '200 MB zipped' },
  unzippedBytes: { max: 2000 * MEGABYTE, label: '2 GB unzipped' },
  stopTimeCount: { max: 20_000_000, label: '20 million stop times' },
  runCount: { max: 10_000_000, label: '10 million runs' },
  realtimeBytes: { max: 20 * MEGABYTE, label: '20 MB for a realtime file' },
};

/** Throws a FeedError that names `subject` and the limit when `value` exceeds it. */
export function assertWithinLimit(subject, value, { max, label }) {
  if (value > max) throw new FeedError(`${subject} exceeds the limit of ${label}`);
}
