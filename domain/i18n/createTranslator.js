import dayjs from 'dayjs';
import 'dayjs/locale/sv.js';
import utc from 'dayjs/plugin/utc.js';
import { createInstance } from 'i18next';
import { getLocalDateTime, isCalendarDate } from '../calendarDate.js';
import { formatPossessive } from '../possessive.js';
import englishBundles from './locales/en.js';
import swedishBundles from './locales/sv.js';

dayjs.extend(utc);

const SHARED_BUNDLES_BY_LANGUAGE = { en: englishBundles, sv: swedishBundles };

// Used in translations as `{{date, longDate}}`. The value is a calendar date or a timestamp.
const DATE_PATTERNS = {
  longDate: { en: 'MMMM D, YYYY', sv: 'D MMMM YYYY' },
  shortDate: { en: 'MMM D, YYYY', sv: 'D MMM YYYY' },
  dayAndMonth: { en: 'MMMM D', sv: 'D MMMM' },
  monthAndYear: { en: 'MMMM YYYY', sv: 'MMMM YYYY' },
  monthName: { en: 'MMMM', sv: 'MMMM' },
  clockTime: { en: 'h:mm A', sv: 'HH:mm' },
};

/** Returns an i18next instance with the texts that app and server share, plus the caller's own. */
export function createTranslator(bundlesByLanguage) {
  const i18n = createInstance();
  // Interpolated values stay plain text. Code that builds HTML escapes the translated string.
  i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: {},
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
  for (const [name, patterns] of Object.entries(DATE_PATTERNS)) {
    formatter.add(name, (value, language) => formatDate(value, language, patterns[language]));
  }
  return i18n;
}

function formatDate(value, language, pattern) {
  const localValue = isCalendarDate(value) ? value : getLocalDateTime(value);
  return dayjs.utc(localValue).locale(language).format(pattern);
}
