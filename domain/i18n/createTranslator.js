import { createInstance } from 'i18next';
import { DATE_FORMAT_NAMES, formatDate } from './dateFormats.js';
import englishBundles from './locales/en.js';
import dayFirstBundle from './locales/enDayFirst.js';
import swedishBundles from './locales/sv.js';
import { formatPossessive } from './possessive.js';

const SHARED_BUNDLES_BY_LANGUAGE = { en: englishBundles, sv: swedishBundles };

/** Returns an i18next instance with the texts that app and server share, plus the caller's own. */
export function createTranslator(bundlesByLanguage) {
  const i18n = createInstance();
  // Interpolated values stay plain text. Code that builds HTML escapes the translated string.
  i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: {
      'en-AU': { translation: dayFirstBundle },
      'en-GB': { translation: dayFirstBundle },
    },
    initAsync: false,
    interpolation: { escapeValue: false },
  });

  for (const [language, sharedBundles] of Object.entries(SHARED_BUNDLES_BY_LANGUAGE)) {
    for (const bundle of [...sharedBundles, ...bundlesByLanguage[language]]) {
      // The deep merge lets several bundles add keys under one prefix, such as `errors`.
      i18n.addResourceBundle(language, 'translation', bundle, true);
    }
  }

  const { formatter } = i18n.services;
  formatter.add('possessive', (name, language) => formatPossessive(name, language));
  formatter.add('capitalized', (text) => text.charAt(0).toUpperCase() + text.slice(1));
  for (const name of DATE_FORMAT_NAMES) {
    formatter.add(name, (value, locale) => formatDate(value, locale, name));
  }
  return i18n;
}
