import { difference } from 'es-toolkit/array';
import { useEffect, useEffectEvent, useState } from 'react';
import { getToday } from '../../services/common/time.js';
import {
  addImportToDraft,
  captureDraftPhoto,
  importDraftAsset,
  pickDraftAssets,
  prepareCapture,
  recoverPickedAssets,
} from '../../services/composer/draftMedia.js';
import { deleteAssetFiles } from '../../services/media/files.js';
import { assertPlanAllowsMemory } from '../../services/memories.js';
import { getErrorCode } from '../../utils/errors.js';
import { openComposer } from '../../utils/navigation.js';
import { useCancellableMutation } from '../common/useCancellableMutation.js';
import { useServiceContext } from '../common/useServiceContext.js';
import { useServiceMutation } from '../common/useServiceMutation.js';

const RETRYABLE_ERROR_CODES = ['disk_full', 'timeout'];

/** Adds picked and recorded media to the draft of `editor`. */
export function useDraftMedia({ getDraft, updateDraft }) {
  const serviceContext = useServiceContext();
  // `video` or `audio` while that recorder is open.
  const [recorderType, setRecorderType] = useState(null);
  // A recording exists nowhere else, so an asset is kept while a retry can store it.
  const [unstoredAssets, setUnstoredAssets] = useState([]);

  const importMutation = useCancellableMutation(async (context, assets, { signal, onProgress }) => {
    const errors = [];
    const retryableAssets = [];
    for (const [index, asset] of assets.entries()) {
      if (signal.aborted) break;
      try {
        const result = await importDraftAsset(context, getDraft().memory, asset);
        updateDraft((draft) => addImportToDraft(draft, result));
      } catch (error) {
        errors.push(error);
        if (RETRYABLE_ERROR_CODES.includes(getErrorCode(error))) retryableAssets.push(asset);
      }
      onProgress((index + 1) / assets.length);
    }
    setUnstoredAssets((current) => [...current, ...retryableAssets]);
    await deleteAssetFiles(context, difference(assets, retryableAssets));
    if (errors.length > 0) throw errors[0];
    await assertPlanAllowsMemory(context, getDraft().memory);
  });

  function importAssets(assets) {
    if (assets.length > 0) importMutation.mutate(assets);
  }

  const pickMutation = useCancellableMutation(
    (context, openPicker, task) => openPicker(context, getDraft(), task),
    { onSuccess: importAssets },
  );
  const recorderMutation = useServiceMutation(
    (context, type) => prepareCapture(context, getDraft(), type),
    { onSuccess: (result, type) => setRecorderType(type) },
  );

  const pendingMutation = [importMutation, pickMutation].find(({ isPending }) => isPending) ?? null;
  return {
    pendingMutation,
    recorderType,
    isAddingMedia: recorderType !== null || pendingMutation !== null,
    hasUnstoredAssets: unstoredAssets.length > 0,
    pickFromLibrary: () => pickMutation.mutate(pickDraftAssets),
    capturePhoto: () => pickMutation.mutate(captureDraftPhoto),
    openRecorder: (type) => recorderMutation.mutate(type),
    /** `asset` is null if nothing was recorded. */
    closeRecorder(asset) {
      setRecorderType(null);
      if (!asset) return;
      // A voice recording can be about an earlier day, so it proposes no date.
      const captureDate = asset.type === 'video' ? getToday(serviceContext) : null;
      importAssets([{ ...asset, captureDate }]);
    },
    retryImport() {
      setUnstoredAssets([]);
      importAssets(unstoredAssets);
    },
  };
}

/** Reopens the Composer if the app was destroyed while its system picker was open. */
export function usePickerRecovery() {
  const mutation = useServiceMutation(recoverPickedAssets, {
    onSuccess(draft) {
      if (!draft) return;
      const { id, childId, isNew } = draft;
      openComposer(isNew ? { childId, draftId: id } : { memoryId: id });
    },
  });
  const startRecovery = useEffectEvent(() => mutation.mutate());
  useEffect(() => startRecovery(), []);
}
