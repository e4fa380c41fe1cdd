import { create } from 'zustand';

export const useSnackbarStore = create(() => ({ snackbar: null }));

/** `action` is an optional `{ label, onPress }`. */
export function showSnackbar(message, action) {
  useSnackbarStore.setState({ snackbar: { message, action } });
}

export function hideSnackbar() {
  useSnackbarStore.setState({ snackbar: null });
}
