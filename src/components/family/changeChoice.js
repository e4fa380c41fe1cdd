/** A `mutation` that is sharing a child must not finish with a choice that the form no longer shows. */
export function changeChoice(mutation, setValue, value) {
  if (mutation.isPending) return;
  mutation.clearError();
  setValue(value);
}
