import { isUsableCaptureDate } from '@minnebo/domain/media/captureDate.js';
import { filterMediaByType, MAX_MEDIA_ITEM_COUNT } from '@minnebo/domain/media/media.js';
import {
  listAddableMediaTypes,
  listLibraryMediaTypes,
  validateMediaCount,
} from '@minnebo/domain/memory.js';
import { assertWithinLimit, PLAN_LIMITS } from '@minnebo/domain/plans.js';
import { selectDraft } from '../../database/drafts.js';
import { getChild } from '../common/access.js';
import { requirePermissions } from '../common/devicePermissions.js';
import { getToday } from '../common/time.js';
import { readCapture } from '../media/assetMetadata.js';
import { deleteAssetFiles } from '../media/files.js';
import { importAsset } from '../media/importing.js';
import { runWithPickMarker, takeInterruptedPick } from '../media/interruptedPicks.js';
import { captureCameraAssets, pickLibraryAssets, runCancellablePick } from '../media/picking.js';
import { assertPlanAllowsMemory } from '../memories.js';
import { getChildPlan } from '../premium/plans.js';
import { saveDraft, setDraftMedia } from './drafts.js';

const CAPTURE_PERMISSIONS = {
  photo: ['camera'],
  video: ['camera', 'microphone'],
  audio: ['microphone'],
};

/** Throws unless the plan and the system permissions allow capturing one more item of `type`. */
export async function prepareCapture(context, draft, type) {
  await assertCanAddMedia(context, draft.memory, type);
  await requirePermissions(context, CAPTURE_PERMISSIONS[type]);
}

export async function captureDraftPhoto(context, draft, { signal } = {}) {
  await prepareCapture(context, draft, 'photo');
  return runSystemPicker(context, draft, { signal, isCapture: true }, () =>
    captureCameraAssets(context),
  );
}

export async function pickDraftAssets(context, draft, { signal } = {}) {
  // A full photo quota must not block a memory that can still take a video.
  const canAddVideo = listAddableMediaTypes(draft.memory).includes('video');
  await assertCanAddMedia(context, draft.memory, canAddVideo ? 'video' : 'photo');
  const types = listLibraryMediaTypes(draft.memory);
  const selectionLimit = await getSelectionLimit(context, draft.memory);
  return runSystemPicker(context, draft, { signal }, () =>
    pickLibraryAssets(context, { types, selectionLimit }),
  );
}

/**
 * Stores `asset` if Premium allows it in `memory`. The plan is checked afterwards, so media that
 * needs Premium is still in the draft after the purchase. Returns the argument for `addImportToDraft`.
 */
export async function importDraftAsset(context, memory, asset) {
  const media = [...memory.media, asset];
  validateMediaCount(media.length);
  assertWithinLimit('premium', 'photos', filterMediaByType(media, 'photo').length);
  const { birthDate } = await getChild(context, memory.childId);
  const captureDate = asset.captureDate ?? (await readCapture(context, asset)).captureDate;
  return {
    item: await importAsset(context, asset),
    captureDate,
    isCaptureDateValid: isUsableCaptureDate(captureDate, { birthDate, today: getToday(context) }),
  };
}

export function addImportToDraft(draft, { item, captureDate, isCaptureDateValid }) {
  const captureDates = captureDate
    ? [...draft.captureDates, { itemId: item.id, date: captureDate, isValid: isCaptureDateValid }]
    : draft.captureDates;
  return setDraftMedia({ ...draft, captureDates }, [...draft.memory.media, item]);
}

/** Adds the assets of an interrupted pick to the draft that started it. Returns that draft, or null. */
export async function recoverPickedAssets(context) {
  const pick = await takeInterruptedPick(context);
  let draft = pick && (await selectDraft(context.database, pick.draftId));
  if (!draft) return null;
  for (const asset of pick.assets) {
    draft = addImportToDraft(draft, await importDraftAsset(context, draft.memory, asset));
    await saveDraft(context, draft);
    await deleteAssetFiles(context, [asset]);
  }
  return draft;
}

async function runSystemPicker(context, draft, { signal, isCapture }, openPicker) {
  await saveDraft(context, draft);
  // Android's destruction of the activity aborts `signal`, which must not clear pickerDraftId.
  return runCancellablePick(context, signal, () =>
    runWithPickMarker(context, { draftId: draft.id, isCapture }, openPicker),
  );
}

function assertCanAddMedia(context, memory, type) {
  const media = [...memory.media, { id: null, type, durationSec: 0 }];
  validateMediaCount(media.length);
  return assertPlanAllowsMemory(context, { ...memory, media });
}

async function getSelectionLimit(context, { childId, kind, media }) {
  if (kind === 'occasion') return MAX_MEDIA_ITEM_COUNT - media.length;
  const plan = await getChildPlan(context, await getChild(context, childId));
  return Math.max(1, PLAN_LIMITS[plan].photos - filterMediaByType(media, 'photo').length);
}
