// Hermes has no Intl.PluralRules, and Maltese has five plural forms.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { en } from './en';
import { DEFAULT_LANGUAGE, getDeviceLanguage } from './languages';
import { mt } from './mt';
import { setDocumentLanguage } from './setDocumentLanguage';

const resources = { en: { translation: en }, mt: { translation: mt } };

export function createI18n(language = getDeviceLanguage()) {
  const i18n = createInstance();
  i18n.on('languageChanged', setDocumentLanguage);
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
