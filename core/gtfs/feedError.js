/** An operator's feed that cannot be used. The message names the cause. */
export class FeedError extends Error {
  name = 'FeedError';
}
