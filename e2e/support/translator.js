import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { createInstance } from 'i18next';

function readMessages(language) {
  const directory = join(import.meta.dirname, '../../src/locales', language);
  return Object.fromEntries(
    readdirSync(directory).map((name) => [basename(name, '.json'), JSON.parse(readFileSync(join(directory, name)))]),
  );
}

/** Resolves to the app's translation function for `language`. */
export function createTranslator(language) {
  const resources = { [language]: { translation: readMessages(language) } };
  return createInstance().init({ lng: language, resources, interpolation: { escapeValue: false } });
}
