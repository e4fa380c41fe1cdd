import { AppError } from '@minnebo/domain/errors.js';
import { create } from 'zustand';
import { i18n } from '../i18n/index.js';

export const useDialogStore = create(() => ({ dialog: null }));

/**
 * Resolves to true if the user confirms. `options` is `{ icon, title, message, confirmLabel,
 * cancelLabel, isDestructive }`. Without labels, the dialog has one button, "OK".
 */
export function showDialog(options) {
  closeDialog(false);
  const dialog = { confirmLabel: i18n.t('common.ok'), ...options };
  return new Promise((resolve) => useDialogStore.setState({ dialog: { ...dialog, resolve } }));
}

/**
 * The step with which a mutation asks the user: `showDialog` with a "Cancel" button. Unless the user
 * confirms, it rejects with code `cancelled`, which ends the mutation without a message.
 */
export async function requireConfirmation(options) {
  const dialog = { cancelLabel: i18n.t('common.cancel'), ...options, blocksMutation: true };
  if (!(await showDialog(dialog))) throw new AppError('cancelled', 'confirmation was declined');
}

export function requireDeletionConfirmation(options) {
  return requireConfirmation({ icon: 'trash-outline', isDestructive: true, ...options });
}

/**
 * Wraps a `service` that decides itself whether to ask, by rejecting with `confirmation_required`.
 * Once the user has confirmed `getOptions(error)`, it is called again with `isConfirmed`.
 */
export function withConfirmation(service, getOptions) {
  return async (context, variables, task) => {
    try {
      return await service(context, variables, task);
    } catch (error) {
      if (error.code !== 'confirmation_required') throw error;
      await requireConfirmation(await getOptions(error));
      return service(context, { ...variables, isConfirmed: true }, task);
    }
  };
}

export function closeDialog(isConfirmed) {
  useDialogStore.getState().dialog?.resolve(isConfirmed);
  useDialogStore.setState({ dialog: null });
}
