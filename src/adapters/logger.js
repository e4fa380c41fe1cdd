// React Native writes the console to logcat and to the iOS system log, also in a release build.
export const logger = { logError: (error) => console.warn(error.stack ?? String(error)) };
