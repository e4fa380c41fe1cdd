import { createDeferred } from './deferred.js';

/** A prompt stays open until `answerPrompt`. As on Android, a picker counts as leaving the app. */
export function createFakeAppLock(mediaPicker) {
  let pendingAnswer = null;

  const appLock = {
    hasPasscode: async () => appLock.isPasscodeSet,
    async authenticateUser({ promptMessage }) {
      if (!promptMessage) throw new Error('promptMessage must be a non-empty string');
      if (!appLock.isPasscodeSet || pendingAnswer) return false;
      appLock.promptCount += 1;
      pendingAnswer = createDeferred();
      return pendingAnswer.promise;
    },
    async setAppSwitcherProtection(isEnabled) {
      appLock.isAppSwitcherProtected = isEnabled;
    },
    consumePickerLaunch: mediaPicker.consumeLaunch,

    isPasscodeSet: true,
    isAppSwitcherProtected: false,
    promptCount: 0,
    isPrompting: () => pendingAnswer !== null,
    answerPrompt(isAuthenticated) {
      pendingAnswer.resolve(isAuthenticated);
      pendingAnswer = null;
    },
  };
  return appLock;
}
