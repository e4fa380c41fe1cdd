import { useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { fetchDigestFrequency, saveDigestFrequency } from '../../services/family/digest.js';
import { useLocalQuery } from '../common/useLocalQuery.js';
import { useServiceMutation } from '../common/useServiceMutation.js';

function getQueryKey(childId) {
  return ['digestFrequency', childId];
}

/** Fetches the choice whenever its screen gets the focus. */
export function useDigestFrequency(childId) {
  return useLocalQuery(getQueryKey(childId), fetchDigestFrequency, {
    enabled: useIsFocused(),
    staleTime: 0,
  });
}

export function useSaveDigestFrequency() {
  const queryClient = useQueryClient();
  return useServiceMutation(saveDigestFrequency, {
    onSuccess: (result, { childId, frequency }) =>
      queryClient.setQueryData(getQueryKey(childId), frequency),
  });
}
