import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for an enabled control with `role` and the accessible `name`, and presses it. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function selectOption(name) {
  return pressControl('radio', name);
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function chooseDate(label, date) {
  await pressButton(new RegExp(`^${label}, `));
  fireEvent.changeText(await screen.findByTestId('date-picker'), date);
}
