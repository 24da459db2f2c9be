import bindings from 'gtfs-realtime-bindings';

const { FeedMessage } = bindings.transit_realtime;

/** Decodes GTFS-Realtime bytes into a plain object with enum names, independently of the product's decoder. */
export function decodeFeed(bytes) {
  return FeedMessage.toObject(FeedMessage.decode(bytes), { longs: Number, enums: String, arrays: true });
}
