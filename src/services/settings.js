import { selectLocale } from '@minnebo/domain/i18n/dateFormats.js';
import { selectSetting, upsertSettings } from '../database/settings.js';
import { i18n, LANGUAGES } from '../i18n/index.js';

/** database/settingKeys.js declares each `key`, and the default that replaces a null value. */
export function getSetting({ database }, key) {
  return selectSetting(database, key);
}

export function updateSettings({ database }, valuesByKey) {
  return database.runTransaction((transaction) => upsertSettings(transaction, valuesByKey));
}

export function getDeviceLanguage({ locale }) {
  return locale.getLanguageCodes().find((code) => LANGUAGES.includes(code)) ?? 'en';
}

export async function getLanguage(context) {
  return (await getSetting(context, 'language')) ?? getDeviceLanguage(context);
}

/** Combines the app's language with the date formats of the phone's region. */
export async function getLocale(context) {
  return selectLocale(await getLanguage(context), context.locale.getRegionCode());
}

/** Returns i18next's `t` for the app's locale. */
export async function getTranslator(context) {
  return i18n.getFixedT(await getLocale(context));
}
