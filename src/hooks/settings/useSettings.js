import { getLanguage, getLocale, getSetting, updateSettings } from '../../services/settings.js';
import { useLocalQuery } from '../common/useLocalQuery.js';
import { useServiceMutation } from '../common/useServiceMutation.js';

/** Returns undefined while the value loads. */
export function useSetting(key) {
  return useLocalQuery({
    queryKey: ['setting', key],
    tables: ['settings'],
    queryFn: (context) => getSetting(context, key),
  }).data;
}

export function useLanguage() {
  return useLocalQuery({ queryKey: ['language'], tables: ['settings'], queryFn: getLanguage }).data;
}

export function useLocale() {
  return useLocalQuery({ queryKey: ['locale'], tables: ['settings'], queryFn: getLocale }).data;
}

export function useUpdateSettings() {
  return useServiceMutation(updateSettings);
}
