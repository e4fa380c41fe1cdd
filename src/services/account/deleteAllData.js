import { AppError } from '@minnebo/domain/errors.js';
import { validateConfirmationText } from '@minnebo/domain/validation.js';
import { selectChildren } from '../../database/children.js';
import { deleteAllRows } from '../../database/common/deleteAllRows.js';
import { logUnexpectedError } from '../../utils/errors.js';
import { sendApiRequest } from '../common/api.js';
import { endSession, getAccount } from '../common/session.js';
import { deleteAllLetterKeys } from '../letters/keys.js';
import { MEDIA_DIRECTORY } from '../media/files.js';
import { VIDEO_CLEANING_DIRECTORY } from '../media/videoCleaning.js';
import { deleteReminders } from '../reminders/schedule.js';
import { getSetting, getTranslator, updateSettings } from '../settings.js';
import { assertPrivacyChangesSent } from '../sync/hidings.js';
import { stopSync } from '../sync/index.js';

// Cache entries that stay: the bundled fonts, whose paths expo-asset reuses until the process ends,
// and those of iOS, which can deny the app the permission to delete them.
const SYSTEM_CACHE_ENTRY_PATTERN = /^(ExponentAsset-|com\.apple\.|Snapshots$)/;

/**
 * Deletes the account on the server, and then everything on the device. If data would unexpectedly
 * remain on the server, it rejects with `confirmation_required` unless `isConfirmed`.
 */
export async function deleteAllData(context, { confirmationText, isConfirmed = false }) {
  const t = await getTranslator(context);
  validateConfirmationText(confirmationText, t('deleteAllData.confirmationWord'));
  const account = await getAccount(context);
  if (!isConfirmed) await assertNoServerDataRemains(context, account);

  const wasSyncEnabled = await getSetting(context, 'isSyncEnabled');
  await stopSync(context);
  if (account) await deleteAccount(context, wasSyncEnabled);
  const { isCacheCleared } = await deleteLocalData(context);
  return { isAccountDeleted: account !== null, isCacheCleared };
}

async function assertNoServerDataRemains(context, account) {
  const accountId =
    (await getSetting(context, 'journalAccountId')) ?? (await getSetting(context, 'lastAccountId'));
  if (accountId !== null && accountId !== account?.id) {
    throw new AppError('confirmation_required', `accountId ${accountId} is not signed in`, {
      reason: account ? 'otherAccount' : 'signedOut',
      email: account?.email,
    });
  }
  for (const child of await selectChildren(context.database)) {
    await assertPrivacyChangesSent(context, child);
  }
}

async function deleteAccount(context, wasSyncEnabled) {
  try {
    await sendApiRequest(context, { method: 'DELETE', path: '/account/data' });
  } catch (error) {
    await updateSettings(context, { isSyncEnabled: wasSyncEnabled });
    throw new AppError('deletion_failed', error.message, { reason: error.code });
  }
  // If deleteLocalData fails, the retry must pass assertNoServerDataRemains.
  await updateSettings(context, { journalAccountId: null, lastAccountId: null });
}

/** Deletes the rows last, so that an interrupted deletion can be repeated from Settings. */
async function deleteLocalData(context) {
  const { files } = context;
  try {
    await endSession(context);
    await deleteAllLetterKeys(context);
    await files.deleteDirectory(files.getDocumentUri(MEDIA_DIRECTORY));
    await files.deleteDirectory(files.getDocumentUri(VIDEO_CLEANING_DIRECTORY));
    const isCacheCleared = await clearCacheDirectory(context);
    await deleteReminders(context);
    await deleteAllRows(context.database);
    return { isCacheCleared };
  } catch (error) {
    logUnexpectedError(context, error);
    throw new AppError('deletion_incomplete', error.message);
  }
}

/** Returns false if an entry remains. Such an entry must not prevent the deletion of the rows. */
async function clearCacheDirectory(context) {
  const { files } = context;
  let isCleared = true;
  for (const { name, uri, isDirectory } of await files.listDirectory(files.getCacheUri(''))) {
    if (SYSTEM_CACHE_ENTRY_PATTERN.test(name)) continue;
    try {
      await (isDirectory ? files.deleteDirectory(uri) : files.deleteFile(uri));
    } catch (error) {
      logUnexpectedError(context, error);
      isCleared = false;
    }
  }
  return isCleared;
}
