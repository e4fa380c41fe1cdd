export function createFakeSupport() {
  const support = {
    emailAddress: 'support@example.test',
    hasMailApp: true,
    composedEmailCount: 0,
    async composeEmail() {
      if (!support.hasMailApp) {
        throw new Error(`Unable to open URL: mailto:${support.emailAddress}`);
      }
      support.composedEmailCount += 1;
    },
  };
  return support;
}
