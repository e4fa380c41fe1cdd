import { getSetting, updateSettings } from '../settings.js';

const TOKEN_KEY = 'sessionToken';

/** Returns `{ id, email, displayName }`, or null while signed out. */
export function getAccount(context) {
  return getSetting(context, 'account');
}

/** The iOS keychain outlives an uninstall, so a token counts only together with `account`. */
export async function getToken(context) {
  return (await getAccount(context)) && context.secureStore.getValue(TOKEN_KEY);
}

/** `settings` includes `account`. */
export async function startSession(context, token, settings) {
  // Termination between the writes must not pair the new token with the previous account.
  await updateSettings(context, { account: null });
  await context.secureStore.setValue(TOKEN_KEY, token);
  await updateSettings(context, { ...settings, expiredSessionEmail: null });
}

export async function endSession(context, { expiredSessionEmail = null } = {}) {
  await updateSettings(context, { account: null, expiredSessionEmail });
  await context.secureStore.deleteValue(TOKEN_KEY);
}

/** Ends the session unless a newer sign-in has replaced `rejectedToken`. */
export async function expireSession(context, rejectedToken) {
  const account = await getAccount(context);
  if (!account || (await getToken(context)) !== rejectedToken) return;
  await endSession(context, { expiredSessionEmail: account.email });
}

/** Deletes a token that an earlier installation left in the secure store. */
export async function discardStaleToken(context) {
  if (!(await getAccount(context))) await context.secureStore.deleteValue(TOKEN_KEY);
}
