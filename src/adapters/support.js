import { openURL } from 'expo-linking';

/** `emailSetting` is undefined or empty in a build without a support address. */
export function createSupport(emailSetting) {
  const emailAddress = emailSetting?.trim() || null;
  return { emailAddress, composeEmail: () => openURL(`mailto:${emailAddress}`) };
}
