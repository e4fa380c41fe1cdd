/** The browser's confirmation dialog stands in for the phone's authentication. */
export const appLock = {
  hasPasscode: async () => true,
  authenticateUser: async ({ promptMessage }) => window.confirm(promptMessage),
  setAppSwitcherProtection: async () => {},
  consumePickerLaunch: () => false,
};
