import { AppError } from '@minnebo/domain/errors.js';
import { create } from 'zustand';

export const useDialogStore = create(() => ({ dialog: null }));

/**
 * Resolves to true if the user confirms. `options` is `{ icon, title, message, confirmLabel,
 * cancelLabel, isDestructive }`. Without `cancelLabel`, the dialog has one button.
 */
export function showDialog(options) {
  closeDialog(false);
  return new Promise((resolve) => useDialogStore.setState({ dialog: { ...options, resolve } }));
}

/** `showDialog` as a step of a mutation: rejects with code `cancelled` unless the user confirms. */
export async function requireConfirmation(options) {
  if (!(await showDialog(options))) throw new AppError('cancelled', 'confirmation was declined');
}

export function closeDialog(isConfirmed) {
  useDialogStore.getState().dialog?.resolve(isConfirmed);
  useDialogStore.setState({ dialog: null });
}
