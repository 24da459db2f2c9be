import { getLocales } from 'expo-localization';

/** Each language's name in that language. */
export const LANGUAGE_NAMES = { en: 'English', mt: 'Malti' };

export const DEFAULT_LANGUAGE = 'en';

/** The first of the phone's preferred languages that the app has. */
export function getDeviceLanguage() {
  return getLocales().find(({ languageCode }) => languageCode in LANGUAGE_NAMES)?.languageCode ?? DEFAULT_LANGUAGE;
}
