import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { AppError } from '@minnebo/domain/errors.js';
import { createDeferred } from '../deferred.js';

/** Each pick or capture takes the next queued result. With none queued, the user cancels. */
export function createFakeMediaPicker() {
  const queuedResults = [];
  const pendingAssets = [];
  const cachedAssets = [];
  let isPicking = false;
  let isLaunchConsumed = false;

  async function takeResult() {
    if (isPicking) throw new AppError('picker_busy', 'the previous pick has not settled');
    const { assets = [], completion, error } = queuedResults.shift() ?? {};
    cachedAssets.push(...assets);
    isPicking = true;
    isLaunchConsumed = false;
    await completion;
    isPicking = false;
    if (error) throw error;
    return assets;
  }

  return {
    async pickAssets({ types }) {
      // selectionLimit is not applied, because Android's fallback picker does not enforce it.
      return (await takeResult()).filter((asset) => types.includes(asset.type));
    },
    capturePhoto: takeResult,
    getPendingAssets: async () => pendingAssets.splice(0),
    listCachedPhotos: async () =>
      cachedAssets
        .filter(({ type, uri }) => type === 'photo' && existsSync(fileURLToPath(uri)))
        .map((asset) => ({ ...asset, fileName: null, exif: null })),

    isPicking: () => isPicking,
    consumeLaunch() {
      const isLaunchPending = isPicking && !isLaunchConsumed;
      isLaunchConsumed = true;
      return isLaunchPending;
    },
    queueAssets(assets) {
      queuedResults.push({ assets });
    },
    /** The pick writes `assets`, but settles only when the returned function is called. */
    holdAssets(assets) {
      const { promise, resolve } = createDeferred();
      queuedResults.push({ assets, completion: promise });
      return resolve;
    },
    queueError(code, message) {
      queuedResults.push({ error: Object.assign(new Error(message), { code }) });
    },
    queuePendingAssets(assets) {
      pendingAssets.push(...assets);
    },
  };
}
