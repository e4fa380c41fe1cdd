import { getLanguage, getLocale, getSetting, updateSettings } from '../../services/settings.js';
import { useLocalQuery } from '../common/useLocalQuery.js';
import { useServiceMutation } from '../common/useServiceMutation.js';

/** Returns undefined while the value loads. */
export function useSetting(key) {
  return useLocalQuery(['setting', key], getSetting, { tables: ['settings'] }).data;
}

export function useLanguage() {
  return useLocalQuery(['language'], getLanguage, { tables: ['settings'] }).data;
}

export function useLocale() {
  return useLocalQuery(['locale'], getLocale, { tables: ['settings'] }).data;
}

export function useUpdateSettings() {
  return useServiceMutation(updateSettings);
}
