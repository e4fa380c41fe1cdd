import { getLocales } from 'expo-localization';

function getLanguageCodes() {
  return getLocales()
    .map(({ languageCode }) => languageCode)
    .filter(Boolean);
}

function getRegionCode() {
  return getLocales()[0].regionCode || null;
}

export const locale = { getLanguageCodes, getRegionCode };
