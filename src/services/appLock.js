import { AppError } from '@minnebo/domain/errors.js';
import { getTranslator, updateSettings } from './settings.js';

/** Turning the lock on takes an authentication, which proves that the user can open it again. */
export async function setAppLockEnabled(context, isEnabled) {
  if (isEnabled) {
    if (!(await context.appLock.hasPasscode())) {
      throw new AppError('passcode_missing', 'device has no passcode');
    }
    await requireAuthentication(context, 'appLock.enablePrompt');
  }
  await updateSettings(context, { isAppLockEnabled: isEnabled });
}

/** Returns `{ isLockDisabled }`. Without a passcode nobody could authenticate, so the lock goes off. */
export async function unlockApp(context) {
  const isLockDisabled = !(await context.appLock.hasPasscode());
  if (isLockDisabled) await setAppLockEnabled(context, false);
  else await requireAuthentication(context, 'appLock.unlockPrompt');
  return { isLockDisabled };
}

async function requireAuthentication(context, promptKey) {
  const t = await getTranslator(context);
  const prompt = { promptMessage: t(promptKey), cancelLabel: t('common.cancel') };
  if (await context.appLock.authenticateUser(prompt)) return;
  throw new AppError('cancelled', 'user was not authenticated');
}
