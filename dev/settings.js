// Settings that the dev stack passes to the dev functions entry: `{ feedUrl, realtimeFeeds, regionDirectory }`.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { STATE_DIRECTORY } from './paths.js';
import { writeFileAtomically } from './writeFileAtomically.js';

const SETTINGS_PATH = path.join(STATE_DIRECTORY, 'settings.json');

export function readDevSettings() {
  return JSON.parse(readFileSync(SETTINGS_PATH, 'utf8'));
}

export function writeDevSettings(settings) {
  writeFileAtomically(SETTINGS_PATH, JSON.stringify(settings, null, 2));
}
