import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../utils/errors.js';
import { useErrorPresenter } from './useErrorPresenter.js';
import { useJournal } from './useJournal.js';

/**
 * A react-query mutation around `service(context, variables)`. `mutate` ignores a call while one is
 * running, so a double tap acts once. Unless `options.onError` is given, a failure is presented to
 * the user, except an invalid field, which the form shows through `getFieldError(field)`.
 */
export function useServiceMutation(service, options) {
  const { t } = useTranslation();
  const context = useJournal();
  const presentError = useErrorPresenter();
  const isRunningRef = useRef(false);

  const mutation = useMutation({
    async mutationFn(variables) {
      try {
        return await service(context, variables);
      } finally {
        isRunningRef.current = false;
      }
    },
    onError(error) {
      if (!error.details?.field) presentError(error);
    },
    ...options,
  });

  return {
    ...mutation,
    mutate(variables, callbacks) {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      mutation.mutate(variables, callbacks);
    },
    getFieldError: (field) =>
      mutation.error?.details?.field === field ? getErrorMessage(t, mutation.error) : null,
  };
}
