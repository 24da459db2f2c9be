import bindings from 'gtfs-realtime-bindings';
import { FeedError } from '../gtfs/feedError.js';
import { assertWithinLimit, FEED_LIMITS } from '../gtfs/limits.js';
import { REALTIME_KINDS } from './freshness.js';

const { FeedMessage } = bindings.transit_realtime;

/** `toObject` leaves an absent field undefined; on the decoded message it would read as zero. */
function decodeFeedMessage(bytes) {
  try {
    return FeedMessage.toObject(FeedMessage.decode(bytes), { longs: Number, enums: String, arrays: true });
  } catch (cause) {
    throw new FeedError(`The realtime file is not a GTFS-Realtime message: ${cause.message}`, { cause });
  }
}

/**
 * Decodes a GTFS-Realtime file into `{ timeMs, receivedAtMs, kinds }` and the entities of each kind.
 * `timeMs` is the header's time, or `receivedAtMs` when that is absent or in the future. `kinds` lists what the message
 * reports on: the kinds that it holds and the optional `kind` of its address, or every kind when there is neither.
 */
export function decodeRealtime(bytes, { receivedAtMs, kind = null }) {
  assertWithinLimit('The feed', bytes.length, FEED_LIMITS.realtimeBytes);
  const { header, entity } = decodeFeedMessage(bytes);
  const entities = entity.filter(({ isDeleted }) => !isDeleted);
  const entitiesByKind = {
    tripUpdates: entities.filter(({ tripUpdate }) => tripUpdate),
    vehicles: entities.filter(({ vehicle }) => vehicle),
    alerts: entities.filter(({ alert }) => alert),
  };
  const kinds = REALTIME_KINDS.filter((candidate) => candidate === kind || entitiesByKind[candidate].length > 0);
  return {
    timeMs: header.timestamp ? Math.min(header.timestamp * 1000, receivedAtMs) : receivedAtMs,
    receivedAtMs,
    kinds: kinds.length > 0 ? kinds : REALTIME_KINDS,
    ...entitiesByKind,
  };
}
