import { screen } from '@testing-library/react-native';
import { pressButton, typeText } from './userActions.js';

export async function submitEmail(email) {
  await typeText('Email address', email);
  await pressButton('Send code');
}

export async function enterLatestCode(server, email) {
  await screen.findByLabelText('Code');
  await typeText('Code', server.getLatestCode(email));
}

/** Fills in the open sign-in screen. */
export async function completeSignIn(server, email) {
  await submitEmail(email);
  await enterLatestCode(server, email);
}
