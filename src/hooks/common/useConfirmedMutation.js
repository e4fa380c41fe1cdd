import { requireConfirmation } from '../../store/dialog.js';
import { useServiceMutation } from './useServiceMutation.js';

/**
 * `useServiceMutation` for a service that can reject with `confirmation_required`. It then shows the
 * dialog of `getDialogOptions(error.details)`, and calls the service again with `isConfirmed`.
 */
export function useConfirmedMutation(service, { getDialogOptions, ...options }) {
  return useServiceMutation(async (context, variables) => {
    try {
      return await service(context, variables);
    } catch (error) {
      if (error.code !== 'confirmation_required') throw error;
      await requireConfirmation(getDialogOptions(error.details));
      return service(context, { ...variables, isConfirmed: true });
    }
  }, options);
}
