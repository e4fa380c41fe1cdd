import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogStore } from '../../store/dialog.js';
import { getErrorMessage } from '../../utils/errors.js';
import { useErrorPresenter } from './useErrorPresenter.js';
import { useServiceContext } from './useServiceContext.js';

/** Mutation options for a failure that the caller shows itself, or that needs no message. */
export const NO_ERROR_DIALOG = { onError: undefined };

/**
 * A react-query mutation around `service(context, variables)`. `mutate` ignores a call while one is
 * running, so a double tap acts once. Unless `options` has `onError`, a failure is presented to
 * the user, except an invalid field, which the form shows through `getFieldError(field)`.
 */
export function useServiceMutation(service, options) {
  const { t } = useTranslation();
  const context = useServiceContext();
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

  // False during `requireConfirmation`, so that no progress shows for work that is not confirmed.
  const isPending = useDialogStore(({ dialog }) => mutation.isPending && !dialog?.blocksMutation);

  return {
    ...mutation,
    isPending,
    // Stays true after a success, so that a second tap on a closing form cannot save twice.
    isSubmitted: isPending || mutation.isSuccess,
    mutate(variables, callbacks) {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      mutation.mutate(variables, callbacks);
    },
    clearError() {
      if (mutation.isError) mutation.reset();
    },
    getFieldError: (field) =>
      mutation.error?.details?.field === field ? getErrorMessage(t, mutation.error) : null,
  };
}
