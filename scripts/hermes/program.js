// The program that answerOnHermes.js bundles: what the app does offline. It prints one JSON line for the load, and one
// for each request.
/* global INPUT */
import { answerRequest } from '@waslet/core/api/answerRequest.js';
import { createNetwork } from '@waslet/core/api/network.js';
import { loadPlaces } from '@waslet/core/places/loadPlaces.js';
import { loadStreetGraph } from '@waslet/core/streets/loadStreetGraph.js';
import { loadTimetable } from '@waslet/core/timetable/loadTimetable.js';

/** The Hermes shell reads no files, so each is embedded as a string with one character a byte. */
function decodeBytes(text) {
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes;
}

const { files, nowMs, paths } = INPUT;
const [timetableBytes, streetBytes, placeBytes] = [files.timetable, files.streets, files.places].map(decodeBytes);

const loadStartMs = Date.now();
const network = createNetwork({
  timetable: loadTimetable(timetableBytes),
  streets: loadStreetGraph(streetBytes),
  places: loadPlaces(placeBytes),
});
print(JSON.stringify({ loadMs: Date.now() - loadStartMs }));

for (const path of paths) {
  const startMs = Date.now();
  const response = answerRequest({ network, realtime: null, nowMs }, path);
  print(JSON.stringify({ durationMs: Date.now() - startMs, response }));
}
