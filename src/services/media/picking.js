import { AppError } from '@minnebo/domain/errors.js';
import { awaitWithSignal, throwIfAborted } from '../../utils/cancellation.js';
import { getErrorCode } from '../../utils/errors.js';
import { deleteAssetFiles } from './files.js';

// The picker uses these codes both for a damaged item and for one that it could not download.
const UNAVAILABLE_ITEM_CODES = [
  'ERR_FAILED_TO_READ_IMAGE',
  'ERR_FAILED_TO_READ_VIDEO',
  'ERR_FAILED_TO_READ_FILE',
  // Android also reports a source that it cannot open as a failed write.
  'ERR_FAILED_TO_WRITE_FILE',
];

const FAILURES_BY_NATIVE_CODE = {
  ERR_FAILED_CREATING_UI_IMAGE: { code: 'media_unreadable', reason: 'photo' },
  ERR_FAILED_TO_EXTRACT_VIDEO_METADATA: { code: 'media_unreadable', reason: 'video' },
  ERR_FAILED_TO_READ_VIDEO_SIZE: { code: 'media_unreadable', reason: 'video' },
  // The camera permission is granted by then. Up to Android 9, the picker also asks for storage.
  ERR_USER_REJECTED_PERMISSIONS: { code: 'permission_denied', reason: 'storage' },
};

export async function pickLibraryAssets(context, options) {
  try {
    return await context.mediaPicker.pickAssets(options);
  } catch (error) {
    throw convertPickerError(context, error, 'library');
  }
}

export async function captureCameraAssets(context) {
  try {
    return await context.mediaPicker.capturePhoto();
  } catch (error) {
    throw convertPickerError(context, error, 'camera');
  }
}

/**
 * Returns the assets of `openPicker()`. The picker downloads and copies them after it has closed,
 * and cannot be stopped, so `signal` only ends the wait. Assets that arrive later are deleted.
 */
export async function runCancellablePick(context, signal, openPicker) {
  throwIfAborted(signal);
  const pick = openPicker().then(async (assets) => {
    if (signal?.aborted) await deleteAssetFiles(context, assets);
    return assets;
  });
  return awaitWithSignal(pick, signal);
}

/** Logs a native error and returns it as an `AppError`. `source` is `library` or `camera`. */
function convertPickerError(context, error, source) {
  if (getErrorCode(error) !== 'unexpected') return error;
  context.logger.logError(error);
  const { code, reason } = classifyFailure(context, error.code, source);
  return new AppError(code, `${source} picker failed: ${error.message}`, { reason });
}

function classifyFailure({ network }, nativeCode, source) {
  if (source === 'library' && UNAVAILABLE_ITEM_CODES.includes(nativeCode)) {
    return { code: 'media_unreadable', reason: network.isOnline() ? 'library' : 'offline' };
  }
  return FAILURES_BY_NATIVE_CODE[nativeCode] ?? { code: 'picker_failed', reason: source };
}
