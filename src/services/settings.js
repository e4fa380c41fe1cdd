import { selectSetting, upsertSettings } from '../database/settings.js';
import { i18n, LANGUAGES } from '../i18n/index.js';

/** Returns null for a key that was never written. */
export function getSetting({ database }, key) {
  return selectSetting(database, key);
}

export function updateSettings({ database }, valuesByKey) {
  return database.runTransaction((transaction) => upsertSettings(transaction, valuesByKey));
}

/** Returns the chosen language, else the first supported device language, else English. */
export async function getLanguage(context) {
  const deviceLanguage = context.locale.getLanguageCodes().find((code) => LANGUAGES.includes(code));
  return (await getSetting(context, 'language')) ?? deviceLanguage ?? 'en';
}

/** Returns i18next's `t` for the app's language. */
export async function getTranslator(context) {
  return i18n.getFixedT(await getLanguage(context));
}
