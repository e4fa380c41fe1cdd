/**
 * Returns the button whose label contains `name`. If several do, it is the last one, because a
 * dialog, a sheet or a pushed screen follows the screen that it covers in the DOM.
 */
export function getButton(page, name) {
  return page.getByRole('button', { name }).last();
}

/** `getButton` for a `name` that is the whole label. */
export function getExactButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}
