import { MARK_SOURCE_IDS } from '../../../config/mapStyle/createMapStyle';
import { createObservable } from '../observable';
import { createCollection } from './features';

export const EMPTY_COLLECTION = createCollection([]);

/** An observable GeoJSON collection for each mark source, by source id. */
export function createMarkSources() {
  return Object.fromEntries(MARK_SOURCE_IDS.map((sourceId) => [sourceId, createObservable(EMPTY_COLLECTION)]));
}
