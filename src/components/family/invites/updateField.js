/** Ignores `value` while `mutation` is pending, so that the form shows what is being shared. */
export function updateField(mutation, setValue, value) {
  if (mutation.isPending) return;
  mutation.clearError();
  setValue(value);
}
