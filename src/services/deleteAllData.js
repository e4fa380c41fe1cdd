import { AppError } from '@minnebo/domain/errors.js';
import { validateConfirmationText } from '@minnebo/domain/validation.js';
import { deleteAllRows } from '../database/deleteAllRows.js';
import { sendApiRequest } from './api.js';
import { deleteAllLetterKeys } from './letterKeys.js';
import { MEDIA_DIRECTORY } from './mediaFiles.js';
import { endSession, getAccount } from './session.js';
import { getSetting, getTranslator, updateSettings } from './settings.js';
import { stopSync } from './sync/index.js';

// expo-asset copies the bundled fonts here, and reuses their paths until the process ends.
const BUNDLED_ASSET_PREFIX = 'ExponentAsset-';

/**
 * Deletes the account on the server, and then everything on the device. If an account that is not
 * signed in would keep its data, it rejects with `confirmation_required` unless `isConfirmed`.
 */
export async function deleteAllData(context, { confirmationText, isConfirmed = false }) {
  const t = await getTranslator(context);
  validateConfirmationText(confirmationText, t('deleteAllData.confirmationWord'));
  const account = await getAccount(context);
  if (!isConfirmed) await assertNoServerDataRemains(context, account);

  const wasSyncEnabled = await getSetting(context, 'isSyncEnabled');
  await stopSync(context);
  if (account) await deleteAccount(context, wasSyncEnabled);
  await deleteLocalData(context);
  return { isAccountDeleted: account !== null };
}

async function assertNoServerDataRemains(context, account) {
  const accountId =
    (await getSetting(context, 'journalAccountId')) ?? (await getSetting(context, 'lastAccountId'));
  if (accountId === null || accountId === account?.id) return;
  throw new AppError('confirmation_required', `accountId ${accountId} is not signed in`, {
    reason: account ? 'otherAccount' : 'signedOut',
    email: account?.email,
  });
}

async function deleteAccount(context, wasSyncEnabled) {
  try {
    await sendApiRequest(context, { method: 'DELETE', path: '/account/data' });
  } catch (error) {
    await updateSettings(context, { isSyncEnabled: wasSyncEnabled });
    throw new AppError('deletion_failed', error.message, { reason: error.code });
  }
  // A retry after a local failure must not warn that this account remains.
  await updateSettings(context, { journalAccountId: null, lastAccountId: null });
}

/** The rows go last, so that after an interruption the app still offers this action. */
async function deleteLocalData(context) {
  const { files } = context;
  try {
    await endSession(context);
    await deleteAllLetterKeys(context);
    await files.deleteDirectory(files.getDocumentUri(MEDIA_DIRECTORY));
    await clearCacheDirectory(files);
    await deleteAllRows(context.database);
  } catch (error) {
    throw new AppError('deletion_incomplete', error.message);
  }
}

async function clearCacheDirectory(files) {
  const entries = await files.listDirectory(files.getCacheUri(''));
  // The operating system also keeps entries here, and can deny the app the permission to delete them.
  await Promise.allSettled(
    entries
      .filter(({ name }) => !name.startsWith(BUNDLED_ASSET_PREFIX))
      .map(({ uri, isDirectory }) =>
        isDirectory ? files.deleteDirectory(uri) : files.deleteFile(uri),
      ),
  );
}
