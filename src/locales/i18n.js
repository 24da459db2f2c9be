// Hermes has no Intl.PluralRules, and Maltese has five plural forms.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { en } from './en';
import { mt } from './mt';

/** Each language's name in that language. */
export const LANGUAGE_NAMES = { en: 'English', mt: 'Malti' };

const DEFAULT_LANGUAGE = 'en';
const resources = { en: { translation: en }, mt: { translation: mt } };

/** The first of the phone's preferred languages that the app has. */
export function getDeviceLanguage() {
  return getLocales().find(({ languageCode }) => languageCode in resources)?.languageCode ?? DEFAULT_LANGUAGE;
}

export function createI18n(language = getDeviceLanguage()) {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    // React renders interpolated values as text, so HTML escaping would only corrupt them.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
